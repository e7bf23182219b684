import type { Employee } from '@/domain/employees/types';
import type { DeviceMode } from '@/domain/settings/types';
import type { EmployeeReport, ReportDay } from '../computeEmployeeReport';
import type { ReportFigures } from '../figures';
import type { AuditedReport, ExportColumn, NumberFormat } from './types';

import { getLocalMinute } from '@/domain/time/localTime';
import { DAY_MIN } from '@/domain/time/units';

import { describeOutDay } from '../labels';
import {
  createNumberColumn,
  createTextColumn,
  DATE_COLUMN,
  EMPLOYEE_COLUMNS,
  FIGURE_COLUMNS,
} from './commonColumns';
import {
  describeDayDevice,
  describeDayEdits,
  describeDayFlags,
  describeDayStatus,
} from './dayNotes';

interface DayRow extends ReportDay {
  device: string;
  edits: string | null;
  employee: Employee;
  /** Set only on the employee's last row. */
  totals: EmployeeReport | null;
}

function createTimeColumn(
  header: string,
  instantKey: 'firstIn' | 'lastOut' | 'roundedIn' | 'roundedOut',
  offsetKey: 'inOffsetMin' | 'outOffsetMin',
): ExportColumn<DayRow> {
  return createNumberColumn(header, 'time', ({ workDay }) =>
    workDay === null || workDay[instantKey] === null
      ? null
      : getLocalMinute(workDay[instantKey], workDay[offsetKey]) % DAY_MIN,
  );
}

function createTotalColumn(
  header: string,
  format: NumberFormat,
  figureKey: keyof ReportFigures,
): ExportColumn<DayRow> {
  return createNumberColumn(
    header,
    format,
    ({ totals }) => totals?.figures[figureKey] ?? null,
  );
}

/**
 * The CSV and the first sheet. Totals have their own columns and no row of
 * their own, so the sum of any whole column counts each minute once.
 */
export const DAY_COLUMNS: ExportColumn<DayRow>[] = [
  ...EMPLOYEE_COLUMNS,
  DATE_COLUMN,
  createTimeColumn('Clock in', 'firstIn', 'inOffsetMin'),
  createTimeColumn('Clock out', 'lastOut', 'outOffsetMin'),
  createTimeColumn('Rounded in', 'roundedIn', 'inOffsetMin'),
  createTimeColumn('Rounded out', 'roundedOut', 'outOffsetMin'),
  createTextColumn(
    'Out day',
    12,
    ({ workDay }) => workDay && describeOutDay(workDay),
  ),
  createNumberColumn(
    'Break minutes',
    'count',
    ({ workDay }) => workDay?.breakMin ?? 0,
  ),
  ...FIGURE_COLUMNS,
  createTextColumn<DayRow>('Status', 12, describeDayStatus),
  createTextColumn<DayRow>('Flags', 24, describeDayFlags),
  createTextColumn('Edits', 44, ({ edits }) => edits),
  createTextColumn('Recorded on', 16, ({ device }) => device),
  createTotalColumn('Total days worked', 'count', 'workedDayCount'),
  createTotalColumn('Total worked hours', 'hours', 'workedMin'),
  createTotalColumn('Total regular hours', 'hours', 'regularMin'),
  createTotalColumn('Total overtime hours', 'hours', 'overtimeMin'),
  createTotalColumn('Total leave days', 'count', 'leaveDays'),
  createTotalColumn('Total leave hours', 'hours', 'leaveMin'),
  createTotalColumn('Total worked + leave hours', 'hours', 'paidMin'),
  createNumberColumn(
    'Cumulative leave days',
    'count',
    ({ totals }) => totals?.cumulativeLeaveDays ?? null,
  ),
  createNumberColumn(
    'Remaining leave days',
    'count',
    ({ totals }) => totals?.remainingLeaveDays ?? null,
  ),
];

export function listDayRows(
  report: AuditedReport,
  exportMode: DeviceMode,
): DayRow[] {
  return report.days.map((day, index) => ({
    date: day.date,
    device: describeDayDevice(day, exportMode),
    edits: describeDayEdits(day, report),
    employee: report.employee,
    figures: day.figures,
    totals: index === report.days.length - 1 ? report : null,
    workDay: day.workDay,
  }));
}
