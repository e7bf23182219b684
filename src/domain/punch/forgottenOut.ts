import type { Punch } from '@/domain/attendance/types';

import { LONG_SPAN_MS } from '@/domain/attendance/dayFlags';

/** Returns true when `openPunch` is so old that a clock-out at `now` would record the night as work. */
export function isOutForgotten(openPunch: Punch, now: number): boolean {
  return now - openPunch.rawTime > LONG_SPAN_MS;
}
