import { createStockWording, type StockWording } from '@shift/domain/inventory/wording';
import { useMemo } from 'react';
import { useFormat, useT } from './i18n';

export function useStockWording(): StockWording {
  const t = useT();
  const format = useFormat();
  return useMemo(() => createStockWording(t, format), [t, format]);
}
