import type { PunchRequest } from '@/domain/punch/types';
import type { RecognitionState } from '@/face/recognition/recognitionSession';
import type { PunchFlowState } from './types';

import { FRAME_TIMEOUT_MS } from '@/face/recognition/faceTrack';
import { NO_FACE_STATE } from '@/face/recognition/recognitionSession';

import { expireTap } from './pendingTap';
import { RECOGNITION_TIMEOUT_MS } from './timeouts';

/** Returns false while a punch is being saved or its result is showing. */
export function canStartPunch({ step }: PunchFlowState): boolean {
  return step.name !== 'saving' && step.name !== 'result';
}

export function startSaving(
  state: PunchFlowState,
  request: PunchRequest,
): void {
  state.lastStepId += 1;
  state.step = { id: state.lastStepId, name: 'saving', request };
}

export function setFace(
  state: PunchFlowState,
  face: RecognitionState,
  time: number,
): void {
  // Assigning the fields keeps the object's identity when nothing changed, so a frame causes no render.
  Object.assign(state.face, face);
  const isUnmatched = face.hint === null && face.employeeId === null;
  state.unmatchedSince = isUnmatched ? (state.unmatchedSince ?? time) : null;
  state.isUnrecognised =
    state.unmatchedSince !== null &&
    time - state.unmatchedSince >= RECOGNITION_TIMEOUT_MS;
}

/** Ends the explanation of a failed tap once another tap would succeed. */
export function clearResolvedFailure(state: PunchFlowState): void {
  const { face, step } = state;
  if (
    step.name === 'failedTap' &&
    face.employeeId !== null &&
    (face.isLive || step.failure !== 'not_live')
  ) {
    state.step = { name: 'idle' };
  }
}

function expireFace(state: PunchFlowState, time: number): void {
  const frameGapMs = time - state.lastFrameTime;
  if (frameGapMs >= RECOGNITION_TIMEOUT_MS) {
    setFace(state, NO_FACE_STATE, time);
  } else if (frameGapMs >= FRAME_TIMEOUT_MS) {
    // `unmatchedSince` stays, so that a device too slow to match still offers QR and PIN.
    Object.assign(state.face, NO_FACE_STATE);
  }
}

/** Every timed event applies this first, so that a late timer cannot extend a deadline. */
export function applyTimeouts(state: PunchFlowState, time: number): void {
  expireFace(state, time);
  const { face, step } = state;
  if ('deadline' in step && time >= step.deadline) {
    state.step =
      step.name === 'pendingTap' ? expireTap(step, face) : { name: 'idle' };
  }
}

/** Ends the result of a face punch, and any question in it, when another employee is recognised. */
export function clearResultForNextPerson(state: PunchFlowState): void {
  const { face, step } = state;
  if (
    step.name === 'result' &&
    step.request.method === 'face' &&
    face.employeeId !== null &&
    face.employeeId !== step.request.employeeId
  ) {
    state.step = { name: 'idle' };
  }
}
