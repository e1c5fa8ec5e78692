import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Keys that are typed while this screen is in front and no text field has the focus. */
export function useHardwareKeys(onKey: (key: string) => void): void {
  const isFocused = useIsFocused();
  const handle = useEffectEvent((event: KeyboardEvent) => {
    const ownsKey = event.key === 'Enter' ? 'input, textarea, button, a' : 'input, textarea';
    if (event.ctrlKey || event.metaKey || (event.target instanceof Element && event.target.closest(ownsKey)))
      return;
    onKey(event.key);
  });

  useEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent): void => handle(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [isFocused]);
}
