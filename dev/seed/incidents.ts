import type { DayFlag } from '@/domain/attendance/types';
import type { EmployeeHistory, PunchSeed } from './types';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';

export type Incident =
  | 'added_out'
  | 'edited_in'
  | 'half_day'
  | 'voided_punch'
  | 'worked_break'
  | DayFlag;

export interface Shift {
  date: string;
  punches: PunchSeed[];
}

function delayPunch(punch: PunchSeed, delayMs: number): PunchSeed {
  return { ...punch, rawTime: punch.rawTime + delayMs };
}

/** Returns the records of the complete `shift` when `incident` happens in it. */
export function applyIncident(
  { date, punches }: Shift,
  incident: Incident,
): Partial<EmployeeHistory> {
  const [firstIn, ...laterPunches] = punches;
  const [lastOut] = punches.slice(-1);
  const earlierPunches = punches.slice(0, -1);
  const correctedAt = lastOut.rawTime + 20 * MINUTE_MS;

  switch (incident) {
    case 'added_out':
      return {
        corrections: [
          {
            action: 'add',
            correctedAt,
            punch: lastOut,
            reason: 'Forgot to clock out',
          },
        ],
        punches: earlierPunches,
      };
    case 'clock_change':
      return {
        punches: [{ ...firstIn, clockChange: 'jump' }, ...laterPunches],
      };
    case 'edited_in':
      return {
        corrections: [
          {
            action: 'edit',
            correctedAt,
            newRawTime: firstIn.rawTime,
            punch: delayPunch(firstIn, 40 * MINUTE_MS),
            reason: 'Saw a patient before clocking in',
          },
        ],
        punches: laterPunches,
      };
    case 'half_day':
      return {
        leave: [{ date, days: 0.5 }],
        punches: [
          firstIn,
          delayPunch({ ...firstIn, type: 'out' }, 4 * HOUR_MS + 10 * MINUTE_MS),
        ],
      };
    case 'long_span':
      return { punches: [...earlierPunches, delayPunch(lastOut, 8 * HOUR_MS)] };
    case 'missing_in':
      return { punches: laterPunches };
    case 'missing_out':
      return { punches: earlierPunches };
    case 'on_leave':
      return { leave: [{ date }], punches };
    case 'repeated_punch':
      return { punches: [...punches, delayPunch(firstIn, 25 * MINUTE_MS)] };
    case 'voided_punch':
      return {
        corrections: [
          {
            action: 'void',
            correctedAt,
            punch: delayPunch(lastOut, -2 * HOUR_MS),
            reason: 'Clocked out by mistake',
          },
        ],
        punches,
      };
    case 'worked_break':
      return {
        breakOverrides: [
          {
            breakMin: 0,
            correctedAt,
            date,
            oldBreakMin: 60,
            reason: 'Covered reception over lunch',
          },
        ],
        punches,
      };
  }
}
