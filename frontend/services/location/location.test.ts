import * as location from 'expo-location';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { takeFix } from '.';

vi.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: vi.fn(),
  requestForegroundPermissionsAsync: vi.fn(),
  getCurrentPositionAsync: vi.fn(),
}));

const NOW = '2027-01-06T10:00:02.000Z';
const POSITION = {
  coords: { latitude: 48.1, longitude: 11.5, accuracy: 8 },
  timestamp: Date.parse(NOW) - 2000,
  mocked: true,
};

beforeEach(() => {
  vi.resetAllMocks();
  vi.useFakeTimers({ now: new Date(NOW) });
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.getCurrentPositionAsync.mockResolvedValue(POSITION);
});
afterEach(() => void vi.useRealTimers());

test("a phone takes one precise fix, and gives it with the phone's own time", async () => {
  expect(await takeFix()).toEqual({
    fix: {
      lat: 48.1,
      lng: 11.5,
      accuracy: 8,
      fixTime: '2027-01-06T10:00:00.000Z',
      deviceTime: NOW,
      mocked: true,
    },
  });
  expect(location.getCurrentPositionAsync).toHaveBeenCalledExactlyOnceWith({
    accuracy: location.Accuracy.Highest,
  });
});

test.each([
  [{ granted: false }, 'denied'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
])('the permission %j is explained as %s, and no fix is taken', async (permission, failure) => {
  location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await takeFix()).toEqual({ failure });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('location that is switched off has an explanation of its own', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await takeFix()).toEqual({ failure: 'servicesOff' });
});

test('a fix that has not come after 15 s is given up', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const onResult = vi.fn();
  void takeFix().then(onResult);

  await vi.advanceTimersByTimeAsync(14_999);
  expect(onResult).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ failure: 'timeout' });
});
