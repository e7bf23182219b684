import type { Crop } from './geometry';
import type { Landmarks } from './landmarks';

import { computeCentroid, fitCrop } from './geometry';
import { getEyeCenters } from './landmarks';

export const EMBEDDING_INPUT = { maxValue: 255, minValue: 0, size: 150 };

/** The right eye, left eye and mouth centres in crop coordinates. */
const ALIGNMENT_TEMPLATE = [
  { x: 0.315, y: 0.31 },
  { x: 0.685, y: 0.31 },
  { x: 0.5, y: 0.7244 },
];

/** Returns the crop that puts the face where the embedding model expects it. */
export function getAlignedCrop(landmarks: Landmarks): Crop {
  const { leftEye, rightEye } = getEyeCenters(landmarks);
  const mouth = computeCentroid([landmarks.mouthLeft, landmarks.mouthRight]);
  return fitCrop(ALIGNMENT_TEMPLATE, [rightEye, leftEye, mouth]);
}
