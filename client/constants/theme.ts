import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, type Palette, type Scheme } from './colors';

function paperTheme(base: MD3Theme, colors: Palette): MD3Theme {
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.well,
      onPrimaryContainer: colors.accent,
      secondary: colors.secondary,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.secondary,
      outline: colors.secondary,
      outlineVariant: colors.line,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: { ...base.colors.elevation, level3: colors.card },
    },
  };
}

export const PAPER_THEMES: Record<Scheme, MD3Theme> = {
  light: paperTheme(MD3LightTheme, PALETTES.light),
  dark: paperTheme(MD3DarkTheme, PALETTES.dark),
};

export function useScheme(): Scheme {
  return useTheme().dark ? 'dark' : 'light';
}

export function useColors(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet once per scheme, and gives the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
}
