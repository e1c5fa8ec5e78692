import { useEffect, useState } from 'react';

/**
 * Gives the focus back to what opened an overlay. The modal of react-native-web notes the opener too late, when a
 * field with `autoFocus` has taken its place.
 */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body && opener instanceof HTMLElement)
        opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
