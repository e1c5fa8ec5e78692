import type { Item } from '@shift/domain/api/items';
import { partsOf } from '@shift/domain/shopping/amount';
import { useT } from '@/hooks/i18n';
import { useStockWording } from '@/hooks/stock-wording';

interface LineWording {
  /** 2 crates; 47 bottles; and for a note just 3 */
  amount(amount: number, item: Item | undefined): string;
  /** 3 kg in stock */
  stock(item: Item): string;
}

export function useLineWording(): LineWording {
  const t = useT();
  const wording = useStockWording();
  return {
    amount(amount, item) {
      const { packs, loose } = partsOf(amount, item?.packSize ?? null);
      return item && packs && !loose ? wording.packs(packs, item) : wording.amount(amount, item?.unit ?? '');
    },
    stock: ({ quantity, unit }) =>
      quantity === 0 ? t('shopping.out') : t('shopping.inStock', { amount: wording.amount(quantity, unit) }),
  };
}
