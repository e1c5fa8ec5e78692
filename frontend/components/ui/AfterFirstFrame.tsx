import { useDeferredValue, type ReactNode } from 'react';

export const useIsAfterFirstFrame = (): boolean => useDeferredValue(true, false);

/** For what is out of sight at first, so that it does not hold up what is in sight. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useIsAfterFirstFrame() && children;
}
