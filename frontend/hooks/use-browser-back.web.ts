import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

/** The one that is in front comes last. */
const takers: (() => void)[] = [];

const { navigation } = window;

// Browsers let a page hold back only one Back after each tap or key, so that it cannot trap anyone.
navigation?.addEventListener('navigate', (event) => {
  const { navigationType, userInitiated, cancelable, destination } = event;
  const isBack = navigationType === 'traverse' && destination.index < (navigation.currentEntry?.index ?? 0);
  const taker = takers.at(-1);
  if (!taker || !isBack || !userInitiated || !cancelable) return;
  event.preventDefault();
  taker();
});

/** Takes the browser's Back before the address changes. The router hears of it only afterwards, and cannot undo it. */
export function useBrowserBack(onBack: () => void, isActive = true): void {
  const taker = useLatestCallback(onBack);
  useEffect(() => {
    if (!isActive) return;
    takers.push(taker);
    return () => void takers.splice(takers.indexOf(taker), 1);
  }, [taker, isActive]);
}
