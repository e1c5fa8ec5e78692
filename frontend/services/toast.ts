import { create } from 'zustand';

export const TOAST_MS = 4000;

export interface Toast {
  id: number;
  text: string;
  isError: boolean;
  onUndo?: () => void;
}

export const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

let lastId = 0;

/** A short message at the top. A new one takes the place of the one that is showing. */
export const toast = {
  show: (text: string, options: { onUndo?: () => void } = {}): void =>
    useToast.setState({ current: { id: ++lastId, text, isError: false, ...options } }),
  error: (text: string): void => useToast.setState({ current: { id: ++lastId, text, isError: true } }),
  hide: (): void => useToast.setState({ current: null }),
};
