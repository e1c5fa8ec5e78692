// Stand-ins for the native code that jest-expo leaves out, or that has to remember something.
import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';
import WebSocket from 'ws';

// Node throws an error that nobody listens for, where a phone only closes the socket.
globalThis.WebSocket = function (address) {
  return new WebSocket(address).on('error', () => {});
};

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@notifee/react-native', () => {
  const library = jest.requireActual('@notifee/react-native/jest-mock');
  library.default.getInitialNotification.mockResolvedValue(null);
  library.default.onForegroundEvent = (listener) => (library.default.emit = listener);
  return library;
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The sizes of FlashList's own jestSetup, whose other half names an export that the package no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'shiftplanning', extra: { apiUrl: process.env.TEST_API_URL } },
  },
}));

jest.mock('expo-crypto', () => {
  const { hash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
    getRandomValues: randomFillSync,
  };
});

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getLinkingURL: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-print');
jest.mock('expo-sharing');
