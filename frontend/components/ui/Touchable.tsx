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
import { PRESS_ON_SPACE } from './desktop-manners';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The base of everything that can be tapped. It shades itself while pressed or hovered. */
export function Touchable({ style, children, role = 'button', ...rest }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <Pressable role={role} style={[styles.clip, style]} {...PRESS_ON_SPACE} {...rest}>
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
  // The focus ring lies inside, where no card or scroller cuts it off.
  clip: { overflow: 'hidden', outlineOffset: -2 },
  shade: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
