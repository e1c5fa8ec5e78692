import type { Item } from '@shift/domain/api/items';
import { tapStepOf } from '@shift/domain/inventory/units';
import { createContext, memo, use } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';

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

/** A tap changes the number at once, while the list around it, which has thousands of rows to regroup, follows. */
export const FreshItems = createContext<readonly Item[]>([]);

export function Stepper({ item, actions }: Props) {
  return <Buttons item={use(FreshItems).find(({ id }) => id === item.id) ?? item} actions={actions} />;
}

const Buttons = memo(function Buttons({ item, actions }: Props) {
  const t = useT();
  const wording = useStockWording();
  const { name, quantity, unit } = item;
  const number = useFormat().number(quantity);
  const step = tapStepOf(unit);
  return (
    <>
      <IconButton
        tinted
        icon="minus"
        label={t('inventory.less', { name })}
        disabled={quantity === 0}
        onPress={() => actions.onStep(item, -Math.min(step, quantity))}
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
        <IconButton
          tinted
          icon="plus"
          label={t('inventory.more', { name })}
          onPress={() => actions.onStep(item, step)}
        />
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
