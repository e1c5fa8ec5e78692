import type { Item } from '@shift/domain/api/items';
import type { ShoppingLine, WantedLine } from '@shift/domain/api/shopping';
import { amountToList } from '@shift/domain/inventory/reorder';
import { SHOPPING_LIMITS } from '@shift/domain/shopping/limits';
import { lowItemsToList } from '@shift/domain/shopping/list';
import { enqueue, newId } from '@/services/client';
import { t } from '@/services/i18n';
import type { QueuedEdit } from '@/services/outbox/editing';
import { toast, TOAST_MS } from '@/services/toast';

type NewLine = Pick<WantedLine, 'id' | 'amount'> & Partial<ShoppingLine>;

/** A booking waits in the queue for as long as its Undo shows. */
export const BOOKING_HOLD_MS = TOAST_MS + 500;

export const wantedOf = ({ id, itemId, text, amount, supplierId }: ShoppingLine): WantedLine => ({
  id,
  itemId,
  text,
  amount,
  supplierId,
});

export function offerUndoOfBooking(label: string, booking: QueuedEdit): void {
  const undo = async (): Promise<void> => {
    if (!(await booking.withdraw())) toast.error(t('shopping.tooLateToUndo'));
  };
  toast.show(label, { onUndo: () => void undo() });
}

function putLines(lines: NewLine[], label: string): void {
  enqueue('POST /shopping-list/lines', { body: { lines } }, { label });
}

/** Gives the edit's label. */
function takeOff(lines: readonly NewLine[]): string {
  const label = t('shopping.cleared', { count: lines.length });
  const refs = lines.map(({ id, itemId }) => ({ id, itemId }));
  enqueue('POST /shopping-list/clear', { body: { lines: refs } }, { label });
  return label;
}

function addLines(lines: NewLine[], label: string): void {
  putLines(lines, label);
  toast.show(label, { onUndo: () => takeOff(lines) });
}

/** An item that is listed already gets the amount on top. */
export function addItemToList(item: Item, amount: number = amountToList(item)): void {
  const line = { id: newId(), itemId: item.id, amount };
  if (!item.onShoppingList) return addLines([line], t('shopping.added', { name: item.name }));
  const label = t('shopping.raised', { name: item.name });
  offerUndoOfBooking(
    label,
    enqueue('POST /shopping-list', { body: line }, { label, holdMs: BOOKING_HOLD_MS }),
  );
}

export function addNoteToList(text: string): void {
  addLines([{ id: newId(), text, amount: 1 }], t('shopping.added', { name: text }));
}

export function addLowItemsToList(items: readonly Item[]): void {
  const lines = lowItemsToList(items)
    .slice(0, SHOPPING_LIMITS.linesPerCall)
    .map((line) => ({ ...line, id: newId() }));
  if (lines.length === 0) toast.show(t('shopping.lowCovered'));
  else addLines(lines, t('shopping.addedLow', { count: lines.length }));
}

export function changeLine(
  { id, itemId, updatedAt }: ShoppingLine,
  changes: Partial<Pick<ShoppingLine, 'amount' | 'supplierId' | 'ticked'> & { text: string }>,
  name: string,
): void {
  const options = { label: t('shopping.changed', { name }), seenVersion: updatedAt };
  enqueue('PATCH /shopping-list/:id', { params: { id }, body: { ...changes, itemId } }, options);
}

export function clearLines(lines: readonly ShoppingLine[]): void {
  const label = takeOff(lines);
  const restored = lines.map((line) => ({ ...wantedOf(line), ticked: line.ticked }));
  toast.show(label, { onUndo: () => putLines(restored, t('shopping.addedLow', { count: lines.length })) });
}

/** `alreadyCounted` holds the answers, by item, for goods that a count may have included. */
export function finishShopping(
  ticked: readonly ShoppingLine[],
  alreadyCounted: Record<string, boolean> = {},
): void {
  const lines = ticked.map(({ id, itemId, amount }) => ({
    id,
    itemId,
    amount,
    alreadyCounted: alreadyCounted[itemId ?? ''],
  }));
  const label = t('shopping.finished', { count: lines.length });
  offerUndoOfBooking(
    label,
    enqueue('POST /shopping-list/finish', { body: { lines } }, { label, holdMs: BOOKING_HOLD_MS }),
  );
}
