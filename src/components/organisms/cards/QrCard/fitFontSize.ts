import { sumValues } from '@/utils/collections';

/** Chinese, Japanese and Korean characters and emoji are about one em wide. */
const WIDE_CHARACTER_PATTERN = /[\u1100-\u11FF\u2E80-\u{10FFFF}MW]/u;
const WIDE_CHARACTER_EM = 1.05;
const CAPITAL_EM = 0.78;
const LOWER_CASE_EM = 0.62;
const SPACE_EM = 0.3;

export const LINE_HEIGHT_EM = 1.25;
const MIN_FONT_SIZE = 16;

/** A word that is too long for a line shrinks the text down to this size before it is broken. */
const MAX_WORD_BREAK_FONT_SIZE = 36;

function estimateCharacterWidthEm(character: string): number {
  if (WIDE_CHARACTER_PATTERN.test(character)) {
    return WIDE_CHARACTER_EM;
  }
  return character === character.toUpperCase() ? CAPITAL_EM : LOWER_CASE_EM;
}

function estimateLineCount(
  wordWidthsEm: number[],
  lineWidthEm: number,
): number {
  let lineCount = 0;
  let freeWidthEm = 0;
  for (const wordWidthEm of wordWidthsEm) {
    if (wordWidthEm > freeWidthEm) {
      const addedLineCount = Math.ceil(wordWidthEm / lineWidthEm);
      lineCount += addedLineCount;
      freeWidthEm = addedLineCount * lineWidthEm;
    }
    freeWidthEm -= wordWidthEm + SPACE_EM;
  }
  return lineCount;
}

/**
 * Returns the largest font size at which `text` fits `box`. It estimates widths
 * from above rather than measuring, so that a card is final after one layout pass.
 */
export function fitFontSize(
  text: string,
  box: { height: number; maxFontSize: number; width: number },
): number {
  const wordWidthsEm = text
    .split(' ')
    .map((word) => sumValues([...word], estimateCharacterWidthEm));
  for (
    let fontSize = box.maxFontSize;
    fontSize > MIN_FONT_SIZE;
    fontSize -= 1
  ) {
    const lineWidthEm = box.width / fontSize;
    const textHeight =
      estimateLineCount(wordWidthsEm, lineWidthEm) * fontSize * LINE_HEIGHT_EM;
    const canBreakWords = fontSize <= MAX_WORD_BREAK_FONT_SIZE;
    if (
      textHeight <= box.height &&
      (canBreakWords || Math.max(...wordWidthsEm) <= lineWidthEm)
    ) {
      return fontSize;
    }
  }
  return MIN_FONT_SIZE;
}
