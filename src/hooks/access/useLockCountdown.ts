import type { LockoutSubject } from '@/services/access/lockoutTracker';

import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/services';
import { subscribeToTicks } from '@/hooks/clock/subscribeToTicks';

import { SECOND_MS } from '@/domain/time/units';

/** Returns the seconds until `subject` can try again, or 0 when it is not locked. */
export function useLockCountdown(subject: LockoutSubject): number {
  const { lockoutTracker } = useServices();
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.ceil(lockoutTracker.getRemainingLockMs(subject) / SECOND_MS),
  );
}
