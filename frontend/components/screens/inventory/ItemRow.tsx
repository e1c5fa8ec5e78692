import type { Item } from '@shift/domain/api/items';
import { dotted } from '@shift/domain/i18n/dotted';
import type { Outlook } from '@shift/domain/inventory/forecast';
import { router } from 'expo-router';
import { memo } from 'react';
import { Row } from '@/components/lists/Row';
import { useT } from '@/hooks/i18n';
import { daysLeftText, supplyText } from './item-texts';
import { StatusTag } from './StatusTag';
import { Stepper, type StepperActions } from './Stepper';

const NOTEWORTHY_DAYS = 3;

interface Props {
  item: Item;
  outlook: Outlook | null;
  actions: StepperActions;
}

export const ItemRow = memo(function ItemRow({ item, outlook, actions }: Props) {
  const t = useT();
  const isCovered = item.onOrder > 0 || item.onShoppingList;
  const isEnding = outlook && (outlook.runsOutFirst || outlook.daysLeft <= NOTEWORTHY_DAYS);
  return (
    <Row
      title={item.name}
      tag={<StatusTag item={item} outlook={outlook} />}
      subtitle={dotted(
        item.minQuantity > 0 && t('inventory.min', { amount: item.minQuantity }),
        isEnding && !isCovered ? daysLeftText(t, outlook) : supplyText(t, item),
      )}
      onPress={() => router.push(`/inventory/${item.id}`)}
      actions={!item.archived && <Stepper item={item} actions={actions} />}
    />
  );
});
