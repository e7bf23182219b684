import type { Crop } from './geometry';
import type { Landmarks } from './landmarks';

import { fitCrop } from './geometry';
import { getEyeCenters } from './landmarks';

export const EMBEDDING_INPUT = { maxValue: 255, minValue: 0, size: 150 };

/** The right eye, the left eye and the base of the nose, in crop coordinates. */
const ALIGNMENT_TEMPLATE = [
  { x: 0.32, y: 0.295 },
  { x: 0.68, y: 0.295 },
  { x: 0.5, y: 0.57 },
];

/** Returns the crop that puts the face where the embedding model expects it. */
export function getAlignedCrop(landmarks: Landmarks): Crop {
  const { leftEye, rightEye } = getEyeCenters(landmarks);
  return fitCrop(ALIGNMENT_TEMPLATE, [rightEye, leftEye, landmarks.noseBase]);
}
