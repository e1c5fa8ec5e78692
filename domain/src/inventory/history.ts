import type { Movement } from '../api/items';
import { DAY_MS, msBetween, type Instant } from '../calendar';
import { openingBalance, replay } from './ledger';
import { subtract } from './quantity';

const CHART_DAYS = 28;

/** The latest stretch of an item's ledger. */
export interface History {
  /** The quantity before the oldest of the movements. */
  opening: number;
  /** Newest first. */
  movements: Movement[];
  /** There is nothing older. */
  isWhole: boolean;
}

const closingOf = ({ opening, movements }: History): number => movements[0]?.quantity ?? opening;

/** Adds a movement, or replaces the one with its id. */
export function withEntry(history: History, entry: Omit<Movement, 'expected' | 'quantity'>): History {
  const { entries } = replay(openingBalance(history.opening), [...history.movements, entry]);
  return { ...history, movements: entries.reverse() };
}

export function withUndone(history: History, id: string, undoneAt: Instant): History {
  const movement = history.movements.find((candidate) => candidate.id === id);
  return movement ? withEntry(history, { ...movement, undoneAt }) : history;
}

/** What undoing a movement adds to today's quantity: nothing, if a count came after it. */
export function undoEffect(history: History, { id, occurredAt }: Movement): number {
  return subtract(closingOf(withUndone(history, id, occurredAt)), closingOf(history));
}

export interface CurvePoint {
  /** From now, so negative in the past. */
  days: number;
  quantity: number;
}

/** The last weeks, oldest first. A delivery is a step, while use is spread over the time since the movement before. */
export function stockCurve(history: History, now: Instant): CurvePoint[] {
  const points = history.movements
    .map((movement) => ({ ...movement, days: Math.min(0, msBetween(now, movement.occurredAt) / DAY_MS) }))
    .filter(({ undoneAt, days }) => !undoneAt && days >= -CHART_DAYS)
    .reverse()
    .flatMap(({ kind, days, expected, quantity }) => [
      ...(kind === 'receive' ? [{ days, quantity: expected }] : []),
      { days, quantity },
    ]);
  return [...points, { days: 0, quantity: closingOf(history) }];
}
