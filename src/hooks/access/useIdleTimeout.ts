import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/services';
import { subscribeToTicks } from '@/hooks/clock/subscribeToTicks';

import { createIdleTimer } from '@/services/access/idleTimer';

import { subscribeToUserActivity } from './userActivity';

/** Calls `onTimeout` after `timeoutMs` without a touch or a keystroke. A new `timeoutMs` restarts the timeout. */
export function useIdleTimeout(timeoutMs: number, onTimeout: () => void): void {
  const { clock } = useServices();
  const [timer] = useState(() => createIdleTimer(clock, timeoutMs));
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    timer.restartTimeout(timeoutMs);
    return subscribeToUserActivity(() => timer.restartTimeout(timeoutMs));
  }, [timeoutMs, timer]);

  useEffect(() => {
    const unsubscribe = subscribeToTicks(() => {
      if (timer.hasExpired()) {
        unsubscribe();
        handleTimeout();
      }
    });
    return unsubscribe;
  }, [timer]);
}
