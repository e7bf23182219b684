import { formatNumber } from '@/utils/text';

import { RosterFileError } from './errors';

export const MAX_ROSTER_ROW_COUNT = 5000;
export const MAX_ROSTER_MB = 2;

const MEGABYTE = 1024 * 1024;

export function assertByteLength(byteLength: number): void {
  if (byteLength > MAX_ROSTER_MB * MEGABYTE) {
    throw new RosterFileError(
      `This is larger than the limit of ${MAX_ROSTER_MB} MB. Keep only the code, name and leave columns, and save them as a CSV file.`,
    );
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROSTER_ROW_COUNT) {
    throw new RosterFileError(
      `This list has more than ${formatNumber(MAX_ROSTER_ROW_COUNT)} rows. Split it and import each part.`,
    );
  }
}
