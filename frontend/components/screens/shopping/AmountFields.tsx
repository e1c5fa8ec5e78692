import type { Item } from '@shift/domain/api/items';
import { add, MAX_QUANTITY } from '@shift/domain/inventory/quantity';
import { packUnitOf } from '@shift/domain/inventory/units';
import { amountOf, type AmountParts } from '@shift/domain/shopping/amount';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '@/components/forms/NumberField';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';
import { refuse, type Form } from '@/hooks/use-form';

const MAX_DIGITS = 12;

const mainFieldOf = (item: Item | undefined): keyof AmountParts => (item?.packSize ? 'packs' : 'loose');

/** The amount that the fields come to. One that is out of range is refused at the first field. */
export function typedAmount(parts: AmountParts, item: Item | undefined, { mayBeZero = false } = {}): number {
  const amount = amountOf(parts, item?.packSize ?? null);
  if (amount < 0 || (amount === 0 && !mayBeZero)) throw refuse(mainFieldOf(item), 'amount_needed');
  if (amount > MAX_QUANTITY) throw refuse(mainFieldOf(item), 'out_of_range');
  return amount;
}

/** Whole packs plus loose units, or just the amount where there is no pack. */
export function AmountFields({ form, item }: { form: Form<AmountParts>; item: Item | undefined }) {
  const t = useT();
  const wording = useStockWording();
  const [packs, loose] = useWatch({ control: form.control, name: ['packs', 'loose'] });
  const main = mainFieldOf(item);
  const count = { packs, loose }[main] ?? 0;
  const step = (by: number): void => form.setValue(main, Math.max(0, add(count, by)), { shouldDirty: true });

  return (
    <>
      <Inline align="flex-start">
        <View style={styles.step}>
          <IconButton
            tinted
            icon="minus"
            label={t('shopping.less')}
            disabled={count <= 0}
            onPress={() => step(-1)}
          />
        </View>
        <Stack grow>
          <NumberField
            form={form}
            name={main}
            label={t('shopping.amount')}
            suffix={item && wording.unit(item.packSize ? packUnitOf(item) : item.unit, count)}
            maxLength={MAX_DIGITS}
          />
        </Stack>
        <View style={styles.step}>
          <IconButton tinted icon="plus" label={t('shopping.more')} onPress={() => step(1)} />
        </View>
      </Inline>
      {item?.packSize ? (
        <Inline gap="l">
          <Stack grow>
            <NumberField form={form} name="loose" label={t('shopping.loose')} maxLength={MAX_DIGITS} />
          </Stack>
          <Text variant="strong" aria-live="polite" style={styles.total}>
            = {wording.amount(amountOf({ packs, loose }, item.packSize), item.unit)}
          </Text>
        </Inline>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  step: { marginTop: SPACE.m },
  total: { flex: 1 },
});
