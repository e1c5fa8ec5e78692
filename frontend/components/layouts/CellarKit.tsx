import { StockAtHand } from '@/components/screens/inventory/StockAtHand';
import { ShoppingAtHand } from '@/components/screens/shopping/ShoppingAtHand';

/** Shows nothing. It fetches ahead what those who manage the stock need where there is no signal. */
export default function CellarKit() {
  return (
    <>
      <StockAtHand />
      <ShoppingAtHand />
    </>
  );
}
