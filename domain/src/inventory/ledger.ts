import type { Instant } from '../calendar';
import { can, type Actor } from '../permissions';
import { add, subtract } from './quantity';

export const MOVEMENT_KINDS = ['count', 'use', 'waste', 'receive'] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

export const WASTE_REASONS = ['expired', 'spoiled', 'spilled', 'broken', 'mistake', 'other'] as const;
export type WasteReason = (typeof WASTE_REASONS)[number];

export interface LedgerEntry {
  id: string;
  kind: MovementKind;
  amount: number;
  occurredAt: Instant;
  undoneAt?: Instant | null;
}

/** All that the ledger must remember to go on from a point. */
export interface Balance {
  quantity: number;
  /** More was taken out than the books held, and nobody has counted since. */
  needsCount: boolean;
  countedAt: Instant | null;
}

/** Anyone may take stock out; the other kinds need the `inventory` permission. */
export function takesOut(kind: MovementKind): boolean {
  return kind === 'use' || kind === 'waste';
}

export function mayUndo(member: Actor, movement: { memberId: string | null }): boolean {
  return movement.memberId === member.id || can(member, 'inventory');
}

export function openingBalance(quantity: number): Balance {
  return { quantity, needsCount: false, countedAt: null };
}

/** The order in which movements happened. Ids break ties, as they do in the database. */
export function inLedgerOrder(
  a: Pick<LedgerEntry, 'id' | 'occurredAt'>,
  b: Pick<LedgerEntry, 'id' | 'occurredAt'>,
): number {
  if (a.occurredAt !== b.occurredAt) return a.occurredAt < b.occurredAt ? -1 : 1;
  return Number(a.id > b.id) - Number(a.id < b.id);
}

export function balanceAfter(
  { quantity, needsCount, countedAt }: Balance,
  entry: Omit<LedgerEntry, 'id'>,
): Balance {
  if (entry.undoneAt) return { quantity, needsCount, countedAt };
  if (entry.kind === 'count')
    return { quantity: entry.amount, needsCount: false, countedAt: entry.occurredAt };
  if (entry.kind === 'receive') return { quantity: add(quantity, entry.amount), needsCount, countedAt };
  const left = subtract(quantity, entry.amount);
  return { quantity: Math.max(left, 0), needsCount: needsCount || left < 0, countedAt };
}

/** An entry with the quantity before it and the balance after it. */
export type Replayed<Entry> = Entry & Balance & { expected: number };

/** Plays the entries from a balance on, in the order in which they happened and each id once. */
export function replay<Entry extends LedgerEntry>(
  start: Balance,
  entries: readonly Entry[],
): { entries: Replayed<Entry>[]; balance: Balance } {
  const ordered = [...new Map(entries.map((entry) => [entry.id, entry])).values()].sort(inLedgerOrder);
  let balance = start;
  const replayed = ordered.map((entry) => {
    const expected = balance.quantity;
    balance = balanceAfter(balance, entry);
    return { ...entry, ...balance, expected };
  });
  return { entries: replayed, balance };
}

/** What a use, a waste or a delivery adds to the stock. */
export function signedAmount({ kind, amount }: Pick<LedgerEntry, 'kind' | 'amount'>): number {
  return takesOut(kind) ? -amount : amount;
}

/** The one movement that a run of − and + taps comes to, or null when they cancel out. */
export function movementForTaps(net: number): Pick<LedgerEntry, 'kind' | 'amount'> | null {
  return net === 0 ? null : { kind: net < 0 ? 'use' : 'receive', amount: Math.abs(net) };
}
