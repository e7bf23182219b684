import type { ImageTensor } from './warpCrop';

/** The eyes, nose and mouth lie between these fractions of the landmark input. */
const FACE_START = 0.3;
const FACE_END = 0.7;
const SAMPLE_STEP_PX = 3;
const GREEN_CHANNEL = 1;

export interface ImageQuality {
  /** The mean level of the face, from 0 to 1. */
  brightness: number;
  /** The RMS of the Laplacian over the standard deviation, so that light and skin tone cancel. */
  sharpness: number;
}

/** Measures a sparse grid in the green channel of the landmark model's input. */
export function measureImageQuality({ data, size }: ImageTensor): ImageQuality {
  const start = Math.round(size * FACE_START);
  const end = Math.round(size * FACE_END);
  const columnStride = SAMPLE_STEP_PX * 3;
  const rowStride = columnStride * size;

  let sampleCount = 0;
  let sum = 0;
  let squareSum = 0;
  let laplacianSquareSum = 0;
  for (let row = start; row < end; row += SAMPLE_STEP_PX) {
    for (let column = start; column < end; column += SAMPLE_STEP_PX) {
      const index = (row * size + column) * 3 + GREEN_CHANNEL;
      const level = data[index];
      const laplacian =
        data[index - columnStride] +
        data[index + columnStride] +
        data[index - rowStride] +
        data[index + rowStride] -
        4 * level;
      sampleCount++;
      sum += level;
      squareSum += level * level;
      laplacianSquareSum += laplacian * laplacian;
    }
  }

  const brightness = sum / sampleCount;
  const variance = squareSum / sampleCount - brightness * brightness;
  const sharpness =
    variance > 0 ? Math.sqrt(laplacianSquareSum / sampleCount / variance) : 0;
  return { brightness, sharpness };
}
