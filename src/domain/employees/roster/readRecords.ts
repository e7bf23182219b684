import type { CsvRecord } from './types';

import Papa from 'papaparse';

import { sumValues } from '@/utils/collections';

export const DELIMITERS = [',', ';', '\t', '|'] as const;
type Delimiter = (typeof DELIMITERS)[number];

interface CsvTable {
  /** The line of an unclosed or stray quote. Reading stops there, because later cells cannot be told apart. */
  quoteErrorLine: number | null;
  /** The records that have a value, with their cells trimmed. */
  records: CsvRecord[];
}

/** Papa Parse honours a quote only as the first character of a cell, but people type `47, "Ochoa, Lalo"`. */
function trimQuotedCells(text: string, delimiter: Delimiter): string {
  const quotedCellPattern = new RegExp(
    `(^|[${delimiter}])[ \u00A0]*("[^"]*(?:""[^"]*)*")[ \u00A0]*(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.replaceAll(quotedCellPattern, '$1$2');
}

/** A spreadsheet copies the cell `"Lalo" Ochoa` as it is, which CSV would read as a broken quoted cell. */
function escapeLeadingQuotes(text: string, delimiter: Delimiter): string {
  const plainText = `[^"\n${delimiter}]+`;
  const cellPattern = new RegExp(
    `(^|[${delimiter}])"(${plainText})"(${plainText})(?=[${delimiter}]|$)`,
    'gm',
  );
  return text.replaceAll(cellPattern, '$1"""$2""$3"');
}

function countLineBreaks(cell: string): number {
  return cell.match(/\n/g)?.length ?? 0;
}

/** Reads up to `maxRecordCount` records from `text`, whose lines end in `\n`. */
export function readRecords(
  text: string,
  delimiter: Delimiter,
  maxRecordCount: number,
): CsvTable {
  const table: CsvTable = { quoteErrorLine: null, records: [] };
  let line = 1;
  const trimmedText = trimQuotedCells(text, delimiter);
  Papa.parse<string[]>(escapeLeadingQuotes(trimmedText, delimiter), {
    delimiter,
    newline: '\n',
    step({ data: rawCells, errors }, parser) {
      const cells = rawCells.map((cell) => cell.trim());
      if (errors.length > 0) {
        table.quoteErrorLine = line;
      } else if (cells.some(Boolean)) {
        table.records.push({ cells, line });
      }
      if (errors.length > 0 || table.records.length === maxRecordCount) {
        parser.abort();
      }
      line += 1 + sumValues(rawCells, countLineBreaks);
    },
  });
  return table;
}
