import { createContext, useContext, useMemo } from 'react';
import type { Language } from '../core/language';
import { colorsFor, raised, type Colors, type Scheme } from './tokens';

export type Direction = 'ltr' | 'rtl';

export interface Theme {
  readonly scheme: Scheme;
  readonly colors: Colors;
  readonly language: Language;
  readonly direction: Direction;
  /** Whether the window has room for two panes. */
  readonly wide: boolean;
}

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: colorsFor('light', 'blue'),
  language: 'en',
  direction: 'ltr',
  wide: false,
});

export const useTheme = (): Theme => useContext(ThemeContext);

/** The theme of a sheet or a bar that floats over a screen. */
export function useRaisedTheme(): Theme {
  const theme = useTheme();
  return useMemo(() => ({ ...theme, colors: raised(theme.colors, theme.scheme) }), [theme]);
}
