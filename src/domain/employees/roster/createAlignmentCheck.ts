import type { RosterTable } from './findTable';
import type { RosterColumns } from './selectColumns';
import type { CsvRecord } from './types';

import { UserError } from '@/utils/errors';
import { formatCount } from '@/utils/text';

import { quoteCells } from './errors';
import { getCell, listUsedColumns } from './selectColumns';

const DIGIT_PATTERN = /\d/;

/** Returns the number of cells up to the last one that has a value. */
function countFilledCells({ cells }: CsvRecord): number {
  return cells.map(Boolean).lastIndexOf(true) + 1;
}

/**
 * Returns a function that throws for a record whose values may sit under the wrong
 * headings. Empty cells that were added to or dropped from its end are harmless.
 */
export function createAlignmentCheck(
  { header, records }: RosterTable,
  columns: RosterColumns,
) {
  const headingCount = countFilledCells(header);
  const isLastColumnUsed = listUsedColumns(columns).includes(headingCount - 1);
  const hasUniformWidth = records.every(
    ({ cells }) => cells.length === records[0].cells.length,
  );
  const hasNumberedCodes = records.some((record) =>
    DIGIT_PATTERN.test(getCell(record, columns.code)),
  );

  /** An extra separator pushes the last value out of the table, unless that cell can be empty. */
  function canBeShiftedRight(record: CsvRecord): boolean {
    return (
      countFilledCells(record) > headingCount ||
      !(isLastColumnUsed || hasUniformWidth)
    );
  }

  /** A missing cell puts a word in the code column, or a number or an address in a name column. */
  function canBeShiftedLeft(record: CsvRecord): boolean {
    return (
      record.cells.length <= Math.max(columns.code, ...columns.nameParts) ||
      (hasNumberedCodes &&
        !DIGIT_PATTERN.test(getCell(record, columns.code))) ||
      columns.nameParts.some((index) => /[\d@]/.test(getCell(record, index)))
    );
  }

  function createError({ cells }: CsvRecord, advice: string): UserError {
    return new UserError(
      `${quoteCells(cells)} has ${formatCount(cells.length, 'cell')}, but the header has ${header.cells.length} columns. ${advice}`,
    );
  }

  return function assertIsAligned(record: CsvRecord): void {
    if (
      record.cells.length > header.cells.length &&
      canBeShiftedRight(record)
    ) {
      throw createError(
        record,
        'Remove the extra separator, or put quotes (") around the value that contains it.',
      );
    }
    if (record.cells.length < header.cells.length && canBeShiftedLeft(record)) {
      throw createError(
        record,
        'Add the missing cells, or remove the row if it isn’t a person.',
      );
    }
  };
}
