import type { Face } from '../analysis/faceChecks';
import type { FacePose } from '../analysis/pose';
import type { EvidenceDetector } from './evidenceDetector';

import { computeMovement } from '../analysis/geometry';
import { computeMedian } from '../statistics';

/** Openness is an eye's aspect ratio over its recent value when open. */
const MAX_CLOSED_OPENNESS = 0.75;
const MIN_OPEN_OPENNESS = 0.85;
const BASELINE_SAMPLE_COUNT = 5;
/** From the last frame with open eyes to the next. */
const MAX_BLINK_DURATION_MS = 600;

/** Moving a photo blurs it, which can read as closed eyes. */
const MAX_BOX_MOVEMENT = 0.1;
const MAX_NOSE_OFFSET_CHANGE = 0.06;
/** Tilting a photo narrows its eyes, but also the rest of its face. */
const MAX_FACE_ASPECT_CHANGE = 0.08;
const MIN_FACE_ASPECT_RATIO = 0.8;
const MAX_PITCH_CHANGE_DEG = 6;

function isPoseStable(from: Face, to: Face): boolean {
  const aspectChange = to.pose.faceAspectRatio / from.pose.faceAspectRatio - 1;
  return (
    Math.abs(aspectChange) < MAX_FACE_ASPECT_CHANGE &&
    to.pose.faceAspectRatio >= MIN_FACE_ASPECT_RATIO &&
    Math.abs(to.pose.pitchDeg - from.pose.pitchDeg) < MAX_PITCH_CHANGE_DEG &&
    computeMovement(from.box, to.box) < MAX_BOX_MOVEMENT &&
    Math.abs(to.pose.noseOffset - from.pose.noseOffset) < MAX_NOSE_OFFSET_CHANGE
  );
}

function getEyeState(
  pose: FacePose,
  openPoses: FacePose[],
): 'closed' | 'intermediate' | 'open' {
  if (openPoses.length === 0) {
    return 'open';
  }
  const opennessByEye = (
    ['leftEyeAspectRatio', 'rightEyeAspectRatio'] as const
  ).map(
    (key) =>
      pose[key] / computeMedian(openPoses.map((openPose) => openPose[key])),
  );
  if (Math.max(...opennessByEye) < MAX_CLOSED_OPENNESS) {
    return 'closed';
  }
  return Math.min(...opennessByEye) >= MIN_OPEN_OPENNESS
    ? 'open'
    : 'intermediate';
}

/** Detects both eyes closing and reopening in a steady face. The evidence is the face before, during and after. */
export function createBlinkDetector(): EvidenceDetector {
  let openPoses: FacePose[] = [];
  let lastOpen: { face: Face; timeMs: number } | null = null;
  let closedFace: Face | null = null;

  return (face, timeMs) => {
    if (
      lastOpen !== null &&
      (timeMs - lastOpen.timeMs > MAX_BLINK_DURATION_MS ||
        !isPoseStable(lastOpen.face, face))
    ) {
      openPoses = [];
      closedFace = null;
    }

    const eyeState = getEyeState(face.pose, openPoses);
    if (eyeState === 'closed') {
      closedFace = face;
    }
    if (eyeState !== 'open') {
      return null;
    }

    const evidence = lastOpen &&
      closedFace && [lastOpen.face, closedFace, face];
    openPoses = [...openPoses, face.pose].slice(-BASELINE_SAMPLE_COUNT);
    lastOpen = { face, timeMs };
    closedFace = null;
    return evidence;
  };
}
