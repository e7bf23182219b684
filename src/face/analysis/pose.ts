import type { Quad } from './geometry';
import type { Landmark, Landmarks } from './landmarks';

import { computeCentroid, computeDistance, mapByHomography } from './geometry';
import { getEyeCenters } from './landmarks';

/** The right eye, left eye, left mouth corner and right mouth corner of a frontal face. */
const FRONTAL_QUAD: Quad = [
  { x: -0.5, y: 0 },
  { x: 0.5, y: 0 },
  { x: 0.4, y: 1.1 },
  { x: -0.4, y: 1.1 },
];

export interface FacePose {
  /** The distance from the eyes to the mouth over that between the eyes. */
  faceAspectRatio: number;
  /** Eye height over eye width. */
  leftEyeAspectRatio: number;
  /**
   * The sideways parallax of the nose tip against the plane of the eyes and
   * mouth, in eye distances, positive to the person's left. Unlike `yawDeg`,
   * it does not change when a flat photo is tilted.
   */
  noseOffset: number;
  /** Positive when the person looks up. */
  pitchDeg: number;
  rightEyeAspectRatio: number;
  /** Positive when the person turns to their own left. */
  yawDeg: number;
}

/** Returns the angle between the image plane and the line from `from` to `to`. */
function computeDepthAngleDeg(from: Landmark, to: Landmark): number {
  return (Math.atan2(to.z - from.z, computeDistance(from, to)) * 180) / Math.PI;
}

export function measurePose(landmarks: Landmarks): FacePose {
  const { leftEye, rightEye } = getEyeCenters(landmarks);
  const quad: Quad = [
    rightEye,
    leftEye,
    landmarks.mouthLeft,
    landmarks.mouthRight,
  ];
  const mouth = computeCentroid([landmarks.mouthLeft, landmarks.mouthRight]);
  return {
    faceAspectRatio:
      computeDistance(computeCentroid([leftEye, rightEye]), mouth) /
      computeDistance(leftEye, rightEye),
    leftEyeAspectRatio:
      computeDistance(landmarks.leftEyeTop, landmarks.leftEyeBottom) /
      computeDistance(landmarks.leftEyeInner, landmarks.leftEyeOuter),
    noseOffset: mapByHomography(quad, FRONTAL_QUAD, landmarks.noseTip).x,
    pitchDeg: computeDepthAngleDeg(landmarks.chin, landmarks.forehead),
    rightEyeAspectRatio:
      computeDistance(landmarks.rightEyeTop, landmarks.rightEyeBottom) /
      computeDistance(landmarks.rightEyeInner, landmarks.rightEyeOuter),
    yawDeg: computeDepthAngleDeg(landmarks.rightCheek, landmarks.leftCheek),
  };
}
