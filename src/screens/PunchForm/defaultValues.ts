import type { PunchFields } from '@/domain/attendance/correctionSchemas';
import type { RouteParams } from '@/navigation/types';

import { getPunchDate } from '@/domain/attendance/punchLog';
import { formatClockTime } from '@/domain/time/format';

/** A new punch starts without a time: only the administrator may choose it. */
export function getDefaultValues(
  {
    date,
    editedPunch,
    employeeId = '',
    unpairedPunch,
  }: RouteParams['PunchForm'],
  today: string,
): PunchFields {
  if (editedPunch) {
    return {
      clockTime: formatClockTime(editedPunch.rawTime, editedPunch.utcOffsetMin),
      date: getPunchDate(editedPunch),
      employeeId: editedPunch.employeeId,
      preferredOffsetMin: editedPunch.utcOffsetMin,
      reason: '',
      type: editedPunch.type,
    };
  }
  return {
    clockTime: '',
    date: unpairedPunch ? getPunchDate(unpairedPunch) : (date ?? today),
    employeeId: unpairedPunch?.employeeId ?? employeeId,
    preferredOffsetMin: null,
    reason: '',
    type: unpairedPunch?.type === 'in' ? 'out' : 'in',
  };
}
