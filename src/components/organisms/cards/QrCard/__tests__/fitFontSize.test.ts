import { fitFontSize, LINE_HEIGHT_EM } from '../fitFontSize';

const BOX = { height: 180, maxFontSize: 60, width: 560 };

it('gives a short name the largest size', () => {
  expect(fitFontSize('Amara Okafor', BOX)).toBe(BOX.maxFontSize);
});

it('shrinks a long word rather than breaking it', () => {
  expect(fitFontSize('Featherstonehaugh', BOX)).toBeLessThan(BOX.maxFontSize);
});

it('fits 100 full-width characters', () => {
  const fontSize = fitFontSize('森'.repeat(100), BOX);

  const lineCount = Math.ceil(100 / Math.floor(BOX.width / fontSize));
  expect(lineCount * fontSize * LINE_HEIGHT_EM).toBeLessThanOrEqual(BOX.height);
});
