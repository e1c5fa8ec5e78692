// Not `MD3LightTheme` or `MD3DarkTheme`: Paper's Babel plugin does not know them, and would bundle every component.
import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { FONTS, type Theme } from './theme';

const NUNITO = Object.fromEntries(
  Object.entries(DefaultTheme.fonts).map(([variant, font]) => [
    variant,
    {
      ...font,
      fontFamily: font.fontWeight === '500' ? FONTS.semiBold : FONTS.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  ]),
) as MD3Theme['fonts'];

/** Our colours under Material's names, so that none of Paper's lavender shows. */
export function paperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: NUNITO,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: surface,
      primaryContainer: colors.container,
      onPrimaryContainer: colors.onContainer,
      secondary: colors.primary,
      onSecondary: surface,
      secondaryContainer: colors.container,
      onSecondaryContainer: colors.onContainer,
      tertiary: colors.primary,
      onTertiary: surface,
      tertiaryContainer: colors.container,
      onTertiaryContainer: colors.onContainer,
      error: colors.danger,
      errorContainer: tones.danger.background,
      onErrorContainer: tones.danger.text,
      background: surface,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.tint,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: surface,
      inversePrimary: colors.container,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
