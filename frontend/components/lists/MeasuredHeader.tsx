import { useEffect, useRef, type ReactNode } from 'react';

interface Props {
  scroller: HTMLElement | null;
  onHeight: (height: number) => void;
  children: ReactNode;
}

/** What stands above the web's list. If it grows or shrinks out of sight, the rows in sight stay where they are. */
export function MeasuredHeader({ scroller, onHeight, children }: Props) {
  const element = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const header = element.current;
    if (!header || !scroller) return;
    let known: number | undefined;
    const observer = new ResizeObserver(() => {
      const { offsetWidth, offsetHeight } = header;
      // A frozen page has no size.
      if (offsetWidth === 0) return;
      if (known !== undefined && scroller.scrollTop > known) scroller.scrollBy(0, offsetHeight - known);
      known = offsetHeight;
      onHeight(offsetHeight);
    });
    observer.observe(header);
    return () => observer.disconnect();
  }, [scroller, onHeight]);
  return <div ref={element}>{children}</div>;
}
