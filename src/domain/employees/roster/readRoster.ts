import type { RosterColumns } from './selectColumns';
import type {
  CsvRecord,
  DateOrder,
  Roster,
  RosterEntry,
  RosterError,
  RosterRow,
} from './types';

import { UserError } from '@/utils/errors';

import { getCodeKey } from '../codes';
import { createAlignmentCheck } from './createAlignmentCheck';
import { quoteValue } from './errors';
import { findTable } from './findTable';
import { inferDateOrder, listPossibleDates } from './parseRosterDate';
import { prepareText } from './prepareText';
import { readRow } from './readRow';
import { getCell, listUsedColumns, selectColumns } from './selectColumns';

function listDistinctExpiryTexts(
  records: CsvRecord[],
  { leave }: RosterColumns,
): string[] {
  return leave
    ? [...new Set(records.map((record) => getCell(record, leave.expiry)))]
    : [];
}

/** Turns each record into either an entry or an error. The first row with a code keeps it. */
function collectEntries(
  records: CsvRecord[],
  readRecord: (record: CsvRecord) => RosterRow,
) {
  const entriesByCode = new Map<string, RosterEntry>();
  const errors: RosterError[] = [];
  for (const record of records) {
    try {
      const row = readRecord(record);
      const earlierEntry = entriesByCode.get(getCodeKey(row.code));
      if (earlierEntry) {
        throw new UserError(
          `${row.name} has a duplicate code: ${quoteValue(row.code)} is also on line ${earlierEntry.line}, for ${earlierEntry.row.name}. Give each person their own code.`,
        );
      }
      entriesByCode.set(getCodeKey(row.code), { line: record.line, row });
    } catch (error) {
      if (!(error instanceof UserError)) {
        throw error;
      }
      errors.push({ line: record.line, message: error.message });
    }
  }
  return { entries: [...entriesByCode.values()], errors };
}

/**
 * Reads CSV text or pasted cells. `fallbackDateOrder` applies when the dates do
 * not show their order. Throws a `RosterFileError` when no row can be read.
 */
export function readRoster(
  text: string,
  fallbackDateOrder: DateOrder | null = null,
): Roster {
  const table = findTable(prepareText(text));
  const columns = selectColumns(table);
  const assertIsAligned = createAlignmentCheck(table, columns);
  const expiryTexts = listDistinctExpiryTexts(table.records, columns);
  const inferredOrder = inferDateOrder(expiryTexts);

  return {
    ...collectEntries(table.records, (record) => {
      assertIsAligned(record);
      return readRow(record, columns, inferredOrder ?? fallbackDateOrder);
    }),
    hasAmbiguousDates:
      inferredOrder === null &&
      expiryTexts.some(
        (expiryText) => listPossibleDates(expiryText).length > 1,
      ),
    usedHeadings: listUsedColumns(columns).map(
      (index) => table.header.cells[index],
    ),
  };
}
