import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { RADIUS, RAISED_SHADOW, SPACE, type Colors } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { present, type Optional } from './optional';
import { afterModalCloses, Overlay } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MENU_WIDTH = 260;

export interface MenuItem {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
  danger?: boolean;
}

interface Props {
  items: readonly Optional<MenuItem>[];
  label?: string;
  icon?: IconName;
  color?: keyof Colors;
  header?: ReactNode;
  badge?: number;
}

/** Not Paper's `Menu`, which takes the focus from whatever is being typed a moment after it is mounted. */
export function OverflowMenu({ items, label, icon = 'dots-vertical', color, header, badge }: Props) {
  const t = useT();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const anchor = useRef<View>(null);
  const [place, setPlace] = useState<ViewStyle | null>(null);
  const shown = present(items);
  if (shown.length === 0) return null;

  const name = label ?? t('common.more');
  const close = (): void => setPlace(null);

  function open(): void {
    anchor.current?.measureInWindow((x, measuredY, width, height) => {
      // Android measures from below the status bar, which the overlay covers.
      const y = measuredY + (StatusBar.currentHeight ?? 0);
      const right = Math.min(Math.max(SPACE.s, window.width - x - width), window.width - MENU_WIDTH);
      const roomBelow = window.height - y - height;
      setPlace(
        roomBelow > y
          ? { right, top: y + height, maxHeight: roomBelow }
          : { right, bottom: window.height - y, maxHeight: y },
      );
    });
  }

  function choose(item: MenuItem): void {
    close();
    afterModalCloses(item.onPress);
  }

  return (
    <View ref={anchor} collapsable={false}>
      <IconButton icon={icon} color={color} badge={badge} label={name} onPress={open} />
      {place && (
        <Overlay label={name} onClose={close}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={[styles.menu, place, { backgroundColor: colors.surface }]}
            contentContainerStyle={styles.items}
          >
            {header}
            {shown.map((item) => (
              <Touchable key={item.label} onPress={() => choose(item)} style={styles.item}>
                {item.icon && <Icon name={item.icon} color={item.danger ? 'danger' : 'muted'} />}
                <Text color={item.danger ? 'danger' : 'text'} style={styles.label}>
                  {item.label}
                </Text>
              </Touchable>
            ))}
          </ScrollView>
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    zIndex: 1,
    width: MENU_WIDTH,
    borderRadius: RADIUS.m,
    boxShadow: RAISED_SHADOW,
  },
  items: { paddingVertical: SPACE.s },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 48,
    paddingHorizontal: SPACE.l,
  },
  label: { flexShrink: 1 },
});
