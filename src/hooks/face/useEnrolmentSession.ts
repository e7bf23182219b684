import type { EnrolmentSession } from '@/face/enrolment/enrolmentSession';
import type { FaceAnalyzer } from '@/face/faceAnalyzer';
import type { CameraFrame } from '@/platform/cameraFrame';

import { useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useServices } from '@/context/services';
import { reportUserActivity } from '@/hooks/access/userActivity';

import {
  createEnrolmentSession,
  INITIAL_ENROLMENT_STATE,
} from '@/face/enrolment/enrolmentSession';

/** Captures the enrolment poses from frames, and calls `onComplete` once, unless it is unmounted first. */
export function useEnrolmentSession(
  analyzer: FaceAnalyzer | undefined,
  onComplete: (vectors: Float32Array) => void,
) {
  const { clock } = useServices();
  const sessionRef = useRef<EnrolmentSession | undefined>(undefined);
  const [state, setState] = useState(INITIAL_ENROLMENT_STATE);

  useEffect(() => {
    sessionRef.current = analyzer && createEnrolmentSession({ analyzer });
    return () => {
      sessionRef.current = undefined;
    };
  }, [analyzer]);

  // Following the prompts involves no touch, and must not end the admin session.
  useEffect(() => reportUserActivity(), [state.capturedCount]);

  async function processFrame(frame: CameraFrame) {
    const session = sessionRef.current;
    if (session === undefined) {
      return;
    }
    const nextState = await session.processFrame(
      frame,
      clock.getMonotonicTime(),
    );
    if (session !== sessionRef.current) {
      return;
    }
    if (!shallowEqual(state, nextState)) {
      setState(nextState);
    }
    const vectors = session.getVectors();
    if (vectors !== null) {
      sessionRef.current = undefined;
      onComplete(vectors);
    }
  }

  return {
    processFrame,
    restartSession: () => sessionRef.current?.reset(),
    state,
  };
}
