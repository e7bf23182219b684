import type { ExportColumn, NumberFormat } from '@/domain/reports/export/types';

import { Buffer } from 'buffer';
import Papa from 'papaparse';

import { formatEpochDay } from '@/domain/time/dates';
import { formatDuration, formatMinuteOfDay } from '@/domain/time/format';
import { HOUR_MIN } from '@/domain/time/units';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

/** papaparse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns `7.50` for 450 and `7.3333` for 440. With two decimals, 21 such rows would sum to 153.93. */
function formatDecimalHours(durationMin: number): string {
  const text = (durationMin / HOUR_MIN).toFixed(4);
  return text.endsWith('00') ? text.slice(0, -2) : text;
}

const NUMBER_FORMATTERS: Record<NumberFormat, (value: number) => string> = {
  count: String,
  date: formatEpochDay,
  dateTime: (localTime) => new Date(localTime).toISOString().slice(0, 19),
  duration: formatDuration,
  hours: formatDecimalHours,
  time: formatMinuteOfDay,
};

function formatCell<Row>(column: ExportColumn<Row>, row: Row): string | null {
  if (column.format === 'text') {
    return column.getValue(row);
  }
  const value = column.getValue(row);
  return value === null ? null : NUMBER_FORMATTERS[column.format](value);
}

/** Returns the start of a UTF-8 file: the byte-order mark and the header line. */
export function encodeCsvHeader<Row>(columns: ExportColumn<Row>[]): Uint8Array {
  const line = Papa.unparse([columns.map(({ header }) => header)]);
  return Buffer.from(BYTE_ORDER_MARK + line + LINE_BREAK);
}

/** Returns one terminated line for each of `rows`, which must not be empty. */
export function encodeCsvRows<Row>(
  columns: ExportColumn<Row>[],
  rows: Row[],
): Uint8Array {
  const lines = Papa.unparse(
    rows.map((row) => columns.map((column) => formatCell(column, row))),
    {
      escapeFormulae: FORMULA_PATTERN,
      newline: LINE_BREAK,
      quotes: columns.map(({ format }) => format === 'text'),
    },
  );
  return Buffer.from(lines + LINE_BREAK);
}
