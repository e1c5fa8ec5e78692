import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { cacheDisk } from './cache-disk';
import type { Device, Unsubscribe, WithLock } from './device';
import { newId } from './new-id';
import { openSocket } from './open-socket';
import { createProcessLocks } from './process-locks';

function listen<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
): Unsubscribe {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

const withWebLock: WithLock = async (name, work) => await navigator.locks.request(name, work);

export const thisDevice: Device = {
  serverUrl: String(Constants.expoConfig?.extra?.apiUrl ?? window.location.origin),
  openSocket,
  storage: AsyncStorage,
  secrets: AsyncStorage,
  cacheDisk,
  // A page served over plain HTTP gets no Web Locks. Two tabs may then both send an edit, which the server counts once.
  withLock: window.isSecureContext ? withWebLock : createProcessLocks(),
  now: () => Date.now(),
  newId,
  onOtherTabWrite: (listener) => listen('storage', (event) => listener(event.key ?? '')),
  onNetworkChange(listener) {
    listener(navigator.onLine);
    const stops = [listen('online', () => listener(true)), listen('offline', () => listener(false))];
    return () => stops.forEach((stop) => stop());
  },
  onForeground(listener) {
    const onChange = (): void => {
      if (document.visibilityState === 'visible') listener();
    };
    document.addEventListener('visibilitychange', onChange);
    return () => document.removeEventListener('visibilitychange', onChange);
  },
};
