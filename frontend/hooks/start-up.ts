import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { backoffMs } from '@/services/backoff';
import { restoreLanguage } from '@/services/i18n';
import { pause } from '@/services/pause';
import { declareLanguage } from '@/services/web-app/declare-language';
import { keepInstalled } from '@/services/web-app/keep-installed';
import { useLanguage } from './i18n';
import { useSession } from './session';
import { restoreTheme } from './theme';

const FONT_FILES = { Nunito_400Regular, Nunito_600SemiBold, Nunito_700Bold, ...MaterialCommunityIcons.font };

void preventAutoHideAsync();

/** Without its texts, the app could not even say what went wrong. */
async function insistOnLanguage(failures = 0): Promise<void> {
  await restoreLanguage().catch(async () => {
    await pause(backoffMs(failures + 1));
    await insistOnLanguage(failures + 1);
  });
}

let look: Promise<unknown> | undefined;

/** The fonts, the language and the theme. Without its fonts the app still works. */
export function loadLook(): Promise<unknown> {
  look ??= Promise.all([Promise.allSettled([loadFonts(FONT_FILES), restoreTheme()]), insistOnLanguage()]);
  return look;
}

/** True once the first page can be drawn in one go. Nothing that it waits for needs the server. */
export function useStartUp(prepareOwnPages: () => Promise<unknown>): boolean {
  const language = useLanguage();
  const { status } = useSession();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (isReady || status === 'loading') return;
    // A page that could not be loaded says so itself.
    const pages = status === 'signedOut' ? undefined : prepareOwnPages().catch(() => undefined);
    void Promise.all([loadLook(), pages]).then(() => setReady(true));
  }, [isReady, status, prepareOwnPages]);
  useEffect(() => declareLanguage(language), [language]);
  useEffect(() => {
    if (!isReady) return;
    hideSplash();
    keepInstalled();
  }, [isReady]);
  return isReady;
}
