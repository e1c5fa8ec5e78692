import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { cacheDisk } from './cache-disk';
import type { Device } from './device';
import { newId } from './new-id';
import { openSocket } from './open-socket';
import { createProcessLocks } from './process-locks';

const serverUrl = String(Constants.expoConfig?.extra?.apiUrl ?? '').replace(/\/+$/, '');
if (!serverUrl) throw new Error('This app was built without API_URL. See docs/phone-app.md.');

// A backup must not carry a kiosk's key to a device that is somewhere else.
const ON_THIS_DEVICE = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// Left alone, NetInfo probes a host of Google's.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/api/health`, reachabilityShouldRun: () => false });

export const thisDevice: Device = {
  serverUrl,
  openSocket,
  storage: AsyncStorage,
  secrets: {
    getItem: SecureStore.getItemAsync,
    setItem: (key, value) => SecureStore.setItemAsync(key, value, ON_THIS_DEVICE),
    removeItem: SecureStore.deleteItemAsync,
  },
  cacheDisk,
  withLock: createProcessLocks(),
  now: () => Date.now(),
  newId,
  onOtherTabWrite: () => () => undefined,
  onNetworkChange: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
