import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { THEMES, type Theme } from '@/constants/theme';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const useStoredChoice = create<{ choice: ThemeChoice }>()(
  persist((): { choice: ThemeChoice } => ({ choice: 'system' }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useThemeChoice(): [ThemeChoice, (choice: ThemeChoice) => void] {
  return [useStoredChoice((state) => state.choice), (choice) => void useStoredChoice.setState({ choice })];
}

export function useChosenTheme(): Theme {
  const [choice] = useThemeChoice();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[choice === 'system' ? system : choice];
}

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
