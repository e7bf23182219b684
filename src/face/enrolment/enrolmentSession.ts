import type { CameraFrame } from '@/platform/cameraFrame';
import type { Face } from '../analysis/faceChecks';
import type { FacePose } from '../analysis/pose';
import type { FaceAnalyzer } from '../faceAnalyzer';
import type { EnrolmentPose, FaceHint } from '../types';

import { createTaskQueue } from '@/utils/scheduling';

import {
  isBrightEnough,
  isCloseEnough,
  isSharpEnough,
} from '../analysis/faceChecks';
import { isSameFace } from '../matching/score';
import { concatenateVectors } from '../matching/vectors';
import { classifyPose, ENROLMENT_POSES } from './enrolmentPoses';

/** The person needs this long to settle and to read each prompt. */
const MIN_PROMPT_DURATION_MS = 500;
/** After this long, any pose is captured in place of one that the person cannot reach. */
const POSE_TIMEOUT_MS = 6000;
/** A longer gap between frames is a paused camera, and counts as this long. */
const MAX_FRAME_DURATION_MS = 1000;

export type EnrolmentHint = 'blurred' | 'different_person' | FaceHint;

/** Holds only primitives, so that a shallow comparison detects a change. */
export interface EnrolmentState {
  capturedCount: number;
  /** The reason why the frame cannot be captured. `different_person` compares it with the first capture. */
  hint: EnrolmentHint | null;
  isDistanceOk: boolean;
  isLightOk: boolean;
  isSharp: boolean;
  /** The pose to request, in the person's own directions, or null when the enrolment is complete. */
  pose: EnrolmentPose | null;
}

export interface EnrolmentSession {
  /** Returns the `ENROLMENT_VECTOR_COUNT` embeddings, concatenated, or null until the enrolment is complete. */
  getVectors(): Float32Array | null;
  processFrame(
    frame: CameraFrame,
    monotonicTimeMs: number,
  ): Promise<EnrolmentState>;
  /** Discards every capture. */
  reset(): void;
}

export const INITIAL_ENROLMENT_STATE: EnrolmentState = {
  capturedCount: 0,
  hint: 'no_face',
  isDistanceOk: false,
  isLightOk: false,
  isSharp: false,
  pose: 'front',
};

/** Captures the front pose, then the other four in whichever order the person shows them. */
export function createEnrolmentSession({
  analyzer,
}: {
  analyzer: FaceAnalyzer;
}): EnrolmentSession {
  const enqueueTask = createTaskQueue();
  const captures = new Map<
    EnrolmentPose,
    { embedding: Float32Array; facePose: FacePose }
  >();
  let lastFrameTimeMs: number | null = null;
  /** The time since the last capture during which the frames were usable. */
  let promptDurationMs = 0;

  function getRequestedPose(): EnrolmentPose | null {
    return ENROLMENT_POSES.find((pose) => !captures.has(pose)) ?? null;
  }

  function selectPoseToCapture(face: Face): EnrolmentPose | null {
    if (promptDurationMs < MIN_PROMPT_DURATION_MS) {
      return null;
    }
    const pose = classifyPose(
      face.pose,
      captures.get('front')?.facePose ?? null,
    );
    if (pose !== null && !captures.has(pose)) {
      return pose;
    }
    return promptDurationMs >= POSE_TIMEOUT_MS ? getRequestedPose() : null;
  }

  async function processFace(
    face: Face,
    frameDurationMs: number,
  ): Promise<EnrolmentHint | null> {
    if (!isSharpEnough(face)) {
      return 'blurred';
    }
    const embedding = await analyzer.computeEmbedding(face);
    const front = captures.get('front');
    if (front && !isSameFace(embedding, front.embedding)) {
      return 'different_person';
    }

    promptDurationMs += frameDurationMs;
    const pose = selectPoseToCapture(face);
    if (pose !== null) {
      captures.set(pose, { embedding, facePose: face.pose });
      promptDurationMs = 0;
    }
    return null;
  }

  async function processFrame(
    frame: CameraFrame,
    timeMs: number,
  ): Promise<EnrolmentState> {
    const frameDurationMs = Math.min(
      timeMs - (lastFrameTimeMs ?? timeMs),
      MAX_FRAME_DURATION_MS,
    );
    lastFrameTimeMs = timeMs;

    const { face, hint: faceHint } = await analyzer.analyzeFrame(frame);
    const hint =
      face !== null && faceHint === null
        ? await processFace(face, frameDurationMs)
        : faceHint;
    return {
      capturedCount: captures.size,
      hint,
      isDistanceOk: face !== null && isCloseEnough(face),
      isLightOk: face !== null && isBrightEnough(face),
      isSharp: face !== null && isSharpEnough(face),
      pose: getRequestedPose(),
    };
  }

  return {
    getVectors() {
      const embeddings = [...captures.values()].map(
        ({ embedding }) => embedding,
      );
      return getRequestedPose() === null
        ? concatenateVectors(embeddings)
        : null;
    },
    processFrame: (frame, timeMs) =>
      enqueueTask(() => processFrame(frame, timeMs)),
    reset() {
      captures.clear();
      promptDurationMs = 0;
    },
  };
}
