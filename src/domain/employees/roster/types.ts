export interface RosterRow {
  code: string;
  /** Absent when the row grants no leave. */
  leave?: { days: number; expiresOn: string };
  name: string;
}

export interface RosterEntry {
  /** The line of the text on which the row starts, from 1. */
  line: number;
  row: RosterRow;
}

export interface RosterError {
  /** Null when the error applies to the whole text. */
  line: number | null;
  /** For the user: the value and how to fix it. */
  message: string;
}

/** One CSV record. A quoted line break makes it span several lines. */
export interface CsvRecord {
  cells: string[];
  line: number;
}

/** How to read a date such as 01/02/2027. */
export type DateOrder = 'dayFirst' | 'monthFirst';

export interface Roster {
  entries: RosterEntry[];
  /** One for each row that is missing from `entries`. */
  errors: RosterError[];
  /** True when a date can be read only with a `DateOrder` from the user. */
  hasAmbiguousDates: boolean;
  usedHeadings: string[];
}
