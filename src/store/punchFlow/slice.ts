import type { PayloadAction } from '@reduxjs/toolkit';
import type { PunchType } from '@/domain/attendance/types';
import type { PunchRequest, PunchResult } from '@/domain/punch/types';
import type { FaceMatch } from '@/face/matching/gallery';
import type { RecognitionState } from '@/face/recognition/recognitionSession';
import type { PendingTapStep, PunchFlowState } from './types';

import { createSlice } from '@reduxjs/toolkit';

import { getFollowUpRequest } from '@/domain/punch/followUp';
import { NO_FACE_STATE } from '@/face/recognition/recognitionSession';

import { bindTapToFace } from './pendingTap';
import { getResultDurationMs, RECOGNITION_TIMEOUT_MS } from './timeouts';
import {
  applyTimeouts,
  canStartPunch,
  clearResolvedFailure,
  clearResultForNextPerson,
  setFace,
  startSaving,
} from './transitions';

type TimedAction<Payload = unknown> = PayloadAction<{ time: number } & Payload>;

const initialState: PunchFlowState = {
  face: NO_FACE_STATE,
  isUnrecognised: false,
  lastFrameTime: 0,
  lastStepId: 0,
  step: { name: 'idle' },
  unmatchedSince: null,
};

/** Steps run idle, pendingTap, saving, result. A QR or PIN punch starts at saving. */
export const punchFlowSlice = createSlice({
  initialState,
  name: 'punchFlow',
  reducers: {
    acceptMatch(
      state,
      { payload }: TimedAction<{ match: FaceMatch; stepId: number }>,
    ) {
      const { match, stepId, time } = payload;
      applyTimeouts(state, time);
      const { step } = state;
      if (
        step.name === 'pendingTap' &&
        step.id === stepId &&
        step.employeeId === match.employeeId
      ) {
        startSaving(state, { ...match, method: 'face', type: step.type });
      }
    },

    advanceTime(state, { payload: { time } }: TimedAction) {
      applyTimeouts(state, time);
    },

    confirmFollowUp(state, { payload }: TimedAction<{ stepId: number }>) {
      applyTimeouts(state, payload.time);
      const { step } = state;
      if (step.name === 'result' && step.id === payload.stepId) {
        const request = getFollowUpRequest(step.request, step.result);
        if (request !== null) {
          startSaving(state, request);
        }
      }
    },

    dismissResult(state) {
      if (state.step.name === 'result') {
        state.step = { name: 'idle' };
      }
    },

    finishSaving(
      state,
      { payload }: TimedAction<{ result: PunchResult; stepId: number }>,
    ) {
      const { result, stepId, time } = payload;
      const { step } = state;
      if (step.name === 'saving' && step.id === stepId) {
        const durationMs = getResultDurationMs(step.request, result);
        state.step = {
          ...step,
          deadline: time + durationMs,
          durationMs,
          name: 'result',
          result,
        };
      }
    },

    observeFace(
      state,
      { payload: { face, time } }: TimedAction<{ face: RecognitionState }>,
    ) {
      applyTimeouts(state, time);
      setFace(state, face, time);
      state.lastFrameTime = time;
      clearResolvedFailure(state);
      clearResultForNextPerson(state);
      if (state.step.name === 'pendingTap') {
        state.step = bindTapToFace(state.step, state, time);
      }
    },

    startTap(
      state,
      { payload: { time, type } }: TimedAction<{ type: PunchType }>,
    ) {
      applyTimeouts(state, time);
      if (canStartPunch(state)) {
        state.lastStepId += 1;
        const tap: PendingTapStep = {
          deadline: time + RECOGNITION_TIMEOUT_MS,
          employeeId: null,
          id: state.lastStepId,
          name: 'pendingTap',
          trackId: null,
          type,
        };
        state.step = bindTapToFace(tap, state, time);
      }
    },

    /** Forgets the face and its tap. A punch that is being saved still gets its result. */
    stopRecognition(state) {
      setFace(state, NO_FACE_STATE, state.lastFrameTime);
      if (canStartPunch(state)) {
        state.step = { name: 'idle' };
      }
    },

    submitRequest(state, { payload }: TimedAction<{ request: PunchRequest }>) {
      applyTimeouts(state, payload.time);
      if (canStartPunch(state)) {
        startSaving(state, payload.request);
      }
    },
  },
});

export const punchFlowActions = punchFlowSlice.actions;
