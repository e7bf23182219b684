import type { PunchFields } from '@/domain/attendance/correctionSchemas';
import type { RouteParams } from '@/navigation/types';

import { getPunchDate } from '@/domain/attendance/punchLog';
import { formatClockTime } from '@/domain/time/format';

/** A new punch starts without a time: only the administrator may choose it. */
export function getDefaultValues(
  { counterpart, date, editedPunch, employeeId = '' }: RouteParams['PunchForm'],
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
    date: counterpart ? getPunchDate(counterpart) : (date ?? today),
    employeeId: counterpart?.employeeId ?? employeeId,
    preferredOffsetMin: null,
    reason: '',
    type: counterpart?.type === 'in' ? 'out' : 'in',
  };
}
