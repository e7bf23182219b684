import type { CameraAccess } from '@/platform/camera';

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';
import { useTimeout } from '@/hooks/clock/useTimeout';
import { useSystemDialog } from '@/hooks/files/useSystemDialog';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/units';

const MIN_RESTART_DELAY_MS = 2 * SECOND_MS;
const MAX_RESTART_DELAY_MS = MINUTE_MS;
/** A camera that has not failed for this long restarts after the minimum delay again. */
const BACKOFF_RESET_MS = 2 * MAX_RESTART_DELAY_MS;

export interface CameraStatus {
  /** Pass it to the camera view's `onError`. */
  reportError: () => void;
  restartCamera: () => void;
  /** Mount the camera view only while this is `granted`, so that a restart opens a new session. */
  state: 'failed' | 'pending' | CameraAccess;
}

function getRestartDelayMs(
  lastDelayMs: number,
  sinceLastFailureMs: number,
): number {
  if (sinceLastFailureMs >= BACKOFF_RESET_MS) {
    return MIN_RESTART_DELAY_MS;
  }
  // One failed session can report several errors.
  return sinceLastFailureMs < lastDelayMs
    ? lastDelayMs
    : Math.min(2 * lastDelayMs, MAX_RESTART_DELAY_MS);
}

function useCameraAccess(): 'pending' | CameraAccess {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const runSystemDialog = useSystemDialog();
  const { data, isError, refetch } = useScreenQuery({
    queryFn: () => runSystemDialog(() => camera.requestAccess()),
    queryKey: ['cameraAccess'],
  });
  useEffect(
    () =>
      isFocused ? camera.subscribeToAccess(() => void refetch()) : undefined,
    [camera, isFocused, refetch],
  );
  return isError ? 'unavailable' : (data ?? 'pending');
}

/** Requests camera access, and restarts a failed camera with exponential backoff. */
export function useCameraStatus(): CameraStatus {
  const { clock } = useServices();
  const access = useCameraAccess();
  const [restartDelayMs, setRestartDelayMs] = useState<number | null>(null);
  const lastFailureRef = useRef({ delayMs: 0, time: -Infinity });

  const restartCamera = () => setRestartDelayMs(null);
  useTimeout(restartDelayMs, restartCamera);

  function reportError() {
    const time = clock.getMonotonicTime();
    const lastFailure = lastFailureRef.current;
    const delayMs = getRestartDelayMs(
      lastFailure.delayMs,
      time - lastFailure.time,
    );
    lastFailureRef.current = { delayMs, time };
    setRestartDelayMs(delayMs);
  }

  const hasFailed = access === 'granted' && restartDelayMs !== null;
  return { reportError, restartCamera, state: hasFailed ? 'failed' : access };
}
