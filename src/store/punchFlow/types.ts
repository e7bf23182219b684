import type { PunchType } from '@/domain/attendance/types';
import type { PunchRequest, PunchResult } from '@/domain/punch/types';
import type { RecognitionState } from '@/face/recognition/recognitionSession';

/** A tap on Clock In or Clock Out that waits for its face to be recognised and live. */
export interface PendingTapStep {
  deadline: number;
  /** The employee whom the tap's face matched. Once set, nobody else can use the tap. */
  employeeId: string | null;
  id: number;
  name: 'pendingTap';
  /** The face that was there at the tap, or else the first one to appear. */
  trackId: number | null;
  type: PunchType;
}

export type TapFailure =
  'face_lost' | 'multiple_faces' | 'no_face' | 'not_live' | 'not_recognised';

interface FailedTapStep {
  deadline: number;
  failure: TapFailure;
  name: 'failedTap';
  trackId: number | null;
  type: PunchType;
}

export interface SavingStep {
  id: number;
  name: 'saving';
  request: PunchRequest;
}

export interface ResultStep {
  deadline: number;
  durationMs: number;
  id: number;
  name: 'result';
  request: PunchRequest;
  result: PunchResult;
}

export type PunchStep =
  FailedTapStep | PendingTapStep | ResultStep | SavingStep | { name: 'idle' };

/** Every time and deadline is monotonic, in milliseconds. */
export interface PunchFlowState {
  face: RecognitionState;
  /** True once a usable face has gone unmatched for the recognition timeout. */
  isUnrecognised: boolean;
  lastFrameTime: number;
  /** An asynchronous result carries the id of its step, and is ignored in any other. */
  lastStepId: number;
  step: PunchStep;
  unmatchedSince: number | null;
}
