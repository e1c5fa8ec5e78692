import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const IOS_DISMISS_MS = 120;

/** iOS presents no dialog, picker or share sheet while the modal before it is still leaving. */
export function afterModalCloses(action: () => unknown): void {
  if (Platform.OS === 'ios') setTimeout(action, IOS_DISMISS_MS);
  else action();
}

interface Props {
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  /** Needs a `zIndex`, to lie above the area that closes the overlay. */
  children: ReactNode;
}

/** Covers the app, and closes on a tap outside, on Escape and on Android's back button. */
export function Overlay({ label, onClose, style, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
        {children}
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outside: { ...StyleSheet.absoluteFillObject, cursor: 'auto' },
});
