import type { DeviceMode, LivenessLevel, ThemePreference } from './types';

export const LIVENESS_LABELS: Record<LivenessLevel, string> = {
  off: 'Off',
  standard: 'Standard',
  strict: 'Strict',
};

export const MODE_LABELS: Record<DeviceMode, string> = {
  kiosk: 'Kiosk',
  personal: 'Personal',
};

export const THEME_LABELS: Record<ThemePreference, string> = {
  dark: 'Dark',
  light: 'Light',
  system: 'System',
};
