import type { SqlExecutor } from '@/data/database';
import type { ClockChange, Punch } from '@/domain/attendance/types';
import type { ClockMonitor } from '@/services/clock/clockMonitor';

import { findLastStoredPunchOutside } from '@/data/devicePunchRepository';
import {
  JUMP_TOLERANCE_MS,
  TRUST_DELAY_MS,
} from '@/services/clock/clockMonitor';

/**
 * Resolves the clock change that affects `rawTime`, or null. Punches are
 * compared in the order they were stored, so one with a wrong future date stops
 * counting once the corrected clock has been stable for `TRUST_DELAY_MS`.
 */
export async function detectClockChange(
  executor: SqlExecutor,
  clockMonitor: ClockMonitor,
  previousPunch: Punch | null,
  rawTime: number,
): Promise<ClockChange | null> {
  const hasJumped = clockMonitor.detectJump();
  const earlierPunch = await findLastStoredPunchOutside(executor, {
    endTime: rawTime + JUMP_TOLERANCE_MS,
    startTime: rawTime - TRUST_DELAY_MS,
  });
  const isInFuture = (punch: Punch | null) =>
    punch !== null && punch.rawTime > rawTime;
  if (isInFuture(previousPunch) || isInFuture(earlierPunch)) {
    return 'backwards';
  }
  return hasJumped ? 'jump' : null;
}
