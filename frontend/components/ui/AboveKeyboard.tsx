import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

function onKeyboardChange(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// Drawn from edge to edge, Android reports a closed keyboard as being as high as the system bars.
const needsRoom = (): boolean => Platform.OS !== 'android' || Keyboard.isVisible();

/** A view that reaches the foot of the screen, and gives way to the keyboard. */
export function AboveKeyboard(props: ViewProps) {
  const enabled = useSyncExternalStore(onKeyboardChange, needsRoom);
  return <KeyboardAvoidingView behavior="padding" enabled={enabled} {...props} />;
}
