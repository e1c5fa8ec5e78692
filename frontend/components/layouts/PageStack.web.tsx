import { useIsFocused } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { useTimeout } from '@/hooks/use-timeout';
import { PageBoundary } from './PageBoundary';

/** Long enough for the page to learn that it is covered, and for the new one to be painted. */
const FREEZE_AFTER_MS = 250;

/** What `freezeOnBlur` does on a phone: a covered page renders again only when it is uncovered. */
function FrozenWhenCovered({ children }: { children: ReactNode }) {
  const isCovered = !useIsFocused();
  const [wasCovered, setWasCovered] = useState(false);
  useTimeout(() => setWasCovered(isCovered), isCovered ? FREEZE_AFTER_MS : 0);

  // Keys must not reach it meanwhile. `inert` would see to that, but restyles all of it before the new page is painted.
  const page = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const focused = document.activeElement;
    if (isCovered && focused instanceof HTMLElement && page.current?.contains(focused)) focused.blur();
  }, [isCovered]);

  return (
    <div ref={page} style={{ display: 'contents' }}>
      <Freeze freeze={isCovered && wasCovered}>{children}</Freeze>
    </div>
  );
}

/**
 * Until it is frozen, a covered page keeps its layout. The stack would set `display: none` at once, under which
 * a list measures itself as 0 px high and loses its place.
 */
export function PageStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => (
        <FrozenWhenCovered>
          <PageBoundary>{children}</PageBoundary>
        </FrozenWhenCovered>
      )}
    />
  );
}
