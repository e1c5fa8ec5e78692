import { useState } from 'react';
import { useTimeout } from './use-timeout';

/** Longer than a double tap, and than a thumb needs to stop. */
export const REST_MS = 800;

/**
 * False for a moment after the value has changed, for buttons that then move or mean something else: a tap that is
 * already on its way was not meant for them. Undefined stands for "not loaded", and its end is no change.
 */
export function useIsAtRest(value: string | boolean | undefined): boolean {
  const [settled, setSettled] = useState(value);
  const isChanging = settled !== value && settled !== undefined && value !== undefined;
  if (settled !== value && !isChanging) setSettled(value);
  useTimeout(() => setSettled(value), isChanging ? REST_MS : null, value);
  return !isChanging;
}
