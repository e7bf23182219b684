import type { PunchEntry } from '@/domain/attendance/punchLog';
import type { DayFlag, Punch } from '@/domain/attendance/types';
import type { WorkDayDetail } from '@/services/attendance/loadWorkDayDetail';

import { formatPunchTime } from '@/domain/attendance/formatPunchTime';

interface FlagExplanation {
  fix: 'addPunch' | 'editPunch' | 'openLeave';
  fixLabel: string;
  message: string;
}

/** Of two unpaired ins the second was probably an out, and of two unpaired outs the first was an in. */
function hasSuspectType(
  flag: DayFlag,
  punch: Punch,
  entries: PunchEntry[],
): boolean {
  const flaggedEntries = entries.filter(({ flags }) => flags.includes(flag));
  if (flaggedEntries.length !== 2) {
    return false;
  }
  const [first, second] = flaggedEntries;
  return (
    (flag === 'missing_out' && punch === second.punch) ||
    (flag === 'missing_in' && punch === first.punch)
  );
}

/** Says what `flag` on `punch` means for pay, and how to fix it. */
export function explainFlag(
  flag: DayFlag,
  punch: Punch,
  { date, entries, leaveDays }: WorkDayDetail,
): FlagExplanation {
  const time = formatPunchTime(punch, date);
  if (hasSuspectType(flag, punch, entries)) {
    return {
      fix: 'editPunch',
      fixLabel: 'Change this punch',
      message: `This day has two clock-${punch.type}s in a row. If they pressed the wrong button at ${time}, changing that punch fixes both.`,
    };
  }
  switch (flag) {
    case 'clock_change':
      return {
        fix: 'editPunch',
        fixLabel: 'Correct the time',
        message: `The device’s clock was changed before the punch at ${time}, so that time may be wrong.`,
      };
    case 'long_span':
      return punch.type === 'in'
        ? {
            fix: 'addPunch',
            fixLabel: 'Add clock-out',
            message: `Still clocked in from ${time}. If they have gone home, add the time they left.`,
          }
        : {
            fix: 'editPunch',
            fixLabel: 'Correct the clock-out',
            message: `This day is paid up to ${time}. If they forgot to clock out and did it later, enter the time they left.`,
          };
    case 'missing_in':
      return {
        fix: 'addPunch',
        fixLabel: 'Add clock-in',
        message: `Clocked out at ${time} without clocking in. The time before it is unpaid until you add the clock-in.`,
      };
    case 'missing_out':
      return {
        fix: 'addPunch',
        fixLabel: 'Add clock-out',
        message: `Clocked in at ${time} and didn’t clock out. The time after it is unpaid until you add the clock-out.`,
      };
    case 'on_leave':
      return {
        fix: 'openLeave',
        fixLabel: 'Change the leave',
        message:
          leaveDays < 1
            ? 'A half day of leave and the time worked add up to more than a full day. Both are counted.'
            : 'A full day of leave is booked for this date. Both the leave and the time worked are counted.',
      };
    case 'repeated_punch':
      return {
        fix: 'editPunch',
        fixLabel: 'Change or void it',
        message: `Clocked ${punch.type} twice in a row. The ${punch.type === 'in' ? 'first' : 'last'} one counts, and the one at ${time} is ignored.`,
      };
  }
}
