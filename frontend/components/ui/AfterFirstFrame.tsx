import { useDeferredValue, type ReactNode } from 'react';

/** For what is out of sight at first, so that it does not hold up what is in sight. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
