import { UserError } from '@/utils/errors';

const MAX_QUOTED_LENGTH = 60;

export const UTF8_ADVICE =
  'In your spreadsheet, choose Save As and “CSV UTF-8”, or copy the cells and paste them here.';

/** An error that makes the whole roster unreadable, unlike an error in one row. */
export class RosterFileError extends UserError {
  readonly line: number | null;

  constructor(message: string, line: number | null = null) {
    super(message);
    this.line = line;
  }
}

/** Returns `value` in quotation marks, shortened to fit a message. */
export function quoteValue(value: string): string {
  return value.length > MAX_QUOTED_LENGTH
    ? `“${value.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${value}”`;
}

export function quoteCells(cells: string[]): string {
  return quoteValue(cells.filter(Boolean).join(', '));
}
