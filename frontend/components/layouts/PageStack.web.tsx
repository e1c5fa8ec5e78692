import { useIsFocused } from '@react-navigation/native';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { PageBoundary } from './PageBoundary';

function InvisibleWhenCovered({ children }: { children: ReactNode }) {
  return (
    <div style={{ display: 'contents', visibility: useIsFocused() ? 'inherit' : 'hidden' }}>{children}</div>
  );
}

/**
 * A covered page keeps its layout, as it does on a phone. The stack would set `display: none`, under which
 * a virtualised list measures its rows as 0 px high, and then renders all of them or none.
 */
export function PageStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => (
        <InvisibleWhenCovered>
          <PageBoundary>{children}</PageBoundary>
        </InvisibleWhenCovered>
      )}
    />
  );
}
