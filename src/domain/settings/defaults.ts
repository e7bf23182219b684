import type { Settings } from './types';

export const MIN_MATCH_THRESHOLD = 0.55;
export const MAX_MATCH_THRESHOLD = 0.8;

export const DEFAULT_SETTINGS: Settings = {
  lastBackupAt: null,
  livenessLevel: 'standard',
  matchThreshold: 0.6,
  mode: 'kiosk',
  ownerEmployeeId: null,
  theme: 'dark',
  workplaceName: '',
};
