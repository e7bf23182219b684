import type { EmployeeReport } from '../computeEmployeeReport';
import type { ReportFigures } from '../figures';
import type { ExportColumn, ExportContext } from './types';

import { getEmployeeStatus } from '@/domain/employees/labels';
import { getEpochDay } from '@/domain/time/dates';

import {
  createNumberColumn,
  createTextColumn,
  DEVICE_LABELS,
  EMPLOYEE_COLUMNS,
  FIGURE_COLUMNS,
  getLocalDateTime,
} from './commonColumns';

const PERIOD_COLUMNS: ExportColumn<{ figures: ReportFigures }>[] = [
  createNumberColumn(
    'Days worked',
    'count',
    ({ figures }) => figures.workedDayCount,
  ),
  ...FIGURE_COLUMNS,
  createNumberColumn(
    'Days to fix',
    'count',
    ({ figures }) => figures.flaggedDayCount,
  ),
];

export type SummaryRow = Omit<EmployeeReport, 'days'>;

/** Drops the days of `report`, so that a long export does not keep every punch in memory. */
export function getSummaryRow({
  cumulativeLeaveDays,
  employee,
  figures,
  remainingLeaveDays,
}: EmployeeReport): SummaryRow {
  return { cumulativeLeaveDays, employee, figures, remainingLeaveDays };
}

/** One row for each employee. */
export const SUMMARY_COLUMNS: ExportColumn<SummaryRow>[] = [
  ...EMPLOYEE_COLUMNS,
  ...PERIOD_COLUMNS,
  createNumberColumn(
    'Cumulative leave days',
    'count',
    ({ cumulativeLeaveDays }) => cumulativeLeaveDays,
  ),
  createNumberColumn(
    'Remaining leave days',
    'count',
    ({ remainingLeaveDays }) => remainingLeaveDays,
  ),
  createTextColumn('Status', 10, ({ employee }) => getEmployeeStatus(employee)),
];

/** One row for the whole report. */
export const TOTAL_COLUMNS: ExportColumn<
  ExportContext & { figures: ReportFigures }
>[] = [
  createTextColumn(
    'Workplace',
    28,
    ({ workplaceName }) => workplaceName || null,
  ),
  createNumberColumn('From', 'date', ({ range }) =>
    getEpochDay(range.startDate),
  ),
  createNumberColumn('To', 'date', ({ range }) => getEpochDay(range.endDate)),
  ...PERIOD_COLUMNS,
  createNumberColumn(
    'Exported at',
    'dateTime',
    ({ exportedAt, getUtcOffsetMin }) =>
      getLocalDateTime(exportedAt, getUtcOffsetMin(exportedAt)),
  ),
  createTextColumn(
    'Exported from',
    16,
    ({ deviceMode }) => DEVICE_LABELS[deviceMode],
  ),
];
