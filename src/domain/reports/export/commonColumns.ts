import type { Employee } from '@/domain/employees/types';
import type { DeviceMode } from '@/domain/settings/types';
import type { ReportFigures } from '../figures';
import type { ExportColumn, NumberFormat } from './types';

import { getEpochDay } from '@/domain/time/dates';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/units';

/** Leaves room for the filter button beside a header. */
const HEADER_PADDING = 2;

const VALUE_WIDTHS: Record<NumberFormat, number> = {
  count: 8,
  date: 12,
  dateTime: 20,
  duration: 11,
  hours: 11,
  time: 7,
};

export const DEVICE_LABELS: Record<DeviceMode, string> = {
  kiosk: 'Kiosk',
  personal: 'Personal device',
};

export function createTextColumn<Row>(
  header: string,
  valueWidth: number,
  getValue: (row: Row) => string | null,
): ExportColumn<Row> {
  const width = Math.max(valueWidth, header.length + HEADER_PADDING);
  return { format: 'text', getValue, header, width };
}

export function createNumberColumn<Row>(
  header: string,
  format: NumberFormat,
  getValue: (row: Row) => number | null,
): ExportColumn<Row> {
  const width = Math.max(VALUE_WIDTHS[format], header.length + HEADER_PADDING);
  return { format, getValue, header, width };
}

/** Returns a `dateTime` value in whole seconds: a spreadsheet would round 59.6 s up to the next minute. */
export function getLocalDateTime(
  instant: number,
  utcOffsetMin: number,
): number {
  return Math.floor(instant / SECOND_MS) * SECOND_MS + utcOffsetMin * MINUTE_MS;
}

export const EMPLOYEE_COLUMNS: ExportColumn<{ employee: Employee }>[] = [
  createTextColumn('Code', 10, ({ employee }) => employee.code),
  createTextColumn('Name', 28, ({ employee }) => employee.name),
];

export const DATE_COLUMN: ExportColumn<{ date: string }> = createNumberColumn(
  'Date',
  'date',
  ({ date }) => getEpochDay(date),
);

export const FIGURE_COLUMNS: ExportColumn<{ figures: ReportFigures }>[] = [
  createNumberColumn('Worked minutes', 'count', (row) => row.figures.workedMin),
  createNumberColumn('Worked time', 'duration', (row) => row.figures.workedMin),
  createNumberColumn('Worked hours', 'hours', (row) => row.figures.workedMin),
  createNumberColumn('Regular hours', 'hours', (row) => row.figures.regularMin),
  createNumberColumn(
    'Overtime hours',
    'hours',
    (row) => row.figures.overtimeMin,
  ),
  createNumberColumn('Leave days', 'count', (row) => row.figures.leaveDays),
  createNumberColumn('Leave hours', 'hours', (row) => row.figures.leaveMin),
  createNumberColumn(
    'Worked + leave hours',
    'hours',
    (row) => row.figures.paidMin,
  ),
];
