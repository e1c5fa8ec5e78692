import { StockAtHand } from '@/components/screens/inventory/StockAtHand';
import { ShoppingAtHand } from '@/components/screens/shopping/ShoppingAtHand';
import { useCan } from '@/hooks/session';

/** Shows nothing. It fetches ahead what is needed where there is no signal. */
export function CellarKit() {
  const can = useCan();
  return (
    <>
      <StockAtHand />
      {can('inventory') && <ShoppingAtHand />}
    </>
  );
}
