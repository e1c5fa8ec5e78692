import { useOrders } from '@/hooks/orders';
import { useShoppingList } from '@/hooks/shopping-list';
import { useSuppliers } from '@/hooks/suppliers';

/** Keeps the list and the orders on the device, so that they open in a shop or a cellar without a signal. */
export function ShoppingAtHand() {
  useShoppingList();
  useSuppliers();
  useOrders();
  return null;
}
