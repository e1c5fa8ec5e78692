import type { Item, ItemFields } from '@shift/domain/api/items';
import { findByName } from '@shift/domain/inventory/search';
import { unitFromText } from '@shift/domain/inventory/units';
import { useAllItems } from '@/hooks/items';
import { useStockWording } from '@/hooks/stock-wording';
import { refuse, useForm, type Form } from '@/hooks/use-form';

export type FilledItem = Omit<ItemFields, 'archived'> & { quantity: number };

export interface ItemValues extends Omit<FilledItem, 'quantity' | 'minQuantity'> {
  quantity: number | null;
  minQuantity: number | null;
}

export const BLANK_ITEM: ItemValues = {
  name: '',
  quantity: null,
  minQuantity: null,
  unit: '',
  targetQuantity: null,
  packSize: null,
  packUnit: '',
  packPriceCents: null,
  supplierId: null,
  areaIds: [],
  barcode: null,
};

export function valuesOf(item: Item): FilledItem {
  return { ...item, areaIds: item.placements.map(({ areaId }) => areaId) };
}

export function useItemForm(
  initial: ItemValues,
  save: (values: FilledItem) => Promise<void>,
  ownId?: string,
): Form<ItemValues> {
  const items = useAllItems().data ?? [];
  const wording = useStockWording();
  const unitOf = (text: string): string =>
    unitFromText(text, (unit) => [wording.unit(unit, 1), wording.unit(unit, 2)]);

  function filled(values: ItemValues): FilledItem {
    const namesake = findByName(items, values.name);
    const keepsName = ownId !== undefined && values.name === initial.name;
    if (namesake && namesake.id !== ownId && !keepsName)
      throw refuse('name', namesake.archived ? 'item_archived' : 'name_exists');
    const minQuantity = values.minQuantity ?? 0;
    if (values.targetQuantity !== null && values.targetQuantity < minQuantity)
      throw refuse('targetQuantity', 'target_below_minimum');
    return {
      ...values,
      minQuantity,
      name: values.name.trim(),
      quantity: values.quantity ?? 0,
      unit: unitOf(values.unit),
      packUnit: unitOf(values.packUnit),
      barcode: values.barcode?.trim() || null,
    };
  }

  return useForm('POST /inventory/items', {
    initial,
    toBody: filled,
    onSubmit: (_, values) => save(filled(values)),
  });
}
