import type { RecognitionSession } from '@/face/recognition/recognitionSession';
import type { PunchController } from '@/store/punchFlow/controller';

import { useEffect, useMemo } from 'react';

import { useServices } from '@/context/services';
import { useIsScreenActive } from '@/hooks/camera/useIsScreenActive';
import { subscribeToTicks } from '@/hooks/clock/subscribeToTicks';
import { useAppStore } from '@/store';
import { createPunchController } from '@/store/punchFlow/controller';

/** Runs the punch flow's timeouts while the screen is active, and forgets the face and its tap when it is not. */
export function usePunchController(
  session: RecognitionSession | null,
): PunchController {
  const services = useServices();
  const store = useAppStore();
  const isScreenActive = useIsScreenActive();
  const controller = useMemo(
    () => createPunchController(services, store, session),
    [services, session, store],
  );

  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    const unsubscribe = subscribeToTicks(controller.advanceTime);
    return () => {
      unsubscribe();
      controller.stopRecognition();
    };
  }, [controller, isScreenActive]);

  return controller;
}
