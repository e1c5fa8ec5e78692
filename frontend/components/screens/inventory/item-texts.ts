import type { Area, Item } from '@shift/domain/api/items';
import type { Outlook } from '@shift/domain/inventory/forecast';
import { positionIn } from '@shift/domain/inventory/shelves';
import type { Translate } from '@/services/i18n';

export function daysLeftText(t: Translate, { daysLeft }: Outlook): string {
  return daysLeft === 0 ? t('inventory.underADay') : t('inventory.daysLeft', { count: daysLeft });
}

export function areaNames(item: Item, areas: readonly Area[]): string {
  return areas
    .filter(({ id }) => positionIn(id, item) !== undefined)
    .map(({ name }) => name)
    .join(', ');
}

/** Whether more is on its way. */
export function supplyText(t: Translate, item: Item): string | null {
  if (item.onOrder > 0) return t('inventory.onOrder', { amount: item.onOrder });
  if (item.onShoppingList) return t('inventory.onList');
  return item.low ? t('inventory.notOnList') : null;
}
