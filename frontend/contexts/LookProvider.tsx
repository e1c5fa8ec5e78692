import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '@/constants/paper-theme';
import { ThemeContext, useChosenTheme } from '@/hooks/theme';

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
        <PaperProvider theme={forPaper}>{children}</PaperProvider>
      </ThemeProvider>
    </ThemeContext>
  );
}
