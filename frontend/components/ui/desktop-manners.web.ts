import type { KeyboardEvent, MouseEvent } from 'react';

/** React Native Web lets the space bar press only buttons, and no checkbox, switch or radio button. */
export const PRESS_ON_SPACE = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || !event.currentTarget.hasAttribute('aria-checked')) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** The browser's own tooltip. React Native Web does not pass `title` on. */
export const NAME_ON_HOVER = {
  onMouseEnter({ currentTarget }: MouseEvent<HTMLElement>): void {
    currentTarget.title = currentTarget.getAttribute('aria-label') ?? '';
  },
};
