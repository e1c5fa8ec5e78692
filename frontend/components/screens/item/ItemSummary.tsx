import type { Item } from '@shift/domain/api/items';
import { dotted } from '@shift/domain/i18n/dotted';
import { valueCents } from '@shift/domain/inventory/quantity';
import { areaNames, daysLeftText, supplyText } from '@/components/screens/inventory/item-texts';
import { StatusTag } from '@/components/screens/inventory/StatusTag';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAreas } from '@/hooks/areas';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useOutlooks } from '@/hooks/outlooks';
import { useStockWording } from '@/hooks/stock-wording';
import { useSuppliers } from '@/hooks/suppliers';
import { StockChart } from './StockChart';

export function ItemSummary({ item }: { item: Item }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const wording = useStockWording();
  const outlook = useOutlooks()(item);
  const areas = useAreas().data ?? [];
  const supplier = useSuppliers().data?.find(({ id }) => id === item.supplierId);
  const value = valueCents(item.quantity, item);

  const levels = dotted(
    item.minQuantity > 0 && t('inventory.min', { amount: item.minQuantity }),
    item.targetQuantity !== null && t('inventory.fillTo', { amount: item.targetQuantity }),
    areaNames(item, areas),
  );
  const buying = dotted(
    supplier?.name,
    supplyText(t, item),
    value !== null && t('inventory.worth', { value: format.money(value) }),
  );

  return (
    <>
      <Card>
        <Inline wrap justify="space-between">
          <Inline>
            <Text variant="heading">{wording.amount(item.quantity, item.unit)}</Text>
            <StatusTag item={item} outlook={outlook} />
          </Inline>
          {outlook && (
            <Stack gap="none">
              <Text variant="strong" color={outlook.runsOutFirst ? 'warning' : 'text'}>
                {daysLeftText(t, outlook)}
              </Text>
              {outlook.nextDelivery && (
                <Text variant="caption">
                  {t('inventory.nextDelivery', { day: format.relativeDay(outlook.nextDelivery, today) })}
                </Text>
              )}
            </Stack>
          )}
        </Inline>
        {levels + buying !== '' && <Text variant="caption">{`${levels}\n${buying}`.trim()}</Text>}
        <StockChart item={item} daysLeft={outlook?.daysLeft} />
      </Card>
      {item.needsCount && !item.archived && <Banner tone="info" text={t('inventory.recountHint')} />}
    </>
  );
}
