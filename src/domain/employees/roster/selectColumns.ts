import type { RosterTable } from './findTable';
import type { RosterField } from './headings';
import type { CsvRecord } from './types';

import { quoteCells, quoteValue, RosterFileError } from './errors';
import { matchHeading } from './headings';

/** The indexes of the columns that are read. */
export interface RosterColumns {
  code: number;
  leave: { days: number; expiry: number } | null;
  /** One full name, or a first and a last name. */
  nameParts: number[];
}

/** Returns an empty string past the end of a short record. */
export function getCell({ cells }: CsvRecord, columnIndex: number): string {
  return cells.at(columnIndex) ?? '';
}

export function listUsedColumns({
  code,
  leave,
  nameParts,
}: RosterColumns): number[] {
  return [code, ...nameParts, ...(leave ? [leave.days, leave.expiry] : [])];
}

function hasValues({ records }: RosterTable, columnIndex: number): boolean {
  return records.some((record) => getCell(record, columnIndex) !== '');
}

/** Returns the index of the highest-priority column for `field`, preferring one that has values. */
function findColumn(table: RosterTable, field: RosterField): number | null {
  const { header, records } = table;
  const matches = header.cells.flatMap((heading, index) => {
    const match = heading ? matchHeading(heading) : undefined;
    return match?.field === field ? [{ heading, index, rank: match.rank }] : [];
  });
  const filledMatches = matches.filter(({ index }) => hasValues(table, index));
  if (filledMatches.length === 0) {
    return matches.at(0)?.index ?? null;
  }
  const [best, ...others] = filledMatches.sort(
    (left, right) => left.rank - right.rank || left.index - right.index,
  );
  const conflict = others.find(
    ({ index, rank }) =>
      rank === best.rank &&
      records.some(
        (record) => getCell(record, index) !== getCell(record, best.index),
      ),
  );
  if (conflict) {
    throw new RosterFileError(
      `The header on line ${header.line} has two columns for the same thing, with different values: ${quoteValue(best.heading)} and ${quoteValue(conflict.heading)}. Remove or rename one of them.`,
      header.line,
    );
  }
  return best.index;
}

/** Returns `columnIndexes`, or only the one whose cells already contain the other's. */
function dropRepeatedPart(
  { records }: RosterTable,
  columnIndexes: number[],
): number[] {
  const fullNameIndex = columnIndexes.find((outerIndex) =>
    records.every((record) =>
      columnIndexes.every((index) =>
        getCell(record, outerIndex).includes(getCell(record, index)),
      ),
    ),
  );
  return fullNameIndex === undefined ? columnIndexes : [fullNameIndex];
}

/** Returns the highest-priority source of a whole name, preferring one that has values. */
function findNameColumns(table: RosterTable): number[] | undefined {
  const name = findColumn(table, 'name');
  const firstName = findColumn(table, 'firstName');
  const lastName = findColumn(table, 'lastName');
  const hasOnePart = (firstName === null) !== (lastName === null);
  const sources = [
    [findColumn(table, 'fullName')],
    name !== null && hasOnePart
      ? dropRepeatedPart(table, [firstName ?? name, lastName ?? name])
      : [name],
    [firstName, lastName],
    [findColumn(table, 'otherName')],
  ].filter((indexes) => indexes.every((index) => index !== null));
  return (
    sources.find((indexes) =>
      indexes.some((index) => hasValues(table, index)),
    ) ?? sources.at(0)
  );
}

function createMissingColumnError(
  { header }: RosterTable,
  columnName: string,
  advice: string,
): RosterFileError {
  return new RosterFileError(
    `The header on line ${header.line} has no ${columnName} column: ${quoteCells(header.cells)}. ${advice}`,
    header.line,
  );
}

/** Only the most certain headings name leave. A plain “Expiry” can be that of a permit. */
function hasLeaveExpiries(table: RosterTable, columnIndex: number): boolean {
  return (
    matchHeading(table.header.cells[columnIndex])?.rank === 0 &&
    hasValues(table, columnIndex)
  );
}

function findLeaveColumns(table: RosterTable): RosterColumns['leave'] {
  const days = findColumn(table, 'leaveDays');
  const expiry = findColumn(table, 'expiry');
  if (days === null && expiry !== null && hasLeaveExpiries(table, expiry)) {
    throw createMissingColumnError(
      table,
      'leave days',
      `Head that column “Leave days”, or remove ${quoteValue(table.header.cells[expiry])}.`,
    );
  }
  if (days === null || !hasValues(table, days)) {
    return null;
  }
  if (expiry === null) {
    throw createMissingColumnError(
      table,
      'expiry',
      `Leave needs an expiry date: add a “Leave expiry” column, or remove ${quoteValue(table.header.cells[days])}.`,
    );
  }
  return { days, expiry };
}

export function selectColumns(table: RosterTable): RosterColumns {
  const code = findColumn(table, 'code');
  if (code === null) {
    throw createMissingColumnError(
      table,
      'code',
      'Add one headed “Code”, with a different code for each person.',
    );
  }
  const nameParts = findNameColumns(table);
  if (nameParts === undefined) {
    throw createMissingColumnError(
      table,
      'full name',
      'Add one headed “Name”, or two headed “First name” and “Last name”.',
    );
  }
  return { code, leave: findLeaveColumns(table), nameParts };
}
