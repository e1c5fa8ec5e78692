import { expect, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { AboveKeyboard } from './AboveKeyboard';

const HEIGHT = 800;
const SYSTEM_BARS = 72;
const [OPENS, CLOSES] = Platform.select({
  ios: ['keyboardWillShow', 'keyboardWillHide'],
  android: ['keyboardDidShow', 'keyboardDidHide'],
});

async function roomAfter(event, screenY) {
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));
  return StyleSheet.flatten(screen.root.props.style).paddingBottom;
}

test('the page gives way to the keyboard, and takes all its room back', async () => {
  render(<AboveKeyboard />);
  await act(() =>
    screen.root.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: HEIGHT } } }),
  );

  expect(await roomAfter(OPENS, HEIGHT - 300)).toBe(300);
  expect(await roomAfter(CLOSES, HEIGHT - SYSTEM_BARS)).toBe(0);
});
