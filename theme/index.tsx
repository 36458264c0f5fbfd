import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, PALETTES, type Scheme } from './tokens';

export { type ColorName, type Colors, radius, size, type Space, space, TONE_COLORS } from './tokens';
export { fonts, type TextVariant, typography, useAppFonts } from './typography';

interface Theme {
  scheme: Scheme;
  colors: Colors;
}

const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: PALETTES.light },
  dark: { scheme: 'dark', colors: PALETTES.dark },
};

const ThemeContext = createContext(THEMES.light);

/** The one listener to the system's setting. */
export function SystemTheme({ children }: { children: ReactNode }): ReactNode {
  return <ThemeContext value={THEMES[useColorScheme() === 'dark' ? 'dark' : 'light']}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Gives a hook for a style sheet that is built once for each scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = ({ scheme, colors }: Theme): Styles => (sheets[scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    'use no memo';
    return sheetFor(useTheme());
  };
}
