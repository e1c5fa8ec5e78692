/** Runs the action at once. Further calls within the gap become one run at its end. */
export function throttled(action: () => void, gapMs: number): { run(): void; cancel(): void } {
  let gap: ReturnType<typeof setTimeout> | undefined;
  let isWanted = false;

  function run(): void {
    isWanted = gap !== undefined;
    if (isWanted) return;
    gap = setTimeout(() => {
      gap = undefined;
      if (isWanted) run();
    }, gapMs);
    action();
  }

  return { run, cancel: () => clearTimeout(gap) };
}
