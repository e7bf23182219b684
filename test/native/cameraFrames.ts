import type { Box } from '@/platform/cameraFrame';

interface FrameOptions {
  faceBoxes?: Box[];
  isMirrored?: boolean;
  orientation?: string;
  /** The format of the images that are converted from the frame. */
  pixelFormat?: string;
}

export const FRAME_WIDTH = 480;
export const FRAME_HEIGHT = 640;

/** The frames and images whose native memory has not been released. */
export const undisposedObjects = new Set<object>();

function trackDisposal<Fields extends object>(fields: Fields) {
  undisposedObjects.add(fields);
  return { ...fields, dispose: () => undisposedObjects.delete(fields) };
}

export function createFrame(options: FrameOptions) {
  return trackDisposal({
    faceBoxes: [],
    height: FRAME_HEIGHT,
    isMirrored: false,
    orientation: 'up',
    pixelFormat: 'RGBA',
    width: FRAME_WIDTH,
    ...options,
  });
}

type MockFrame = ReturnType<typeof createFrame>;

function createImage(
  width: number,
  height: number,
  pixelFormat: string,
): object {
  return trackDisposal({
    crop(left: number, top: number, right: number, bottom: number) {
      if (left < 0 || top < 0 || right > width || bottom > height) {
        throw new RangeError('The crop rectangle extends outside the bitmap');
      }
      return createImage(right - left, bottom - top, pixelFormat);
    },
    toRawPixelData: () => ({
      buffer: new ArrayBuffer(width * height * 4),
      height,
      pixelFormat,
      width,
    }),
  });
}

export const frameConverter = {
  convertFrameToImage: ({ height, pixelFormat, width }: MockFrame) =>
    createImage(width, height, pixelFormat),
};

export const faceDetectorFactory = {
  createFaceDetector: () => ({
    detectFaces: (frame: MockFrame) =>
      frame.faceBoxes.map((bounds) => ({ bounds })),
  }),
};
