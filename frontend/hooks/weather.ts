import type { Weather } from '@shift/domain/api/weather';
import { HOUR_MS, MINUTE_MS, msBetween } from '@shift/domain/calendar';
import { defineResource } from '@/services/cache/resource';
import { useNow } from './now';
import { useMe } from './session';
import { useResource } from './use-resource';

/** The device keeps the last answer, which must not pass for the weather of the next morning. */
const OUTDATED_MS = 2 * HOUR_MS;

const weather = defineResource('GET /weather', {
  refreshOn: ['business.changed'],
  refreshEveryMs: 15 * MINUTE_MS,
});

/** Undefined while it loads, and when it is unavailable. */
export function useWeather(): Weather | undefined {
  const now = useNow();
  const { data } = useResource(weather, { query: { businessId: useMe().business.id } });
  return data && msBetween(data.fetchedAt, now) < OUTDATED_MS ? data : undefined;
}
