import type { CameraFrame, FrameRegion } from '@/platform/cameraFrame';
import type { Crop, Point } from './geometry';

import { mapCropPoint } from './geometry';

/** A square RGB model input whose values span `minValue` (black) to `maxValue`. */
export interface ImageTensor {
  data: Float32Array;
  maxValue: number;
  minValue: number;
  size: number;
}

export function createImageTensor(
  format: Omit<ImageTensor, 'data'>,
): ImageTensor {
  return { ...format, data: new Float32Array(format.size * format.size * 3) };
}

function getValidRegion({ region }: CameraFrame): FrameRegion {
  if (region === null) {
    throw new TypeError('frame.region is null, expected pixels');
  }
  const expectedLength = region.width * region.height * 4;
  if (region.pixels.length !== expectedLength) {
    throw new RangeError(
      `region.pixels.length is ${region.pixels.length}, expected ${expectedLength}`,
    );
  }
  return region;
}

/**
 * Samples `region` bilinearly at `origin + column × columnStep + row × rowStep`.
 * This loop is most of a frame's cost on Hermes, which has no JIT, so it reads
 * only local variables and calls no function.
 */
function sampleRegion(
  { height, pixelFormat, pixels, width }: FrameRegion,
  {
    columnStep,
    origin,
    rowStep,
  }: Record<'columnStep' | 'origin' | 'rowStep', Point>,
  { data, maxValue, minValue, size }: ImageTensor,
): void {
  const redOffset = pixelFormat.indexOf('R');
  const greenOffset = pixelFormat.indexOf('G');
  const blueOffset = pixelFormat.indexOf('B');
  const stride = width * 4;
  const maxX = width - 1;
  const maxY = height - 1;
  const scale = (maxValue - minValue) / 255;
  const { x: stepX, y: stepY } = columnStep;

  let outputIndex = 0;
  for (let row = 0; row < size; row++) {
    let x = origin.x + row * rowStep.x;
    let y = origin.y + row * rowStep.y;
    for (let column = 0; column < size; column++) {
      if (x >= 0 && y >= 0 && x < maxX && y < maxY) {
        const left = x | 0;
        const top = y | 0;
        const lowerWeight = (y - top) * scale;
        const upperWeight = scale - lowerWeight;
        const upperRight = upperWeight * (x - left);
        const upperLeft = upperWeight - upperRight;
        const lowerRight = lowerWeight * (x - left);
        const lowerLeft = lowerWeight - lowerRight;
        const pixelIndex = top * stride + left * 4;
        const red = pixelIndex + redOffset;
        const green = pixelIndex + greenOffset;
        const blue = pixelIndex + blueOffset;
        data[outputIndex] =
          minValue +
          pixels[red] * upperLeft +
          pixels[red + 4] * upperRight +
          pixels[red + stride] * lowerLeft +
          pixels[red + stride + 4] * lowerRight;
        data[outputIndex + 1] =
          minValue +
          pixels[green] * upperLeft +
          pixels[green + 4] * upperRight +
          pixels[green + stride] * lowerLeft +
          pixels[green + stride + 4] * lowerRight;
        data[outputIndex + 2] =
          minValue +
          pixels[blue] * upperLeft +
          pixels[blue + 4] * upperRight +
          pixels[blue + stride] * lowerLeft +
          pixels[blue + stride + 4] * lowerRight;
      } else {
        data[outputIndex] = minValue;
        data[outputIndex + 1] = minValue;
        data[outputIndex + 2] = minValue;
      }
      outputIndex += 3;
      x += stepX;
      y += stepY;
    }
  }
}

/** Fills `output` with the unmirrored pixels of `crop`. Pixels outside `frame.region` are black. */
export function warpCrop(
  frame: CameraFrame,
  crop: Crop,
  output: ImageTensor,
): void {
  const region = getValidRegion(frame);

  // The centre of pixel n is at coordinate n + 0.5.
  function mapOutputPixel(column: number, row: number): Point {
    const { x, y } = mapCropPoint(crop, {
      x: (column + 0.5) / output.size,
      y: (row + 0.5) / output.size,
    });
    return {
      x: (frame.isMirrored ? frame.width - x : x) - region.x - 0.5,
      y: y - region.y - 0.5,
    };
  }

  const origin = mapOutputPixel(0, 0);
  const [columnStep, rowStep] = [
    mapOutputPixel(1, 0),
    mapOutputPixel(0, 1),
  ].map(({ x, y }) => ({ x: x - origin.x, y: y - origin.y }));
  sampleRegion(region, { columnStep, origin, rowStep }, output);
}
