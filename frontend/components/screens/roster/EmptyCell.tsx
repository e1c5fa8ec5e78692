import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_SIZE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import { useRosterTools, type Slot } from './roster-context';

/** Where a tap adds a shift. */
export function EmptyCell({ date, memberId }: Omit<Slot, 'shift'>) {
  const t = useT();
  const day = useFormat().date(date, 'day');
  const { colors } = useTheme();
  const { nameOf, open } = useRosterTools();
  return (
    <Touchable
      aria-label={
        memberId
          ? t('roster.addFor', { name: nameOf(memberId), date: day })
          : t('roster.addOn', { date: day })
      }
      onPress={() => open({ date, memberId })}
      style={[styles.cell, !memberId && { backgroundColor: colors.background }]}
    >
      <Icon name="plus" size={20} color={memberId ? 'border' : 'primary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.s,
  },
});
