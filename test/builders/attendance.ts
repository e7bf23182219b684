import type { PayRules } from '@/domain/attendance/payRules';
import type { PunchType } from '@/domain/attendance/types';

import { DateTime } from 'luxon';

import { DEFAULT_PAY_RULES } from '@/domain/attendance/payRules';

export function buildPayRules(fields: Partial<PayRules> = {}): PayRules {
  return { ...DEFAULT_PAY_RULES, ...fields };
}

/** Parses `in 2027-01-11 09:00` and `out 2027-01-11 17:00:30-05:00`. The default offset is 0. */
export function parsePunches(...descriptions: string[]) {
  return descriptions.map((description) => {
    const [type, date, time] = description.split(' ');
    const dateTime = DateTime.fromISO(`${date}T${time}`, {
      setZone: true,
      zone: 'utc',
    });
    return {
      rawTime: dateTime.toMillis(),
      type: type as PunchType,
      utcOffsetMin: dateTime.offset,
    };
  });
}
