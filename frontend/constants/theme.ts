import type { TextStyle } from 'react-native';

export type StatusTone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

const light = {
  background: '#F5F8FB',
  surface: '#FFFFFF',
  /** The search bar, round buttons and avatars. */
  tint: '#E8F0F8',
  text: '#17212B',
  muted: '#51606F',
  divider: '#E3E9F0',
  /** Around chips and buttons, whose label already says what they are. */
  border: '#BCC7D3',
  /** Around inputs, which only their outline makes visible. */
  outline: '#74828F',
  /** Blue text and icons. */
  primary: '#006EA8',
  /** Charts and the fence. */
  accent: '#0088CE',
  /** Solid blue under white text: the app bar, the drawer and main buttons. */
  brand: '#0074B0',
  onBrand: '#FFFFFF',
  /** Keys on solid blue. */
  brandDeep: '#006195',
  container: '#D6E4FF',
  onContainer: '#001955',
  /** Solid red under white text: badges and destructive buttons. */
  alert: '#B3261E',
  success: '#17692F',
  warning: '#845000',
  danger: '#B3261E',
  pressed: 'rgba(0, 25, 85, 0.12)',
  hovered: 'rgba(0, 25, 85, 0.05)',
  scrim: 'rgba(8, 18, 28, 0.5)',
};
export type Colors = typeof light;

const dark: Colors = {
  background: '#0E151C',
  surface: '#19232D',
  tint: '#233240',
  text: '#E7EEF5',
  muted: '#A7B6C5',
  divider: '#2A3744',
  border: '#465665',
  outline: '#8494A3',
  primary: '#7CC8F8',
  accent: '#35A7E8',
  brand: '#0A6399',
  onBrand: '#FFFFFF',
  brandDeep: '#084F7A',
  container: '#1F4468',
  onContainer: '#D6E4FF',
  alert: '#C4352C',
  success: '#86DB9D',
  warning: '#F5C56B',
  danger: '#FFB0A8',
  pressed: 'rgba(255, 255, 255, 0.14)',
  hovered: 'rgba(255, 255, 255, 0.06)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<StatusTone, { background: string; text: string }>;
}

function themeOf(
  isDark: boolean,
  colors: Colors,
  grounds: Record<'success' | 'warning' | 'danger', string>,
): Theme {
  return {
    isDark,
    colors,
    tones: {
      neutral: { background: colors.tint, text: colors.muted },
      info: { background: colors.container, text: colors.onContainer },
      success: { background: grounds.success, text: colors.success },
      warning: { background: grounds.warning, text: colors.warning },
      danger: { background: grounds.danger, text: colors.danger },
    },
  };
}

export const THEMES = {
  light: themeOf(false, light, { success: '#D9F3E0', warning: '#FFEDCB', danger: '#FCE4E1' }),
  dark: themeOf(true, dark, { success: '#163B24', warning: '#423112', danger: '#4D1F1C' }),
};

export const FONTS = { regular: 'Nunito_400Regular', semiBold: 'Nunito_600SemiBold', bold: 'Nunito_700Bold' };

export const TYPE = {
  display: { fontFamily: FONTS.bold, fontSize: 48, lineHeight: 58 },
  heading: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 26 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADIUS = { s: 8, m: 12, l: 16, xl: 24, panel: 40, pill: 999 };
export const CARD_SHADOW = '0 1px 2px rgba(16, 32, 48, 0.14)';
export const RAISED_SHADOW = '0 6px 24px rgba(16, 32, 48, 0.2)';

export const TOUCH_SIZE = 44;
export const APP_BAR_HEIGHT = 56;
/** From this window width on, the drawer stays open. */
export const WIDE_FROM = 768;
export const DRAWER_WIDTH = 260;
