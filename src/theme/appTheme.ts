import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import type { Language } from '../domain/settings/settings';
import { PALETTES, SCRIM, type ColorScheme, type Palette } from './colors';
import { TYPE_SCALES, type TypeScale } from './typography';

interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette;
  typeScale: TypeScale;
}

/** Sets every Paper role from `palette`, so that no Material default colour remains. */
function createColors(palette: Palette, inversePalette: Palette): AppTheme['colors'] {
  const { surface } = palette;
  return {
    ...palette,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.primaryContainer,
    onSecondaryContainer: palette.onPrimaryContainer,
    tertiary: palette.rest,
    onTertiary: surface,
    tertiaryContainer: palette.restContainer,
    onTertiaryContainer: palette.onSurface,
    errorContainer: palette.bandLowContainer,
    onErrorContainer: palette.error,
    onBackground: palette.onSurface,
    surfaceDisabled: palette.surfaceVariant,
    onSurfaceDisabled: palette.onSurfaceVariant,
    inversePrimary: inversePalette.primary,
    shadow: SCRIM.color,
    scrim: SCRIM.color,
    backdrop: SCRIM.color,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

export function createAppTheme(colorScheme: ColorScheme, language: Language): AppTheme {
  const isDark = colorScheme === 'dark';
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: createColors(PALETTES[colorScheme], isDark ? PALETTES.light : PALETTES.dark),
    typeScale: TYPE_SCALES[language],
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
