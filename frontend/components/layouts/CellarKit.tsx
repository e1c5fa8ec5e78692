import { useEffect } from 'react';
import { StockAtHand } from '@/components/screens/inventory/StockAtHand';
import { ShoppingAtHand } from '@/components/screens/shopping/ShoppingAtHand';
import { useCan } from '@/hooks/session';
import { client } from '@/services/client';

/** Shows nothing. It fetches ahead what is needed where there is no signal. */
export function CellarKit() {
  const can = useCan();
  useEffect(() => void client.cache.restoreRecent().catch(() => undefined), []);
  return (
    <>
      <StockAtHand />
      {can('inventory') && <ShoppingAtHand />}
    </>
  );
}
