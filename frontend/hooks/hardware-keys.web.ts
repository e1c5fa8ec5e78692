import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** Keys that are typed while this screen is in front and no text field has the focus. */
export function useHardwareKeys(onKey: (key: string) => void): void {
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isFocused) return;
    function listener({ key, target, ctrlKey, metaKey }: KeyboardEvent): void {
      const ownsKey = key === 'Enter' ? 'input, textarea, button, a' : 'input, textarea';
      if (!ctrlKey && !metaKey && !(target instanceof Element && target.closest(ownsKey))) onKey(key);
    }
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isFocused, onKey]);
}
