import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Item, Movement } from '@shift/domain/api/items';
import { undoEffect, type History } from '@shift/domain/inventory/history';
import { balanceAfter, movementForTaps, signedAmount } from '@shift/domain/inventory/ledger';
import { add, subtract } from '@shift/domain/inventory/quantity';
import type { StockWording } from '@shift/domain/inventory/wording';
import { remembered } from '@shift/domain/remembered';
import { useMemo } from 'react';
import { enqueue, newId } from '@/services/client';
import { t } from '@/services/i18n';
import type { QueuedEdit } from '@/services/outbox/editing';
import { toast } from '@/services/toast';
import { BOOKING_HOLD_MS, offerUndoOfBooking } from './shopping';
import { happeningNow, type QueuedUndo } from './stock-previews';
import { useStockWording } from './stock-wording';

/** Taps that follow each other within this time are one run. */
const TAP_RUN_MS = 1500;

type Body = BodyOf<'POST /inventory/movements'>;
export type Booking = Pick<Body, 'kind' | 'amount' | 'reason'>;

export interface Movements {
  book(item: Item, booking: Booking): void;
  /** A negative step is a use, and a positive one a delivery. */
  tap(item: Item, step: number): void;
  undo(item: Item, movement: Movement, history: History): void;
}

function queueUndo(item: Item, id: string, change: number, holdMs?: number): QueuedEdit {
  const input: QueuedUndo = { params: { id }, effect: { itemId: item.id, change } };
  return enqueue('POST /inventory/movements/:id/undo', input, {
    label: `${item.name}: ${t('inventory.undone')}`,
    holdMs,
  });
}

function createMovements(wording: StockWording): Movements {
  const labelOf = ({ name, unit }: Item, { kind, amount }: Booking): string =>
    `${name}: ${t(`inventory.booked.${kind}`, { amount: wording.amount(amount, unit) })}`;

  function offerUndo(item: Item, body: Body, edit: QueuedEdit, change: number): void {
    const undo = async (): Promise<void> => {
      if (!(await edit.withdraw()) && body.id) queueUndo(item, body.id, change);
    };
    toast.show(labelOf(item, body), { onUndo: () => void undo() });
  }

  return {
    book(item, booking) {
      const body = { ...booking, ...happeningNow(), id: newId(), itemId: item.id };
      const edit = enqueue('POST /inventory/movements', { body }, { label: labelOf(item, body) });
      offerUndo(item, body, edit, subtract(item.quantity, balanceAfter(item, body).quantity));
    },

    tap(item, step) {
      const stamp = { ...happeningNow(), id: newId(), itemId: item.id };
      const runOf = (net: number): { input: { body: Body }; label: string } | null => {
        const movement = movementForTaps(net);
        return movement && { input: { body: { ...movement, ...stamp } }, label: labelOf(item, movement) };
      };
      const single = runOf(step);
      if (!single) return;
      let run: typeof single | null = single;
      // The queue merges at once and again when it stores. The same result both times spares the screen a render.
      const into = remembered(
        (earlier: { body: Body }) => (run = runOf(add(signedAmount(earlier.body), step))),
      );
      const edit = enqueue('POST /inventory/movements', single.input, {
        label: single.label,
        holdMs: TAP_RUN_MS,
        merge: { key: item.id, into },
      });
      if (run) offerUndo(item, run.input.body, edit, -signedAmount(run.input.body));
      else toast.hide();
    },

    undo(item, movement, history) {
      const edit = queueUndo(item, movement.id, undoEffect(history, movement), BOOKING_HOLD_MS);
      offerUndoOfBooking(t('inventory.undone'), edit);
    },
  };
}

export function useMovements(): Movements {
  const wording = useStockWording();
  return useMemo(() => createMovements(wording), [wording]);
}

export function reportRunningOut({ id, name }: Item, left: number): void {
  const label = t('runningOut.reported', { name });
  enqueue(
    'POST /inventory/items/:id/running-out',
    { params: { id }, body: { ...happeningNow(), id: newId(), left } },
    { label },
  );
  toast.show(label);
}
