export const DEVICE_MODES = ['kiosk', 'personal'] as const;
export type DeviceMode = (typeof DEVICE_MODES)[number];

export const LIVENESS_LEVELS = ['off', 'standard', 'strict'] as const;
export type LivenessLevel = (typeof LIVENESS_LEVELS)[number];

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  lastBackupAt: number | null;
  livenessLevel: LivenessLevel;
  matchThreshold: number;
  mode: DeviceMode;
  /** The only employee who can punch in personal mode. Null in kiosk mode. */
  ownerEmployeeId: string | null;
  theme: ThemePreference;
  /** Empty when the workplace has no name. */
  workplaceName: string;
}

/** The salted hashes that guard the admin area. They never leave the device. */
export interface AdminCredentials {
  pinHash: string;
  pinSalt: string;
  recoveryCodeHash: string | null;
  recoveryCodeSalt: string | null;
}
