export interface BlockColors {
  background: string;
  stripe: string;
}

const HUES = [
  { stripe: '#0088CE', light: '#D9EDFB', dark: '#153B57' },
  { stripe: '#109C9C', light: '#D3F1F0', dark: '#123F42' },
  { stripe: '#8A5CD6', light: '#EAE1FA', dark: '#382B57' },
  { stripe: '#2E9E52', light: '#DAF2E0', dark: '#18402A' },
  { stripe: '#D6508F', light: '#FBE0EC', dark: '#50243A' },
  { stripe: '#E07B1A', light: '#FDE8D0', dark: '#4D3214' },
  { stripe: '#B39700', light: '#F7F0C4', dark: '#423B12' },
  { stripe: '#9C6B55', light: '#EFE2DB', dark: '#42322C' },
];

/** One for each role on the roster. Ordinary and quiet text both keep their contrast on every background. */
export const ROLE_COLORS: Record<'light' | 'dark', BlockColors[]> = {
  light: HUES.map(({ stripe, light }) => ({ stripe, background: light })),
  dark: HUES.map(({ stripe, dark }) => ({ stripe, background: dark })),
};
