import type { RecognitionState } from '@/face/recognition/recognitionSession';
import type {
  PendingTapStep,
  PunchFlowState,
  PunchStep,
  TapFailure,
} from './types';

import { FAILED_TAP_DURATION_MS, LIVENESS_TIMEOUT_MS } from './timeouts';

function failTap(
  { trackId, type }: PendingTapStep,
  failure: TapFailure,
  time: number,
): PunchStep {
  return {
    deadline: time + FAILED_TAP_DURATION_MS,
    failure,
    name: 'failedTap',
    trackId,
    type,
  };
}

/**
 * Returns the step that follows `tap` for the current face. An unidentified tap
 * belongs to one track and fails with it. An identified tap outlives its track,
 * because only the same employee can complete it.
 */
export function bindTapToFace(
  tap: PendingTapStep,
  { face, isUnrecognised }: PunchFlowState,
  time: number,
): PunchStep {
  const { employeeId, hint, trackId } = face;
  if (tap.employeeId !== null) {
    const isOtherEmployee =
      employeeId !== null && employeeId !== tap.employeeId;
    return isOtherEmployee ? failTap(tap, 'face_lost', time) : tap;
  }
  if (hint === 'multiple_faces') {
    return failTap(tap, 'multiple_faces', time);
  }
  if (tap.trackId !== null && tap.trackId !== trackId) {
    return failTap(tap, 'face_lost', time);
  }
  if (isUnrecognised) {
    return failTap({ ...tap, trackId }, 'not_recognised', time);
  }
  if (employeeId !== null) {
    return {
      ...tap,
      deadline: time + LIVENESS_TIMEOUT_MS,
      employeeId,
      trackId,
    };
  }
  return tap.trackId === trackId ? tap : { ...tap, trackId };
}

function getTimeoutFailure(
  tap: PendingTapStep,
  face: RecognitionState,
): TapFailure {
  if (tap.trackId === null) {
    return 'no_face';
  }
  if (face.employeeId !== null && !face.isLive) {
    return 'not_live';
  }
  return face.trackId === tap.trackId ? 'not_recognised' : 'face_lost';
}

/** Returns the step that follows `tap` at its deadline. */
export function expireTap(
  tap: PendingTapStep,
  face: RecognitionState,
): PunchStep {
  return failTap(tap, getTimeoutFailure(tap, face), tap.deadline);
}
