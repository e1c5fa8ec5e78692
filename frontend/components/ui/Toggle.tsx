import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** With the side padding of a row, for use in `Rows`. */
  inset?: boolean;
}

/** A switch whose whole line is the target. */
export function Toggle({ label, hint, value, onChange, disabled, inset }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.line, inset && styles.inset, disabled && styles.disabled]}
    >
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
      <View
        style={[
          styles.track,
          value
            ? [styles.on, { backgroundColor: colors.primary, borderColor: colors.primary }]
            : { backgroundColor: colors.tint, borderColor: colors.outline },
        ]}
      >
        <View
          style={[
            styles.thumb,
            value && styles.largeThumb,
            { backgroundColor: value ? colors.surface : colors.outline },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 52,
    paddingVertical: SPACE.xs,
  },
  inset: { minHeight: 60, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  disabled: { opacity: 0.5 },
  track: {
    width: 52,
    height: 32,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  on: { alignItems: 'flex-end', paddingHorizontal: 2 },
  thumb: { width: 16, height: 16, borderRadius: RADIUS.pill },
  largeThumb: { width: 24, height: 24 },
});
