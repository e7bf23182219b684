import type { Theme } from '@/assets/theme';

import { createContext, useContext } from 'react';

import { THEMES } from '@/assets/theme';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
