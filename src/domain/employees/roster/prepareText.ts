import { Buffer } from 'buffer';

import { quoteValue, RosterFileError, UTF8_ADVICE } from './errors';
import { assertByteLength } from './limits';

/** The first bytes, decoded as UTF-8, of a ZIP archive (.xlsx, .ods, .numbers) and of an .xls file. */
const WORKBOOK_SIGNATURES = ['PK\u0003\u0004', '\uFFFD\uFFFD\u0011'];

/** A UTF-8 decoder puts this in place of invalid bytes. */
const REPLACEMENT_CHARACTER = '\uFFFD';

function assertIsUtf8Text(text: string): void {
  if (WORKBOOK_SIGNATURES.some((signature) => text.startsWith(signature))) {
    throw new RosterFileError(
      `This is a workbook, not a CSV file. ${UTF8_ADVICE}`,
    );
  }
  if (text.includes('\0')) {
    throw new RosterFileError(
      `This file isn’t UTF-8 text. It may be “Unicode text” (UTF-16) or another kind of file. ${UTF8_ADVICE}`,
    );
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    const lines = text.split('\n');
    const index = lines.findIndex((lineText) =>
      lineText.includes(REPLACEMENT_CHARACTER),
    );
    throw new RosterFileError(
      `Line ${index + 1} isn’t UTF-8 text, so some letters can’t be read: ${quoteValue(lines[index])}. ${UTF8_ADVICE}`,
      index + 1,
    );
  }
}

/** Returns `text` with `\n` line endings and no byte-order mark. Throws when it is too large or was not UTF-8. */
export function prepareText(text: string): string {
  // The character count is a lower bound that needs no scan.
  assertByteLength(text.length);
  assertByteLength(Buffer.byteLength(text));
  const preparedText = text.replaceAll('\uFEFF', '').replaceAll(/\r\n?/g, '\n');
  assertIsUtf8Text(preparedText);
  return preparedText;
}
