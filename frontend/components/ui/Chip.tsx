import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
const UNSEEN_EDGE = (TOUCH_SIZE - CHIP_HEIGHT) / 2;

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface Named {
  id: string;
  name: string;
}

export const optionOf = ({ id, name }: Named): Option<string> => ({ value: id, label: name });

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  iconColor?: keyof Colors;
  /** `menu-down` on a chip that opens a choice, `close` on a filter that a tap removes. */
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected = false,
  icon,
  iconColor,
  trailingIcon,
  role = 'button',
  accessibilityLabel,
  disabled,
}: ChipProps) {
  const { colors } = useTheme();
  const ink = selected ? 'onContainer' : 'text';
  const look = selected
    ? { backgroundColor: colors.container, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.chip, disabled && styles.faded]}>
      <View style={[styles.ground, look]} />
      <Touchable
        role={role}
        aria-label={accessibilityLabel ?? label}
        aria-checked={role === 'button' ? undefined : selected}
        disabled={disabled}
        onPress={onPress}
        style={styles.target}
      >
        {icon && <Icon name={icon} size={18} color={iconColor ?? ink} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
      </Touchable>
    </View>
  );
}

/** One line of chips that scrolls sideways. With `bleed`, it runs through the page's margins. */
export function ChipRow({ bleed, children }: { bleed?: boolean; children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, bleed ? styles.bleeding : styles.bounded]}
      contentContainerStyle={[styles.rowContent, bleed && styles.margins]}
    >
      {children}
    </ScrollView>
  );
}

interface FilterChipsProps<Value> {
  options: readonly (Option<Value> & { iconColor?: keyof Colors })[];
  value: Value;
  onChange: (value: Value) => void;
  bleed?: boolean;
}

/** One of a few: filters and tabs. */
export function FilterChips<Value extends string | number | null>({
  options,
  value,
  onChange,
  bleed,
}: FilterChipsProps<Value>) {
  return (
    <ChipRow bleed={bleed}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          role="radio"
          selected={own === value}
          onPress={() => onChange(own)}
          {...option}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  // Behind the target, which is taller, so that the shade of a press lies over it.
  ground: {
    ...StyleSheet.absoluteFillObject,
    marginVertical: UNSEEN_EDGE,
    borderWidth: 1,
    borderRadius: RADIUS.s,
  },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: SPACE.m + 1,
    // Unlike padding, a border stays clear of the shade.
    borderTopWidth: UNSEEN_EDGE,
    borderBottomWidth: UNSEEN_EDGE,
    borderColor: 'transparent',
    borderRadius: RADIUS.s + 2,
  },
  label: { flexShrink: 1 },
  faded: { opacity: 0.6 },
  row: { flexGrow: 0, flexShrink: 0 },
  bounded: { maxWidth: '100%' },
  bleeding: { marginHorizontal: -SPACE.l },
  margins: { paddingHorizontal: SPACE.l },
  rowContent: { gap: SPACE.s, alignItems: 'center' },
});
