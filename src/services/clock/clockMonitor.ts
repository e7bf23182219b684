import type { Clock } from '@/platform/clock';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';

/** Smaller changes are drift and network time corrections. */
export const JUMP_TOLERANCE_MS = 2 * MINUTE_MS;

/** A changed clock is trusted once it has been stable for this long. */
export const TRUST_DELAY_MS = HOUR_MS;

export interface ClockMonitor {
  /** Returns true while the wall clock disagrees with the time elapsed since it was last trusted. */
  detectJump(): boolean;
}

export function createClockMonitor(clock: Clock): ClockMonitor {
  const getSkewMs = () => clock.getTime() - clock.getMonotonicTime();
  const isSkewWithinTolerance = (expectedSkewMs: number) =>
    Math.abs(getSkewMs() - expectedSkewMs) <= JUMP_TOLERANCE_MS;

  let trustedSkewMs = getSkewMs();
  let jump: { detectedAt: number; skewMs: number } | null = null;

  return {
    detectJump() {
      const monotonicTime = clock.getMonotonicTime();
      if (!isSkewWithinTolerance(trustedSkewMs)) {
        if (jump === null || !isSkewWithinTolerance(jump.skewMs)) {
          jump = { detectedAt: monotonicTime, skewMs: getSkewMs() };
        }
        if (monotonicTime - jump.detectedAt < TRUST_DELAY_MS) {
          return true;
        }
      }
      trustedSkewMs = getSkewMs();
      jump = null;
      return false;
    },
  };
}
