import type { PunchEvent } from '@/domain/attendance/types';

import { formatPunchTime } from '@/domain/attendance/formatPunchTime';
import { PUNCH_TYPE_LABELS } from '@/domain/attendance/labels';

/** Returns `In at 09:02 on Mon 11 Jan`. */
export function describePunch(punch: PunchEvent): string {
  return `${PUNCH_TYPE_LABELS[punch.type]} at ${formatPunchTime(punch)}`;
}
