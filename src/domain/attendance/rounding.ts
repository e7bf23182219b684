import type { RoundingDirection } from './payRules';
import type { PunchEvent } from './types';

import { getLocalMinute } from '@/domain/time/localTime';
import { MINUTE_MS } from '@/domain/time/units';

const ROUNDING_FUNCTIONS = {
  down: Math.floor,
  nearest: Math.round,
  up: Math.ceil,
};

/** Drops the seconds of `punch`, rounds on its local clock and returns the instant. A tie rounds up. */
export function roundPunchTime(
  punch: PunchEvent,
  unitMin: number,
  direction: RoundingDirection,
): number {
  const localMinute = getLocalMinute(punch.rawTime, punch.utcOffsetMin);
  const roundedMinute =
    ROUNDING_FUNCTIONS[direction](localMinute / unitMin) * unitMin;
  return (roundedMinute - punch.utcOffsetMin) * MINUTE_MS;
}
