import {
  addDays,
  addMs,
  DAY_MS,
  instantAt,
  localDate,
  msBetween,
  weekday,
  type Instant,
  type LocalDate,
} from '../calendar';
import { inLedgerOrder, type LedgerEntry } from './ledger';

export const FORECAST = {
  /** How far back counts are used: four weekly counts and the slack of one that came late. */
  windowDays: 30,
  /** The most counts and deliveries that one estimate reads, so that its cost has a ceiling. */
  maxEntries: 120,
  /** A week of history, so that a weekend is in it, less the slack of counting earlier in the day. */
  minHistoryDays: 6.5,
  /** Without a count for this long, the books say too little about the shelf. */
  staleDays: 21,
  /** Beyond this, "days left" is no news. */
  horizonDays: 60,
} as const;

export interface Forecast {
  dailyUse: number | null;
  /** When the last count and the deliveries since will be used up. */
  runsOutAt: Instant | null;
}

const NO_FORECAST: Forecast = { dailyUse: null, runsOutAt: null };
const MAX_COVER_DAYS = 3650;

const days = (earlier: Instant, later: Instant): number => msBetween(earlier, later) / DAY_MS;

/** What vanished between counts, per day. A stretch in which stock grew unexplained hides a delivery, and is left out. */
function estimateDailyUse(history: readonly LedgerEntry[]): number | null {
  let [used, observedDays, received] = [0, 0, 0];
  let lastCount: LedgerEntry | undefined;
  for (const entry of history) {
    if (entry.kind === 'receive') received += entry.amount;
    if (entry.kind !== 'count') continue;
    if (lastCount && lastCount.amount + received >= entry.amount) {
      used += lastCount.amount + received - entry.amount;
      observedDays += days(lastCount.occurredAt, entry.occurredAt);
    }
    [lastCount, received] = [entry, 0];
  }
  return observedDays >= FORECAST.minHistoryDays && used > 0 ? used / observedDays : null;
}

/** Moves the day of running out for one more movement. Use and waste are already part of the daily use. */
export function forecastAfter({ dailyUse, runsOutAt }: Forecast, entry: Omit<LedgerEntry, 'id'>): Forecast {
  if (dailyUse === null) return NO_FORECAST;
  const lastsFrom = (start: Instant): Forecast => ({
    dailyUse,
    runsOutAt: addMs(start, Math.min(entry.amount / dailyUse, MAX_COVER_DAYS) * DAY_MS),
  });
  if (entry.kind === 'count') return lastsFrom(entry.occurredAt);
  if (entry.kind === 'receive' && runsOutAt !== null && days(entry.occurredAt, runsOutAt) < MAX_COVER_DAYS) {
    return lastsFrom(runsOutAt > entry.occurredAt ? runsOutAt : entry.occurredAt);
  }
  return { dailyUse, runsOutAt };
}

export function forecastFrom(entries: readonly LedgerEntry[]): Forecast {
  const history = entries.filter((entry) => !entry.undoneAt).sort(inLedgerOrder);
  const lastCount = history.filter((entry) => entry.kind === 'count').pop();
  if (!lastCount) return NO_FORECAST;
  const recent = history.filter(
    (entry) => days(entry.occurredAt, lastCount.occurredAt) <= FORECAST.windowDays,
  );
  return recent.reduce(forecastAfter, { dailyUse: estimateDailyUse(recent), runsOutAt: null });
}

export interface Forecastable extends Forecast {
  quantity: number;
  countedAt: Instant | null;
}

/** The estimate, or less when booked use has already eaten into it. Null when there is nothing to say. */
export function daysLeft(
  { dailyUse, runsOutAt, quantity, countedAt }: Forecastable,
  now: Instant,
): number | null {
  if (dailyUse === null || runsOutAt === null || countedAt === null || quantity === 0) return null;
  if (days(countedAt, now) > FORECAST.staleDays) return null;
  const left = Math.max(0, Math.min(days(now, runsOutAt), quantity / dailyUse));
  return left <= FORECAST.horizonDays ? left : null;
}

/** The first delivery day after today: what is ordered today does not come today. */
export function nextDelivery(deliveryDays: readonly number[], today: LocalDate): LocalDate | null {
  if (deliveryDays.length === 0) return null;
  return addDays(today, Math.min(...deliveryDays.map((day) => ((day - weekday(today) + 6) % 7) + 1)));
}

export interface Outlook {
  /** Whole days; 0 means less than one. */
  daysLeft: number;
  nextDelivery: LocalDate | null;
  runsOutFirst: boolean;
}

type Supplied = Forecastable & { deliveryDays: readonly number[]; onOrder: number };

/** Judges any number of items at one moment. They share a few delivery days, each of which is worked out once. */
export function outlooksAt(now: Instant, timezone: string): (item: Supplied) => Outlook | null {
  const today = localDate(now, timezone);
  const deliveries = new Map<string, { date: LocalDate | null; inDays: number }>();

  function deliveryFor({ deliveryDays, onOrder }: Supplied): { date: LocalDate | null; inDays: number } {
    const key = `${deliveryDays.join()} ${onOrder > 0}`;
    let delivery = deliveries.get(key);
    if (!delivery) {
      // What is on order already can still come today.
      const date = nextDelivery(deliveryDays, onOrder > 0 ? addDays(today, -1) : today);
      delivery = { date, inDays: date ? days(now, instantAt(date, '00:00', timezone)) : 0 };
      deliveries.set(key, delivery);
    }
    return delivery;
  }

  return (item) => {
    const left = daysLeft(item, now);
    if (left === null) return null;
    const { date, inDays } = deliveryFor(item);
    return { daysLeft: left < 1 ? 0 : Math.round(left), nextDelivery: date, runsOutFirst: left < inDays };
  };
}
