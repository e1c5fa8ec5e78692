import { createElement } from 'react';
import { create } from 'react-test-renderer';
import { useAllItems } from '@/hooks/items';
import { reportRunningOut, useMovements } from '@/hooks/movements';
import * as orders from '@/hooks/orders';
import * as shifts from '@/hooks/shifts';
import * as shopping from '@/hooks/shopping';
import { useShoppingList } from '@/hooks/shopping-list';
import { toastStore } from '@/services/toast';
import { WEEK } from './week';

export { client } from '@/services/client';

/** Mounts the app's own hooks. Each render reports what they show, and what its buttons would call. */
export function mount(onRender) {
  function Screens() {
    const shown = {
      items: useAllItems().data,
      lines: useShoppingList().data,
      orders: orders.useOrders().data,
      shifts: shifts.useShifts(WEEK).data,
    };
    const offeredUndo = () => toastStore.getState().current.onUndo;
    onRender(shown, { ...useMovements(), ...shopping, ...orders, ...shifts, reportRunningOut, offeredUndo });
    return null;
  }
  return create(createElement(Screens));
}
