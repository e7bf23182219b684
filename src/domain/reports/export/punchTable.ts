import type { Employee } from '@/domain/employees/types';
import type { AuditedReport, DatedPunch, ExportColumn } from './types';

import {
  DAY_FLAG_LABELS,
  PUNCH_METHOD_LABELS,
  PUNCH_TYPE_LABELS,
} from '@/domain/attendance/labels';
import { comparePunches } from '@/domain/attendance/pairPunches';

import {
  createNumberColumn,
  createTextColumn,
  DATE_COLUMN,
  DEVICE_LABELS,
  EMPLOYEE_COLUMNS,
  getLocalDateTime,
} from './commonColumns';
import { describePunchChange } from './dayNotes';

interface PunchRow extends DatedPunch {
  employee: Employee;
}

export const PUNCH_COLUMNS: ExportColumn<PunchRow>[] = [
  ...EMPLOYEE_COLUMNS,
  DATE_COLUMN,
  createNumberColumn('Punch ID', 'count', ({ punch }) => punch.id),
  createTextColumn('Type', 6, ({ punch }) => PUNCH_TYPE_LABELS[punch.type]),
  createNumberColumn('Time', 'dateTime', ({ punch }) =>
    getLocalDateTime(punch.rawTime, punch.utcOffsetMin),
  ),
  createNumberColumn('UTC offset', 'hours', ({ punch }) => punch.utcOffsetMin),
  createTextColumn(
    'Method',
    10,
    ({ punch }) => PUNCH_METHOD_LABELS[punch.method],
  ),
  createTextColumn(
    'Recorded on',
    16,
    ({ punch }) => DEVICE_LABELS[punch.deviceMode],
  ),
  createTextColumn('Flags', 15, ({ punch }) =>
    punch.clockChange ? DAY_FLAG_LABELS.clock_change : null,
  ),
  createTextColumn('Change', 10, ({ punch }) => describePunchChange(punch)),
  createTextColumn('Reason', 44, ({ punch }) => punch.editedReason),
];

/** Returns the counted, repeated and voided punches of `report`, in time order. */
export function listPunchRows({
  days,
  employee,
  voidedPunches,
}: AuditedReport): PunchRow[] {
  const rows = voidedPunches.map(({ date, punch }) => ({
    date,
    employee,
    punch,
  }));
  for (const { date, workDay } of days) {
    for (const punch of workDay?.punches ?? []) {
      rows.push({ date, employee, punch });
    }
  }
  return rows.sort((left, right) => comparePunches(left.punch, right.punch));
}
