import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectionState {
  /** What the system says. A weak signal still counts as a network. */
  hasNetwork: boolean;
  /** Whether the last call got an answer. */
  serverAnswers: boolean;
}

export const isOnline = ({ hasNetwork, serverAnswers }: ConnectionState): boolean =>
  hasNetwork && serverAnswers;

export function createConnection(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({ hasNetwork: true, serverAnswers: true }));
}
