import { createContext, useContext } from 'react';
import type { Language } from '../core/language';
import { colorsFor, type Colors, type Scheme } from './tokens';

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
