import type { RosterError, RosterRow } from './roster/types';

import { RosterFileError } from './roster/errors';
import { readRoster } from './roster/readRoster';

/** Reads the people in CSV text or pasted cells. Every row that is left out is covered by an error. */
export function parseRoster(text: string): {
  errors: RosterError[];
  rows: RosterRow[];
} {
  try {
    const { entries, errors } = readRoster(text);
    return { errors, rows: entries.map(({ row }) => row) };
  } catch (error) {
    if (error instanceof RosterFileError) {
      return {
        errors: [{ line: error.line, message: error.message }],
        rows: [],
      };
    }
    throw error;
  }
}
