import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';
import { RADIUS, SPACE, type Colors } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { present, type Optional } from './optional';
import { Text } from './Text';
import { Touchable } from './Touchable';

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

export function OverflowMenu({ items, label, icon = 'dots-vertical', color, header, badge }: Props) {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  const shown = present(items);
  if (shown.length === 0) return null;

  function choose(item: MenuItem): void {
    setOpen(false);
    item.onPress();
  }

  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setOpen(false)}
      anchorPosition="bottom"
      overlayAccessibilityLabel={t('common.close')}
      contentStyle={styles.menu}
      anchor={
        <IconButton
          icon={icon}
          color={color}
          badge={badge}
          label={label ?? t('common.more')}
          onPress={() => setOpen(true)}
        />
      }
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
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: RADIUS.m, minWidth: 220, maxWidth: 320 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 48,
    paddingHorizontal: SPACE.l,
  },
  label: { flexShrink: 1 },
});
