import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useBrowserBack } from '@/hooks/use-browser-back';
import { useFocusReturn } from '@/hooks/use-focus-return';
import { AboveKeyboard } from './AboveKeyboard';

const IOS_DISMISS_MS = 120;

/** iOS presents no dialog, picker or share sheet while the modal before it is still leaving. */
export function afterModalCloses(action: () => unknown): void {
  if (Platform.OS === 'ios') setTimeout(action, IOS_DISMISS_MS);
  else action();
}

let leavingCount = 0;

/** An overlay that takes another's place has to wait for it on iOS, or it would never appear. */
function useIsItsTurn(): boolean {
  const [isItsTurn, setItsTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (leavingCount === 0) setItsTurn(true);
    else afterModalCloses(() => setItsTurn(true));
    return () => {
      leavingCount += 1;
      afterModalCloses(() => (leavingCount -= 1));
    };
  }, []);
  return isItsTurn;
}

interface Props {
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  /** Needs a `zIndex`, to lie above the area that closes the overlay. */
  children: ReactNode;
}

/** Covers the app, and closes on a tap outside, on Escape, and on Android's or the browser's Back. */
export function Overlay({ label, onClose, style, children }: Props) {
  useBrowserBack(onClose);
  useFocusReturn();
  return (
    <Modal
      visible={useIsItsTurn()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={[styles.fill, style]}>
        {children}
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.outside} />
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  outside: { ...StyleSheet.absoluteFillObject, cursor: 'auto' },
});
