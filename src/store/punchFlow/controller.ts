import type { Action } from '@reduxjs/toolkit';
import type { PunchType } from '@/domain/attendance/types';
import type { PunchRequest, PunchResult } from '@/domain/punch/types';
import type { RecognitionSession } from '@/face/recognition/recognitionSession';
import type { CameraFrame } from '@/platform/cameraFrame';
import type { AppServices } from '@/services/appServices';
import type { PunchServices } from '@/services/punch/recordPunch';
import type { AppStore } from '@/store';
import type { PunchStep, SavingStep } from './types';

import { recordPunch } from '@/services/punch/recordPunch';
import { describeError } from '@/utils/errors';

import { selectConfirmableTap } from './selectors';
import { punchFlowActions as actions } from './slice';

export type PunchController = ReturnType<typeof createPunchController>;

/**
 * Turns input into events of the punch flow, and runs the side effect of each step
 * that the reducer enters. It holds no state. `session` is null without a face camera.
 */
export function createPunchController(
  services: Pick<AppServices, 'playFeedback'> & PunchServices,
  store: AppStore,
  session: RecognitionSession | null,
) {
  const getTime = () => services.clock.getMonotonicTime();

  function dispatchEvent(action: Action) {
    const previousStep = store.getState().punchFlow.step;
    store.dispatch(action);
    const { step } = store.getState().punchFlow;
    if (step !== previousStep) {
      runStepEffect(step);
    }
  }

  function runStepEffect(step: PunchStep) {
    if (step.name === 'saving') {
      void savePunch(step);
    } else if (step.name === 'failedTap') {
      services.playFeedback('failure');
    } else if (step.name === 'result') {
      // The next punch needs its own match and its own liveness evidence.
      stopRecognition();
      services.playFeedback(
        step.result.status === 'recorded' ? 'success' : 'failure',
      );
    }
  }

  function stopRecognition() {
    session?.reset();
    dispatchEvent(actions.stopRecognition());
  }

  async function savePunch({ id, request }: SavingStep) {
    const result = await recordPunch(services, request).catch(
      (error): PunchResult => ({
        message: describeError(error),
        status: 'failed',
      }),
    );
    dispatchEvent(
      actions.finishSaving({ result, stepId: id, time: getTime() }),
    );
  }

  async function confirmPendingTap() {
    const tap = selectConfirmableTap(store.getState());
    const match = tap && (await session?.confirmMatch(getTime()));
    if (match) {
      dispatchEvent(
        actions.acceptMatch({ match, stepId: tap.id, time: getTime() }),
      );
    }
  }

  return {
    advanceTime: () => dispatchEvent(actions.advanceTime({ time: getTime() })),
    confirmFollowUp: (stepId: number) =>
      dispatchEvent(actions.confirmFollowUp({ stepId, time: getTime() })),
    dismissResult: () => dispatchEvent(actions.dismissResult()),
    /** Rejects when a model fails. */
    async processFrame(frame: CameraFrame) {
      if (session !== null) {
        const face = await session.processFrame(frame, getTime());
        dispatchEvent(actions.observeFace({ face, time: getTime() }));
        await confirmPendingTap();
      }
    },
    /** Rejects when a model fails. */
    async startTap(type: PunchType) {
      dispatchEvent(actions.startTap({ time: getTime(), type }));
      await confirmPendingTap();
    },
    stopRecognition,
    submitRequest: (request: PunchRequest) =>
      dispatchEvent(actions.submitRequest({ request, time: getTime() })),
  };
}
