import type { Weather } from '@shift/domain/api/weather';
import { HOUR_MS, localDate, MINUTE_MS, msBetween, type Instant } from '@shift/domain/calendar';
import { LRUCache } from 'lru-cache';
import type { BusinessRow } from '../data/tables/businesses';
import { fetchForecast, forecastUrl } from '../external/open-meteo';
import { sampleForecast } from './demo/weather';
import { Refusal } from './refusal';
import type { Server } from './scope';

/** Holds the promise, so that callers who arrive while it is under way share the request. */
interface Lookup {
  startedAt: Instant;
  keptMs: number;
  weather: Promise<Weather>;
}

const lookups = new LRUCache<string, Lookup>({ max: 10_000 });

const unavailable = (reason: string): Refusal => new Refusal(503, 'weather_unavailable', reason);

function lookUp(url: string, now: Instant): Lookup {
  const lookup: Lookup = {
    startedAt: now,
    keptMs: HOUR_MS,
    weather: fetchForecast(url).then(
      (forecast) => ({ ...forecast, fetchedAt: now, isSample: false }),
      () => {
        lookup.keptMs = MINUTE_MS;
        throw unavailable('The server at WEATHER_URL gave no forecast.');
      },
    ),
  };
  lookups.set(url, lookup);
  return lookup;
}

export async function weatherAt(server: Server, business: BusinessRow): Promise<Weather> {
  const { WEATHER_URL, WEATHER_API_KEY } = server.settings;
  const now = server.clock();
  if (business.isDemo) {
    return { ...sampleForecast(localDate(now, business.timezone)), fetchedAt: now, isSample: true };
  }
  if (!WEATHER_URL) throw unavailable('WEATHER_URL is not set.');

  const url = forecastUrl(WEATHER_URL, WEATHER_API_KEY, business);
  const earlier = lookups.get(url);
  const isFresh = earlier && msBetween(earlier.startedAt, now) < earlier.keptMs;
  return (isFresh ? earlier : lookUp(url, now)).weather;
}
