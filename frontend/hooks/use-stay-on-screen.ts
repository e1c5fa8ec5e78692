import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Keeps the display on, and Android's back button from closing the app. */
export function useStayOnScreen(): void {
  useKeepAwake();
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}
