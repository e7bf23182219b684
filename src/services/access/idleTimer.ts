import type { Clock } from '@/platform/clock';

interface IdleTimer {
  hasExpired(): boolean;
  /** Has no effect after expiry: timers pause in the background, so a late touch can precede the next check. */
  restartTimeout(timeoutMs: number): void;
}

export function createIdleTimer(
  clock: Clock,
  initialTimeoutMs: number,
): IdleTimer {
  let expiryTime = clock.getMonotonicTime() + initialTimeoutMs;
  const hasExpired = () => clock.getMonotonicTime() >= expiryTime;

  return {
    hasExpired,
    restartTimeout(timeoutMs) {
      if (!hasExpired()) {
        expiryTime = clock.getMonotonicTime() + timeoutMs;
      }
    },
  };
}
