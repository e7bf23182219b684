import { getTint, THEMES, TONES } from '../colors';

const MIN_CONTRAST_RATIO = 4.5;

/** Returns the channels of `#RRGGBB` or `#RRGGBBAA`, from 0 to 1. */
function parseColor(hex: string): number[] {
  return [...Buffer.from(hex.slice(1), 'hex')].map((byte) => byte / 255);
}

function blendColors(overlay: number[], base: number[]): number[] {
  const alpha = overlay[3];
  return base.map(
    (channel, index) => overlay[index] * alpha + channel * (1 - alpha),
  );
}

/** The relative luminance of WCAG 2. */
function computeLuminance(color: number[]): number {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(text: number[], fill: number[]): number {
  const luminances = [computeLuminance(text), computeLuminance(fill)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))('the %s theme', (_name, theme) => {
  describe.each(['background', 'surface'] as const)('on %s', (fillName) => {
    const fill = parseColor(theme.colors[fillName]);

    it.each(TONES)('gives %s a contrast of 4.5:1', (tone) => {
      const text = parseColor(theme.colors[tone]);

      expect(computeContrastRatio(text, fill)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });

    it.each(TONES)('gives %s a contrast of 4.5:1 with its tint', (tone) => {
      const text = parseColor(theme.colors[tone]);
      const tintedFill = blendColors(parseColor(getTint(theme, tone)), fill);

      expect(computeContrastRatio(text, tintedFill)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });
  });
});
