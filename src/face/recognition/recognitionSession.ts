import type { CameraFrame } from '@/platform/cameraFrame';
import type { FaceMatch } from '../matching/gallery';
import type { FaceHint, TurnDirection } from '../types';
import type { RecognitionOptions } from './types';

import { createTaskQueue } from '@/utils/scheduling';

import { FaceTrack } from './faceTrack';

/** Holds only primitives, so that a shallow comparison detects a change. */
export interface RecognitionState {
  /** Null until the face matches. It is for display: only `confirmMatch` authorises a punch. */
  employeeId: string | null;
  hint: FaceHint | null;
  /** True once this face has passed the liveness check, or when the check is off. */
  isLive: boolean;
  /** The turn that the strict check is waiting for. */
  requiredTurn: TurnDirection | null;
  /**
   * Null unless exactly one face is in the foreground. The id is new after the
   * face is lost, jumps or changes identity, and after 500 ms without a frame.
   */
  trackId: number | null;
}

export interface RecognitionSession {
  /**
   * Call at the moment of the punch. Resolves the match only if the latest frame
   * is under 500 ms old and has no hint, and its face is live and by itself matches
   * the matched employee. After null, call it again when the next frame is processed.
   */
  confirmMatch(monotonicTimeMs: number): Promise<FaceMatch | null>;
  processFrame(
    frame: CameraFrame,
    monotonicTimeMs: number,
  ): Promise<RecognitionState>;
  /** Ends the track. Pending calls resolve as if there were no face. */
  reset(): void;
}

export const NO_FACE_STATE: RecognitionState = {
  employeeId: null,
  hint: 'no_face',
  isLive: false,
  requiredTurn: null,
  trackId: null,
};

export function createRecognitionSession(
  options: RecognitionOptions,
): RecognitionSession {
  const enqueueTask = createTaskQueue();
  let track: FaceTrack | null = null;
  let trackCount = 0;
  let resetCount = 0;

  function startTrack(): FaceTrack {
    trackCount++;
    return new FaceTrack(trackCount, options);
  }

  async function processFrame(
    frame: CameraFrame,
    timeMs: number,
  ): Promise<RecognitionState> {
    // A frame that fails to be analysed must not leave the previous face confirmable.
    const previousTrack = track;
    track = null;
    const { face, hint } = await options.analyzer.analyzeFrame(frame);
    if (face === null || hint === 'multiple_faces') {
      return { ...NO_FACE_STATE, hint };
    }

    const observation = { face, hint, timeMs };
    track = previousTrack?.isContinuedBy(observation)
      ? previousTrack
      : startTrack();
    await track.addObservation(observation);
    if (track.hasChangedIdentity) {
      track = startTrack();
      await track.addObservation(observation);
    }
    return {
      employeeId: track.getEmployeeId(),
      hint,
      isLive: track.isLive(),
      requiredTurn: track.getRequiredTurn(),
      trackId: track.id,
    };
  }

  /** Queues `task`, and resolves `resetResult` instead of its result if `reset` is called meanwhile. */
  async function runUnlessReset<Result>(
    task: () => Promise<Result>,
    resetResult: Result,
  ): Promise<Result> {
    const initialResetCount = resetCount;
    const result = await enqueueTask(task);
    return resetCount === initialResetCount ? result : resetResult;
  }

  return {
    confirmMatch: (timeMs) =>
      runUnlessReset(async () => track?.confirmMatch(timeMs) ?? null, null),
    processFrame: (frame, timeMs) =>
      runUnlessReset(() => processFrame(frame, timeMs), NO_FACE_STATE),
    reset() {
      resetCount++;
      void enqueueTask(async () => {
        track = null;
      });
    },
  };
}
