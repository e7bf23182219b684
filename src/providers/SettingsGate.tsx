import type { ReactNode } from 'react';

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '@/context/services';
import { SettingsContext } from '@/context/settings';
import { ThemeContext } from '@/context/theme';

import { FailureScreen } from '@/screens/Failure';
import { LaunchScreen } from '@/screens/Launch';

import { THEMES } from '@/assets/theme';
import { findSettings } from '@/data/settingsRepository';
import { DEFAULT_SETTINGS } from '@/domain/settings/defaults';

/** Loads the settings, and then provides them and their theme. */
export function SettingsGate({ children }: { children: ReactNode }) {
  const { database, setColorScheme } = useServices();
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const {
    data: settings,
    error,
    refetch,
  } = useQuery({
    queryFn: () => findSettings(database),
    queryKey: ['settings'],
  });
  const { theme } = settings ?? DEFAULT_SETTINGS;
  useEffect(() => setColorScheme(theme), [setColorScheme, theme]);

  if (error) {
    return <FailureScreen error={error} onRetry={refetch} type="database" />;
  }
  if (settings === undefined) {
    return <LaunchScreen />;
  }
  return (
    <SettingsContext value={settings}>
      <ThemeContext value={THEMES[theme === 'system' ? systemTheme : theme]}>
        {children}
      </ThemeContext>
    </SettingsContext>
  );
}
