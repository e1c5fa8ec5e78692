import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { restoreLanguage, useI18n } from '@/services/i18n';
import { declareLanguage } from '@/services/web-app/declare-language';
import { keepInstalled } from '@/services/web-app/keep-installed';
import { useSession } from './session';
import { restoreTheme } from './theme';

const FONT_FILES = { Nunito_400Regular, Nunito_600SemiBold, Nunito_700Bold, ...MaterialCommunityIcons.font };

void preventAutoHideAsync();

/** True once the fonts, the language and the stored session are there. None of them needs the server. */
export function useStartUp(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const { language, isLoaded } = useI18n();
  const { status } = useSession();
  const isReady = (hasFonts || fontError !== null) && isLoaded && status !== 'loading';

  useEffect(() => {
    void restoreTheme();
    void restoreLanguage();
    keepInstalled();
  }, []);
  useEffect(() => declareLanguage(language), [language]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  return isReady;
}
