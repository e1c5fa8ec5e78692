import type { AxiosAdapter } from 'axios';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type SecretStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

/** Room for large answers. What it loses can be fetched again. */
export interface CacheDisk {
  read(key: string): Promise<unknown>;
  write(key: string, value: unknown): Promise<void>;
  removeWrittenBefore(epochMs: number): Promise<void>;
  clear(): Promise<void>;
}

/** Runs the work while nobody else on the device holds that name. */
export type WithLock = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

export type Unsubscribe = () => void;

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** All that the data layer needs from its surroundings, so that the same code runs on phones, the web and Node. */
export interface Device {
  /** The server's address, without `/api`. */
  serverUrl: string;
  transport?: AxiosAdapter;
  openSocket(url: string, listeners: SocketListeners): Socket;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  cacheDisk: CacheDisk;
  withLock: WithLock;
  now(): number;
  newId(): string;
  /** Calls back with the key that another browser tab wrote. */
  onOtherTabWrite(listener: (key: string) => void): Unsubscribe;
  onNetworkChange(listener: (hasNetwork: boolean) => void): Unsubscribe;
  onForeground(listener: () => void): Unsubscribe;
}
