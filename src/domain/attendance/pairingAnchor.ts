import type { PunchEvent } from './types';

import { getLocalEpochDay } from '@/domain/time/localTime';

import { CONTINUATION_GAP_MS, MAX_SESSION_MS } from './pairPunches';

/**
 * Returns true when no punch before `startTime` can change how the punches from
 * `endTime` on are paired. `sortedPunches` holds every punch from `startTime`.
 *
 * A work day's first in decides whether a session after midnight continues it,
 * which decides the next day's first in, so the dependency can span many days.
 * It ends at an anchor: a gap that no session can cross, or the first in of a
 * date that is too late to continue a work day.
 */
export function hasPairingAnchor(
  sortedPunches: PunchEvent[],
  startTime: number,
  endTime: number,
): boolean {
  let previousTime = startTime;
  let previousInTime = startTime;
  for (const { rawTime, type, utcOffsetMin } of sortedPunches) {
    if (rawTime >= endTime) {
      break;
    }
    const gapMs = rawTime - previousTime;
    const isFirstInOfDate =
      type === 'in' &&
      getLocalEpochDay(rawTime, utcOffsetMin) >
        getLocalEpochDay(previousInTime, utcOffsetMin);
    if (
      gapMs > MAX_SESSION_MS ||
      (isFirstInOfDate && gapMs >= CONTINUATION_GAP_MS)
    ) {
      return true;
    }
    previousTime = rawTime;
    previousInTime = type === 'in' ? rawTime : previousInTime;
  }
  return endTime - previousTime > MAX_SESSION_MS;
}
