import type { PunchMethod } from '@/domain/attendance/types';
import type { Clock } from '@/platform/clock';
import type { Calendar } from './calendar';
import type { RosterEntry } from './roster';
import type { EmployeeHistory, EmployeeSeed, WorkplaceSeed } from './types';

import { DAY_MS } from '@/domain/time/units';

import { hashText } from '../hashText';
import { buildCalendar } from './calendar';
import { EMPLOYEE_PIN } from './credentials';
import { generateHistory } from './generateHistory';
import { getRosterEntry } from './roster';

const DEFAULT_METHODS: PunchMethod[] = ['face', 'qr', 'pin'];
const BACKUP_AGE_MS = 16 * DAY_MS;

/** Returns 128 bits, in hexadecimal, that depend only on `code`. */
function deriveQrToken(code: string): string {
  return [0, 1, 2, 3]
    .map((index) =>
      (hashText(`${index} ${code}`) >>> 0).toString(16).padStart(8, '0'),
    )
    .join('');
}

function generateEmployee(
  entry: RosterEntry,
  calendar: Calendar,
): EmployeeHistory & EmployeeSeed {
  const { code, isInactive, methods = DEFAULT_METHODS, name } = entry;
  return {
    ...generateHistory({ ...entry, methods }, calendar),
    active: !isInactive,
    code,
    face: methods.includes('face') ? name : undefined,
    name,
    pin: methods.includes('pin') ? EMPLOYEE_PIN : undefined,
    qrToken: methods.includes('qr') ? deriveQrToken(code) : undefined,
  };
}

/** Returns a kiosk with `dayCount` days of history up to the time of `clock`. Each face's identity is the employee's name. */
export function generateWorkplace(
  clock: Clock,
  employeeCount: number,
  dayCount: number,
) {
  const calendar = buildCalendar(clock, dayCount);
  return {
    employees: Array.from({ length: employeeCount }, (_, index) =>
      generateEmployee(getRosterEntry(index), calendar),
    ),
    payRules: {
      breakRule: { breakMin: 60, thresholdMin: 360, type: 'threshold' },
      roundInDir: 'up',
      roundOutDir: 'down',
      roundUnitMin: 15,
    },
    settings: {
      lastBackupAt: calendar.now.time - BACKUP_AGE_MS,
      workplaceName: 'Harbour Dental',
    },
  } satisfies WorkplaceSeed;
}
