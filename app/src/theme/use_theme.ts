import {
  KIND_COLORS,
  PALETTES,
  type KindColors,
  type Palette,
  type Scheme,
} from '@vitrine/domain/core/palette';
import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  kindColors: KindColors;
}

const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: PALETTES.light, kindColors: KIND_COLORS.light },
  dark: { scheme: 'dark', colors: PALETTES.dark, kindColors: KIND_COLORS.dark },
};

/** Set once at the root, and again around anything that must look the same in both schemes. */
export const SchemeContext = createContext<Scheme>('light');

/** The only source of colours in the app. */
export function useTheme(): Theme {
  return THEMES[use(SchemeContext)];
}

/** A style sheet with colours in it. Gives a hook, and builds the sheet once for each scheme. */
export function createStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(use(SchemeContext));
  };
}
