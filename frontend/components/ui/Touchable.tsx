import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/hooks/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The base of everything that can be tapped. It shades itself while pressed or hovered. */
export function Touchable({ style, children, role = 'button', ...rest }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <Pressable role={role} style={[styles.clip, style]} {...rest}>
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View style={[styles.shade, { backgroundColor: pressed ? colors.pressed : colors.hovered }]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  shade: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
