import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { THEMES, type Theme } from '@/constants/theme';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

const STORAGE_KEY = 'theme';

const useStoredChoice = create<ThemeChoice>(() => 'system');

export async function restoreTheme(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY);
  useStoredChoice.setState(THEME_CHOICES.find((choice) => choice === stored) ?? 'system');
}

function chooseTheme(choice: ThemeChoice): void {
  useStoredChoice.setState(choice);
  void AsyncStorage.setItem(STORAGE_KEY, choice);
}

export function useThemeChoice(): [ThemeChoice, (choice: ThemeChoice) => void] {
  return [useStoredChoice(), chooseTheme];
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
