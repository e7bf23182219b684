import type { Employee } from './types';

import { groupItems } from '@/utils/collections';

const FIRST_CODE = '0001';

/** Up to 15 digits convert to a number exactly. */
const NUMBERED_CODE_PATTERN = /^(.*?)(\d{1,15})$/;

/** Returns a key that is equal for codes that SQLite's NOCASE collation treats as equal. */
export function getCodeKey(code: string): string {
  return code.replaceAll(/[A-Z]+/g, (letters) => letters.toLowerCase());
}

/** Returns the code that follows the highest one in the most common series of `usedCodes`. */
export function suggestNextCode(usedCodes: string[]): string {
  const numberedCodes = usedCodes.flatMap((code) => {
    const match = NUMBERED_CODE_PATTERN.exec(code);
    return match ? [{ digits: match[2], prefix: match[1] }] : [];
  });
  if (numberedCodes.length === 0) {
    return FIRST_CODE;
  }
  const codesByPrefix = groupItems(numberedCodes, ({ prefix }) =>
    getCodeKey(prefix),
  );
  const [largestSeries] = [...codesByPrefix.values()].sort(
    (left, right) => right.length - left.length,
  );
  const [{ digits, prefix }] = largestSeries.sort(
    (left, right) => Number(right.digits) - Number(left.digits),
  );
  return prefix + String(Number(digits) + 1).padStart(digits.length, '0');
}

/** Tells the user why nobody else can have the code of `holder`. */
export function describeCodeConflict(holder: Employee): string {
  return holder.deletedAt === null
    ? `${holder.name} already has code ${holder.code}. Use another code.`
    : `Code ${holder.code} stays reserved for ${holder.name}, who was deleted but is still in your reports. Use another code.`;
}
