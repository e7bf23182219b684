import type { CameraFrame, FrameRegion } from '@/platform/cameraFrame';
import type { Crop } from '../geometry';

import fc from 'fast-check';

import { mapCropPoint } from '../geometry';
import { createImageTensor, warpCrop } from '../warpCrop';

const FRAME_SIZE = 100;
const BLUE_LEVEL = 7;
const CROP: Crop = { angleRad: 0, center: { x: 50, y: 50 }, size: 20 };

type Layout = Pick<CameraFrame, 'isMirrored'> &
  Pick<FrameRegion, 'pixelFormat' | 'x' | 'y'>;

const PLAIN_LAYOUT: Layout = {
  isMirrored: false,
  pixelFormat: 'RGBA',
  x: 0,
  y: 0,
};

/** Red is twice the unmirrored x coordinate, and green is twice the y coordinate. */
function buildGradientFrame({ isMirrored, pixelFormat, x, y }: Layout) {
  const width = FRAME_SIZE - x;
  const height = FRAME_SIZE - y;
  const pixels = new Uint8Array(width * height * 4).map((_, index) => {
    const pixelIndex = Math.floor(index / 4);
    const frameX = x + (pixelIndex % width) + 0.5;
    const frameY = y + Math.floor(pixelIndex / width) + 0.5;
    const levels: Record<string, number> = {
      A: 255,
      B: BLUE_LEVEL,
      G: 2 * frameY,
      R: 2 * (isMirrored ? FRAME_SIZE - frameX : frameX),
    };
    return levels[pixelFormat[index % 4]];
  });
  return {
    faceBoxes: null,
    height: FRAME_SIZE,
    isMirrored,
    region: { height, pixelFormat, pixels, width, x, y },
    width: FRAME_SIZE,
  };
}

describe('warpCrop', () => {
  it('samples the same pixels for every pixel format, mirroring and region offset', () => {
    const layoutArbitrary = fc.record<Layout>({
      isMirrored: fc.boolean(),
      pixelFormat: fc.constantFrom('ABGR', 'ARGB', 'BGRA', 'RGBA'),
      x: fc.nat(30),
      y: fc.nat(30),
    });
    const pixelCenters = [0.25, 0.75].flatMap((y) =>
      [0.25, 0.75].map((x) => ({ x, y })),
    );

    fc.assert(
      fc.property(
        layoutArbitrary,
        fc.integer({ max: 3, min: -3 }),
        (layout, angleRad) => {
          const crop = { ...CROP, angleRad };
          const output = createImageTensor({
            maxValue: 255,
            minValue: 0,
            size: 2,
          });

          warpCrop(buildGradientFrame(layout), crop, output);

          const expected = pixelCenters
            .map((point) => mapCropPoint(crop, point))
            .flatMap(({ x, y }) => [2 * x, 2 * y, BLUE_LEVEL]);
          expect([...output.data]).toEqual(
            expected.map((level) => expect.closeTo(level, 3)),
          );
        },
      ),
      { numRuns: 50, seed: 7 },
    );
  });

  it('fills pixels outside the region with minValue', () => {
    const output = createImageTensor({ maxValue: 1, minValue: -1, size: 1 });

    warpCrop(buildGradientFrame({ ...PLAIN_LAYOUT, x: 70 }), CROP, output);

    expect([...output.data]).toEqual([-1, -1, -1]);
  });

  it('rejects a region whose pixel count differs from its size', () => {
    const frame = buildGradientFrame(PLAIN_LAYOUT);
    frame.region.pixels = new Uint8Array(8);
    const output = createImageTensor({ maxValue: 1, minValue: 0, size: 1 });

    expect(() => warpCrop(frame, CROP, output)).toThrow(
      'region.pixels.length is 8, expected 40000',
    );
  });
});
