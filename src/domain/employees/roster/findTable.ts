import type { CsvRecord } from './types';

import { quoteValue, RosterFileError } from './errors';
import { matchHeading } from './headings';
import { assertRowCount, MAX_ROSTER_ROW_COUNT } from './limits';
import { DELIMITERS, readRecords } from './readRecords';

/** A title and notes can precede the header, within this many records and characters. */
const HEADER_SEARCH_RECORD_COUNT = 50;
const HEADER_SEARCH_LENGTH = 50_000;

export interface RosterTable {
  header: CsvRecord;
  /** The records below `header`. */
  records: CsvRecord[];
}

function countKnownFields({ cells }: CsvRecord): number {
  return new Set(
    cells.filter(Boolean).flatMap((cell) => matchHeading(cell)?.field ?? []),
  ).size;
}

/** One known word beside a number is more likely a person, such as `47,Amara,Staff`, than a header. */
function getMinFieldCount({ cells }: CsvRecord): number {
  return cells.some((cell) => /\d/.test(cell)) ? 2 : 1;
}

/**
 * Returns the first record that names the most fields under any delimiter. The
 * header thus decides the delimiter, and Excel's `sep=` line is one more title.
 */
function findHeader(text: string) {
  const searchedText = text.slice(0, HEADER_SEARCH_LENGTH);
  const tables = DELIMITERS.map((delimiter) => ({
    ...readRecords(searchedText, delimiter, HEADER_SEARCH_RECORD_COUNT),
    delimiter,
  }));
  const candidates = tables
    .flatMap(({ delimiter, records }) =>
      records.map((header) => ({
        delimiter,
        fieldCount: countKnownFields(header),
        header,
      })),
    )
    .filter(({ fieldCount, header }) => fieldCount >= getMinFieldCount(header))
    .sort(
      (left, right) =>
        right.fieldCount - left.fieldCount ||
        left.header.line - right.header.line,
    );
  if (candidates.length > 0) {
    return candidates[0];
  }
  // A wrong delimiter also causes a quote error, so one error alone proves nothing.
  const hasUnpairedQuote = (text.match(/"/g) ?? []).length % 2 === 1;
  const errorLines = tables.flatMap(
    ({ quoteErrorLine }) => quoteErrorLine ?? [],
  );
  const hasQuoteError =
    errorLines.length === tables.length ||
    (errorLines.length > 0 && hasUnpairedQuote);
  throw hasQuoteError
    ? createQuoteError(text, Math.max(...errorLines))
    : createMissingHeaderError(text);
}

function createMissingHeaderError(text: string): RosterFileError {
  const lines = text.split('\n');
  const index = lines.findIndex(
    (lineText) => /[^\s,;|"]/.test(lineText) && !lineText.startsWith('sep='),
  );
  return index === -1
    ? new RosterFileError(
        'This list is empty. It needs the headings “Code” and “Name”, then a row for each person.',
      )
    : new RosterFileError(
        `There’s no header row: line ${index + 1} is ${quoteValue(lines[index])}. Add a row above the people with the headings “Code” and “Name”, each in its own column.`,
        index + 1,
      );
}

function createQuoteError(text: string, line: number): RosterFileError {
  const lineText = text.split('\n', line)[line - 1];
  return new RosterFileError(
    `Line ${line} has a quote (") that isn’t closed at the end of its cell: ${quoteValue(lineText)}. Close the quote or remove it.`,
    line,
  );
}

/** Paged reports and joined lists repeat their header. */
function isRepeatedHeader(record: CsvRecord, header: CsvRecord): boolean {
  return record.cells.every((cell, index) => cell === header.cells[index]);
}

/** Splits `text`, whose lines end in `\n`, into its header and the records below. */
export function findTable(text: string): RosterTable {
  const { delimiter, header } = findHeader(text);
  const table = readRecords(
    text,
    delimiter,
    HEADER_SEARCH_RECORD_COUNT + MAX_ROSTER_ROW_COUNT + 1,
  );
  if (table.quoteErrorLine !== null) {
    throw createQuoteError(text, table.quoteErrorLine);
  }
  const bodyRecords = table.records.filter(({ line }) => line > header.line);
  assertRowCount(bodyRecords.length);
  const records = bodyRecords.filter(
    (record) => !isRepeatedHeader(record, header),
  );
  if (records.length === 0) {
    throw new RosterFileError(
      `There’s nobody below the header on line ${header.line}. Add a row for each person.`,
      header.line,
    );
  }
  return { header, records };
}
