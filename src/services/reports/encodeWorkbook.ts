import type { CellObject, WorkSheet, WritingOptions } from 'xlsx';
import type { ExportColumn, NumberFormat } from '@/domain/reports/export/types';

import { utils, write } from 'xlsx/dist/xlsx.mini.min';

import { DAY_MIN, DAY_MS, HOUR_MIN } from '@/domain/time/units';
import { memoizeFunction } from '@/utils/memoizeFunction';

/** Excel's serial number of 1970-01-01. */
const EPOCH_SERIAL = 25_569;

/** Outside Node, `buffer` returns the zip's own `Uint8Array`; every other type copies it through a string. */
export const WRITING_OPTIONS: WritingOptions = {
  bookSST: true,
  bookType: 'xlsx',
  compression: false,
  type: 'buffer',
};

/** Values are not rounded: only their number format is, so a column sums exactly. */
const NUMBER_CELL_FACTORIES: Record<
  NumberFormat,
  (value: number) => CellObject
> = {
  count: (count) => ({ t: 'n', v: count }),
  date: (epochDay) => ({ t: 'n', v: EPOCH_SERIAL + epochDay, z: 'yyyy-mm-dd' }),
  dateTime: (localTime) => ({
    t: 'n',
    v: EPOCH_SERIAL + localTime / DAY_MS,
    z: 'yyyy-mm-dd hh:mm:ss',
  }),
  duration: (durationMin) => ({
    t: 'n',
    v: durationMin / DAY_MIN,
    z: '[h]:mm',
  }),
  hours: (durationMin) => ({ t: 'n', v: durationMin / HOUR_MIN, z: '0.00' }),
  time: (minuteOfDay) => ({ t: 'n', v: minuteOfDay / DAY_MIN, z: 'hh:mm' }),
};

interface Sheet {
  /** The header row and then the data rows. An empty cell is undefined. */
  cellRows: (CellObject | undefined)[][];
  columnWidths: number[];
  name: string;
}

function createTextCell(text: string): CellObject {
  return { t: 's', v: text, z: '@' };
}

/** Equal values share one cell object, since most of a column's values repeat. */
function createCellFactory<Row>(column: ExportColumn<Row>) {
  const getCell = memoizeFunction((value: number | string) =>
    column.format === 'text'
      ? createTextCell(String(value))
      : NUMBER_CELL_FACTORIES[column.format](Number(value)),
  );
  return (row: Row) => {
    const value = column.getValue(row);
    return value === null ? undefined : getCell(value);
  };
}

/** Returns a sheet that has only its header row until `appendRows` is called. */
export function createSheet<Row>(
  name: string,
  columns: ExportColumn<Row>[],
): Sheet & { appendRows: (rows: Row[]) => void } {
  const cellFactories = columns.map(createCellFactory);
  const cellRows: Sheet['cellRows'] = [
    columns.map(({ header }) => createTextCell(header)),
  ];
  return {
    appendRows(rows) {
      for (const row of rows) {
        cellRows.push(cellFactories.map((getCell) => getCell(row)));
      }
    },
    cellRows,
    columnWidths: columns.map(({ width }) => width),
    name,
  };
}

/** A dense worksheet is an array of rows. Hermes cannot hold a large sheet's cells as properties of one object. */
function createDenseWorksheet({ cellRows, columnWidths }: Sheet): WorkSheet {
  const ref = utils.encode_range(
    { c: 0, r: 0 },
    { c: columnWidths.length - 1, r: cellRows.length - 1 },
  );
  return Object.assign([...cellRows], {
    '!autofilter': { ref },
    '!cols': columnWidths.map((width) => ({ wch: width })),
    '!ref': ref,
  });
}

/** Returns the bytes of an .xlsx file. It blocks until all of `sheets` are encoded. */
export function encodeWorkbook(sheets: Sheet[]): Uint8Array {
  const workbook = utils.book_new();
  for (const sheet of sheets) {
    utils.book_append_sheet(workbook, createDenseWorksheet(sheet), sheet.name);
  }
  return write(workbook, WRITING_OPTIONS);
}
