import { Pressable, StyleSheet, View } from 'react-native';
import { usePaints } from '@/hooks/paints';
import type { TouchableProps } from './touchable-props';

/** The base of everything that can be tapped. It shades itself while pressed. */
export function Touchable({
  onPress,
  hasTooltip,
  style,
  children,
  role = 'button',
  ...rest
}: TouchableProps) {
  const { grounds } = usePaints();
  return (
    <Pressable role={role} onPress={() => onPress()} style={[styles.clip, style]} {...rest}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[styles.shade, grounds.pressed]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  shade: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
