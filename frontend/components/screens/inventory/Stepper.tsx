import type { Item } from '@shift/domain/api/items';
import { add } from '@shift/domain/inventory/quantity';
import { tapStepOf } from '@shift/domain/inventory/units';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';
import { useInstantRow } from '@/hooks/use-instant-row';

const SMALL_PRINT_FROM = 6;

export interface StepperActions {
  /** Without it, stock can only be taken out. */
  canManage: boolean;
  onStep(item: Item, step: number): void;
  onNumber(item: Item): void;
}

interface Props {
  item: Item;
  actions: StepperActions;
}

export const Stepper = memo(function Stepper({ item: known, actions }: Props) {
  const [item, change] = useInstantRow(known);
  const t = useT();
  const wording = useStockWording();
  const { name, quantity, unit } = item;
  const number = useFormat().number(quantity);
  const step = tapStepOf(unit);
  const stepBy = (amount: number): void =>
    change({ quantity: add(quantity, amount) }, () => actions.onStep(item, amount));
  return (
    <>
      <IconButton
        tinted
        icon="minus"
        label={t('inventory.less', { name })}
        disabled={quantity === 0}
        onPress={() => stepBy(-Math.min(step, quantity))}
      />
      <Touchable
        aria-label={`${name}: ${wording.amount(quantity, unit)}`}
        onPress={() => actions.onNumber(item)}
        style={styles.number}
      >
        <Text variant={number.length >= SMALL_PRINT_FROM ? 'strong' : 'title'} style={styles.digits}>
          {number}
        </Text>
        {unit !== '' && (
          <Text variant="small" color="muted" numberOfLines={1} style={styles.unit}>
            {wording.unit(unit, quantity)}
          </Text>
        )}
      </Touchable>
      {actions.canManage && (
        <IconButton tinted icon="plus" label={t('inventory.more', { name })} onPress={() => stepBy(step)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  number: {
    minWidth: 62,
    marginHorizontal: -SPACE.xs,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.s,
  },
  digits: { lineHeight: 22 },
  unit: { maxWidth: 62, fontFamily: FONTS.regular },
});
