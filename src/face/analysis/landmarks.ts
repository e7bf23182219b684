import type { Crop, Point } from './geometry';

import {
  computeAngleRad,
  computeCentroid,
  computeDistance,
  mapCropPoint,
} from './geometry';

export const LANDMARK_INPUT = { maxValue: 1, minValue: 0, size: 192 };

/** Indexes among the 468 Face Mesh points. Left and right are the person's own. */
export const MESH_INDEXES = {
  chin: 152,
  forehead: 10,
  leftCheek: 454,
  leftEyeBottom: 374,
  leftEyeInner: 362,
  leftEyeOuter: 263,
  leftEyeTop: 386,
  mouthLeft: 291,
  mouthRight: 61,
  noseBase: 2,
  noseTip: 1,
  rightCheek: 234,
  rightEyeBottom: 145,
  rightEyeInner: 133,
  rightEyeOuter: 33,
  rightEyeTop: 159,
};

/** Face Mesh expects a margin of 25% of the face's size on each side. */
export const CROP_TO_FACE_RATIO = 1.5;
const MIN_PRESENCE_LOGIT = 0;

/** A point in pixels of the unmirrored frame. `z` increases away from the camera. */
export interface Landmark extends Point {
  z: number;
}

export type Landmarks = Record<keyof typeof MESH_INDEXES, Landmark>;

export function getLandmarkCrop(faceBox: Crop): Crop {
  return { ...faceBox, size: faceBox.size * CROP_TO_FACE_RATIO };
}

/** Decodes the outputs of Face Mesh for `inputCrop`. Returns null when the crop holds no face. */
export function decodeLandmarks(
  [coordinates, presenceLogits]: Float32Array[],
  inputCrop: Crop,
): Landmarks | null {
  if (presenceLogits[0] < MIN_PRESENCE_LOGIT) {
    return null;
  }
  const { size } = LANDMARK_INPUT;
  const entries = Object.entries(MESH_INDEXES).map(([name, meshIndex]) => {
    const offset = meshIndex * 3;
    const { x, y } = mapCropPoint(inputCrop, {
      x: coordinates[offset] / size,
      y: coordinates[offset + 1] / size,
    });
    return [
      name,
      { x, y, z: (coordinates[offset + 2] / size) * inputCrop.size },
    ];
  });
  return Object.fromEntries(entries);
}

export function getEyeCenters(landmarks: Landmarks): {
  leftEye: Point;
  rightEye: Point;
} {
  return {
    leftEye: computeCentroid([landmarks.leftEyeInner, landmarks.leftEyeOuter]),
    rightEye: computeCentroid([
      landmarks.rightEyeInner,
      landmarks.rightEyeOuter,
    ]),
  };
}

/** Returns the square around the face's outline, with the eyes level. It does not depend on the face detector. */
export function getOutlineBox(landmarks: Landmarks): Crop {
  const { chin, forehead, leftCheek, leftEyeOuter, rightCheek, rightEyeOuter } =
    landmarks;
  return {
    angleRad: computeAngleRad(rightEyeOuter, leftEyeOuter),
    center: computeCentroid([chin, forehead, leftCheek, rightCheek]),
    size: Math.max(
      computeDistance(chin, forehead),
      computeDistance(leftCheek, rightCheek),
    ),
  };
}
