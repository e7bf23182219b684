/** The same in every theme. */
export const BRAND_COLORS = {
  camera: '#0B0B14',
  cameraMask: '#0B0B14B3',
  cameraSheet: '#0B0B14EB',
  clockIn: '#5CE27F',
  logo: '#4C68D8',
  /** Printed cards are black on white. */
  printInk: '#000000',
  scrim: '#0B0B14A6',
  white: '#FFFFFF',
};

const DARK_COLORS = {
  accent: '#5C7AEA',
  background: '#1A1A2E',
  buttonFill: '#4C68D8',
  danger: '#FF7A8E',
  dangerFill: '#C62840',
  disabledText: '#6B7A90',
  link: '#93A8F5',
  mutedText: '#B0BEC5',
  outline: '#2C3E50',
  success: '#5CE27F',
  surface: '#16213E',
  text: '#FFFFFF',
  warning: '#F6D466',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  accent: '#0F3460',
  background: '#F9F7FF',
  buttonFill: '#0F3460',
  danger: '#C62840',
  dangerFill: '#C62840',
  disabledText: '#A3ABB9',
  link: '#0F3460',
  mutedText: '#5A667A',
  outline: '#E0E0E0',
  success: '#1B7A3D',
  surface: '#FFFFFF',
  text: '#141938',
  warning: '#8A5A00',
};

/** The colours that are readable as text on `background`, on `surface` and on their own tint. */
export const TONES = [
  'danger',
  'link',
  'mutedText',
  'success',
  'text',
  'warning',
] as const;

export type Tone = (typeof TONES)[number];

export interface Theme {
  colors: typeof DARK_COLORS;
  colorScheme: 'dark' | 'light';
}

export const THEMES: Record<'camera' | 'dark' | 'light', Theme> = {
  camera: {
    colors: { ...DARK_COLORS, background: BRAND_COLORS.camera },
    colorScheme: 'dark',
  },
  dark: { colors: DARK_COLORS, colorScheme: 'dark' },
  light: { colors: LIGHT_COLORS, colorScheme: 'light' },
};

const TINT_ALPHA_HEX = { dark: '29', light: '14' };

/** Returns a translucent fill that keeps text in `tone` at a contrast of 4.5:1. */
export function getTint(theme: Theme, tone: Tone): string {
  return theme.colors[tone] + TINT_ALPHA_HEX[theme.colorScheme];
}
