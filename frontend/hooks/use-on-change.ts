import { useEffect, useRef } from 'react';

/** Calls back after each render in which the value is another, so not after the first. */
export function useOnChange(value: unknown, onChange: () => void): void {
  const last = useRef(value);
  useEffect(() => {
    if (last.current === value) return;
    last.current = value;
    onChange();
  });
}
