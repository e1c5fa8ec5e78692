import { useAreas } from '@/hooks/areas';
import { useItemsOnDevice } from '@/hooks/items';
import { useCountedParts, useLastStocktake } from '@/hooks/stocktake';

/** Keeps all that a stocktake needs on the device, so that it can begin where there is no signal. */
export function StockAtHand() {
  useItemsOnDevice();
  useAreas();
  useCountedParts();
  useLastStocktake();
  return null;
}
