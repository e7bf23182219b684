import type { CameraFrame } from '@/platform/cameraFrame';
import type { FaceHint } from '../types';
import type { Crop } from './geometry';
import type { ImageQuality } from './imageQuality';
import type { Landmarks } from './landmarks';
import type { FacePose } from './pose';

/** Of the frame's shorter side: about a metre from a front camera. */
const MIN_FACE_SIZE_FRACTION = 0.18;
const MIN_FACE_SIZE_PX = 60;
/** Low enough that dark skin in ordinary indoor light passes. */
const MIN_BRIGHTNESS = 0.08;
const MIN_SHARPNESS = 0.5;
const MAX_YAW_DEG = 35;
const MAX_PITCH_DEG = 40;

export interface Face {
  /** The square around the face's outline. */
  box: Crop;
  /** Kept so that the embedding can be computed later. */
  frame: CameraFrame;
  landmarks: Landmarks;
  pose: FacePose;
  quality: ImageQuality;
}

export function isCloseEnough({ box, frame }: Face): boolean {
  const shorterSide = Math.min(frame.width, frame.height);
  return (
    box.size >= Math.max(MIN_FACE_SIZE_PX, shorterSide * MIN_FACE_SIZE_FRACTION)
  );
}

export function isBrightEnough({ quality }: Face): boolean {
  return quality.brightness >= MIN_BRIGHTNESS;
}

export function isSharpEnough({ quality }: Face): boolean {
  return quality.sharpness >= MIN_SHARPNESS;
}

function isInsideFrame({ frame, landmarks }: Face): boolean {
  const { leftEyeOuter, mouthLeft, mouthRight, rightEyeOuter } = landmarks;
  return [leftEyeOuter, rightEyeOuter, mouthLeft, mouthRight].every(
    ({ x, y }) => x >= 0 && y >= 0 && x <= frame.width && y <= frame.height,
  );
}

function isFacingCamera({ pose }: Face): boolean {
  return (
    Math.abs(pose.yawDeg) <= MAX_YAW_DEG &&
    Math.abs(pose.pitchDeg) <= MAX_PITCH_DEG
  );
}

/** Returns the first check that `face` fails, or null. */
export function getFaceHint(face: Face): FaceHint | null {
  if (!isCloseEnough(face)) {
    return 'too_far';
  }
  if (!isInsideFrame(face)) {
    return 'off_centre';
  }
  if (!isBrightEnough(face)) {
    return 'too_dark';
  }
  return isFacingCamera(face) ? null : 'turned_away';
}
