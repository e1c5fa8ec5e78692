import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, RADIUS, SPACE, TOUCH_SIZE, type Colors } from '@/constants/theme';

export interface BlockProps {
  /** The first stands out. Empty ones are left out. */
  lines: (string | false)[];
  icon?: IconName;
  iconColor?: keyof Colors;
  accessibilityLabel?: string;
  onPress?: () => void;
  /** Buttons, for a block that is not one itself. */
  children?: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** The shape that shifts and markers share. */
export function Block({ lines, icon, iconColor, accessibilityLabel, onPress, children, style }: BlockProps) {
  const [title, ...details] = lines.filter(Boolean);
  const content = (
    <>
      <View style={styles.texts}>
        <Text variant="small" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {details.map((detail, index) => (
          <View key={index} style={styles.line}>
            {icon && index === details.length - 1 && <Icon name={icon} size={14} color={iconColor} />}
            <Text variant="small" color="muted" numberOfLines={1} style={styles.detail}>
              {detail}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.block, style]}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.block, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: TOUCH_SIZE,
    borderRadius: RADIUS.s,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 80, paddingHorizontal: 5, paddingVertical: SPACE.xs },
  title: { fontSize: 13, lineHeight: 17 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  detail: { flexShrink: 1, fontFamily: FONTS.semiBold },
});
