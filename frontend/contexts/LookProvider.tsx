import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '@/constants/paper-theme';
import { ThemeContext, useChosenTheme } from '@/hooks/theme';

/** Paper's own icon would reach a screen reader as a picture without a name. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
  ),
};

/** Hands the chosen theme to our own parts, to Paper and to the navigators. */
export function LookProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useChosenTheme();
  const forPaper = useMemo(() => paperTheme(theme), [theme]);
  const forNavigators = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.isDark,
      colors: { ...DefaultTheme.colors, background: theme.colors.background },
    }),
    [theme],
  );
  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={forNavigators}>
        <PaperProvider theme={forPaper} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </ThemeProvider>
    </ThemeContext>
  );
}
