import type { z } from 'zod';
import type { RosterColumns } from './selectColumns';
import type { CsvRecord, DateOrder, RosterRow } from './types';

import { grantDaysSchema } from '@/domain/leave/schemas';
import { UserError } from '@/utils/errors';

import { employeeSchema } from '../schemas';
import { quoteCells, quoteValue, UTF8_ADVICE } from './errors';
import { parseRosterDate } from './parseRosterDate';
import { getCell } from './selectColumns';

/** `="0047"` and `'0047` are how people keep a spreadsheet from dropping leading zeros. */
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;
const TEXT_PREFIX_PATTERN = /^'/;

/** Some exports write the whole number 47 as `47.0`. */
const ZERO_FRACTION_PATTERN = /^(\d+)[.,]00?$/;

const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|[A-Z/0]+!|#+)$/;
const SCIENTIFIC_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const NO_LEAVE_PATTERN = /^(0+([.,]0+)?|[-–—]|n\/?a|none|null)?$/i;

function parseValue<Value>(
  schema: z.ZodType<Value>,
  label: string,
  text: string,
): Value {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new UserError(
      `The ${label} ${quoteValue(text)} can’t be used. ${result.error.issues[0].message}`,
    );
  }
  return result.data;
}

function readText(record: CsvRecord, columnIndex: number): string {
  const cell = getCell(record, columnIndex);
  if (FORMULA_ERROR_PATTERN.test(cell)) {
    throw new UserError(
      `${quoteValue(cell)} is a spreadsheet error. Type the value into that cell.`,
    );
  }
  return cell.replace(TEXT_FORMULA_PATTERN, '$1');
}

function readCode(record: CsvRecord, columnIndex: number): string {
  const text = readText(record, columnIndex)
    .replace(TEXT_PREFIX_PATTERN, '')
    .replace(ZERO_FRACTION_PATTERN, '$1');
  if (text === '') {
    throw new UserError(
      `${quoteCells(record.cells)} has no code. Give this person a code.`,
    );
  }
  if (SCIENTIFIC_NUMBER_PATTERN.test(text)) {
    throw new UserError(
      `Your spreadsheet shortened the code to ${quoteValue(text)}. Format that column as Text and type the code again.`,
    );
  }
  return parseValue(employeeSchema.shape.code, 'code', text);
}

function readName(record: CsvRecord, columnIndexes: number[]): string {
  const text = columnIndexes
    .map((index) => readText(record, index))
    .join(' ')
    .trim();
  if (text === '') {
    throw new UserError(
      `${quoteCells(record.cells)} has no name. Add the name, or remove the row if it isn’t a person.`,
    );
  }
  // Excel's plain "CSV" format writes a question mark for each letter outside its code page.
  if (text.includes('?')) {
    throw new UserError(
      `The name ${quoteValue(text)} has “?” in place of some letters. ${UTF8_ADVICE}`,
    );
  }
  if (!/\p{L}/u.test(text)) {
    throw new UserError(
      `The name ${quoteValue(text)} has no letters. Correct it, or remove the row if it isn’t a person.`,
    );
  }
  // Two stray quotes are valid CSV for one cell that holds the rows between them.
  if (text.includes('\n') && /[,;\t|]/.test(text) && /\d/.test(text)) {
    throw new UserError(
      `The name ${quoteValue(text)} runs into the next row. Remove the stray quotes (").`,
    );
  }
  return parseValue(employeeSchema.shape.name, 'name', text);
}

function readLeave(
  record: CsvRecord,
  columns: NonNullable<RosterColumns['leave']>,
  dateOrder: DateOrder | null,
): RosterRow['leave'] {
  const daysText = readText(record, columns.days).replace(/ ?days?$/i, '');
  if (NO_LEAVE_PATTERN.test(daysText)) {
    return undefined;
  }
  const days = parseValue(grantDaysSchema, 'leave days', daysText);
  const expiryText = readText(record, columns.expiry);
  if (expiryText === '') {
    throw new UserError(
      `${quoteCells(record.cells)} has leave days but no expiry date. Add the last day they can be taken.`,
    );
  }
  return { days, expiresOn: parseRosterDate(expiryText, dateOrder) };
}

/** Throws a `UserError` for the first invalid value of `record`. */
export function readRow(
  record: CsvRecord,
  columns: RosterColumns,
  dateOrder: DateOrder | null,
): RosterRow {
  const code = readCode(record, columns.code);
  const name = readName(record, columns.nameParts);
  const leave = columns.leave && readLeave(record, columns.leave, dateOrder);
  return leave ? { code, leave, name } : { code, name };
}
