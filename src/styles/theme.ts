import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { palettes, type Palette } from './tokens';

type AppTheme = MD3Theme & { palette: Palette; navigation: NavigationTheme };

/** Every Material role is set, so that none of Paper's purple shows. */
const materialColors = (p: Palette): MD3Theme['colors'] => ({
  primary: p.accent,
  onPrimary: p.background,
  primaryContainer: p.fill,
  onPrimaryContainer: p.onFill,
  secondary: p.accent,
  onSecondary: p.background,
  secondaryContainer: p.tint.accent,
  onSecondaryContainer: p.accent,
  tertiary: p.second,
  onTertiary: p.background,
  tertiaryContainer: p.tint.second,
  onTertiaryContainer: p.second,
  error: p.bad,
  onError: p.onBad,
  errorContainer: p.tint.bad,
  onErrorContainer: p.bad,
  background: p.background,
  onBackground: p.text,
  surface: p.card,
  onSurface: p.text,
  surfaceVariant: p.line,
  onSurfaceVariant: p.muted,
  surfaceDisabled: p.tint.muted,
  onSurfaceDisabled: p.disabled,
  outline: p.outline,
  outlineVariant: p.line,
  inverseSurface: p.toast,
  inverseOnSurface: p.onToast,
  inversePrimary: p.toastAction,
  shadow: '#000000',
  scrim: '#000000',
  backdrop: p.backdrop,
  elevation: {
    level0: 'transparent',
    level1: p.card,
    level2: p.card,
    level3: p.card,
    level4: p.card,
    level5: p.card,
  },
});

function buildTheme(paper: MD3Theme, navigation: NavigationTheme, palette: Palette): AppTheme {
  const { accent: primary, background, card, text, line: border, bad: notification } = palette;
  return {
    ...paper,
    palette,
    colors: materialColors(palette),
    fonts: configureFonts({ config: { letterSpacing: 0 } }),
    navigation: { ...navigation, colors: { primary, background, card, text, border, notification } },
  };
}

export const themes = {
  dark: buildTheme(MD3DarkTheme, DarkTheme, palettes.dark),
  light: buildTheme(MD3LightTheme, DefaultTheme, palettes.light),
};

export const usePalette = () => useTheme<AppTheme>().palette;
export const useIsDark = () => useTheme().dark;
