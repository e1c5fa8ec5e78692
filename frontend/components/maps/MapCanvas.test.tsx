import { expect, jest, test } from '@jest/globals';
import { offsetFrom } from '@shift/domain/clock/places';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { MapCanvas } from './MapCanvas';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));
jest.mock('../../hooks/theme', () => ({
  useTheme: () => jest.requireActual('../../constants/theme').THEMES.light,
}));

const FENCE = { lat: 48.13743, lng: 11.57549, radiusM: 100 };

function show(platform, hasAndroidMapsKey, onMovePin) {
  jest.replaceProperty(Platform, 'OS', platform);
  Constants.expoConfig.extra = { hasAndroidMapsKey };
  render(
    <MapCanvas fence={FENCE} fixes={[{ ...FENCE, accuracyM: 10, label: 'In' }]} onMovePin={onMovePin} />,
  );
}

test.each([
  ['ios', false, true],
  ['android', true, true],
  ['android', false, false],
])("on %s, with a maps key: %s, the platform's map is used: %s", (platform, hasKey, isUsed) => {
  show(platform, hasKey);
  expect(screen.root.type === 'MapView').toBe(isUsed);
});

test("a tap on the plain map's fence moves the pin by the radius", () => {
  const onMovePin = jest.fn();
  show('android', false, onMovePin);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 264 } } });
  fireEvent.press(screen.root, { nativeEvent: { locationX: 300, locationY: 132 } });

  expect(offsetFrom(FENCE, onMovePin.mock.calls[0][0])).toEqual({
    east: expect.closeTo(100),
    north: expect.closeTo(0),
  });
});
