import { createStore } from 'zustand/vanilla';

export const TOAST_MS = 4000;

export interface Toast {
  id: number;
  text: string;
  isError: boolean;
  onUndo?: () => void;
}

export const toastStore = createStore<{ current: Toast | null }>(() => ({ current: null }));

let lastId = 0;

/** A short message at the top. A new one takes the place of the one that is showing. */
export const toast = {
  show: (text: string, options: { onUndo?: () => void } = {}): void =>
    toastStore.setState({ current: { id: ++lastId, text, isError: false, ...options } }),
  error: (text: string): void => toastStore.setState({ current: { id: ++lastId, text, isError: true } }),
  hide: (): void => toastStore.setState({ current: null }),
};
