import type { Image } from 'react-native-nitro-image';
import type { FrameRegion, PixelFormat } from '@/platform/cameraFrame';

const PIXEL_FORMATS: PixelFormat[] = ['ABGR', 'ARGB', 'BGRA', 'RGBA'];

/** Copies the pixels of `image`, whose origin in the frame is (`x`, `y`), and disposes it. */
export function readRegion(image: Image, x: number, y: number): FrameRegion {
  'worklet';
  try {
    const data = image.toRawPixelData();
    const pixelFormat = PIXEL_FORMATS.find(
      (format) => format === data.pixelFormat,
    );
    if (!pixelFormat) {
      throw new Error(
        `pixelFormat is ${data.pixelFormat}, expected one of ${PIXEL_FORMATS.join(', ')}`,
      );
    }
    const pixels = new Uint8Array(data.buffer);
    return {
      height: data.height,
      pixelFormat,
      pixels,
      width: data.width,
      x,
      y,
    };
  } finally {
    image.dispose();
  }
}
