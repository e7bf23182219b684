import type { Settings } from '@/domain/settings/types';

import { createContext, useContext } from 'react';

import { DEFAULT_SETTINGS } from '@/domain/settings/defaults';

/** Null until setup has completed. */
export const SettingsContext = createContext<Settings | null>(null);

/** Returns the stored settings, or the defaults during setup. */
export function useSettings(): Settings {
  return useContext(SettingsContext) ?? DEFAULT_SETTINGS;
}

export function useIsSetUp(): boolean {
  return useContext(SettingsContext) !== null;
}
