import type { Forecast } from '@shift/domain/api/weather';
import type { Point } from '@shift/domain/clock/places';
import { z } from 'zod';
import { fetchJson } from './fetch-json';

const TIMEOUT_MS = 4000;

const value = z.number().nullable();
const answer = z.object({
  current: z.object({ temperature_2m: z.number(), weather_code: value }),
  daily: z.object({
    time: z.array(z.iso.date()),
    weather_code: z.array(value),
    temperature_2m_min: z.array(value),
    temperature_2m_max: z.array(value),
  }),
});

export function forecastUrl(
  baseUrl: string,
  apiKey: string | undefined,
  { lat, lng, timezone }: Point & { timezone: string },
): string {
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lng),
    current: 'temperature_2m,weather_code',
    daily: 'weather_code,temperature_2m_min,temperature_2m_max',
    timezone,
    ...(apiKey && { apikey: apiKey }),
  });
  return `${baseUrl}/v1/forecast?${query}`;
}

/** Leaves out the days for which the server has no temperatures. */
export async function fetchForecast(url: string): Promise<Forecast> {
  const { current, daily } = await fetchJson(url, answer, { timeoutMs: TIMEOUT_MS });
  return {
    current: { temperatureC: current.temperature_2m, code: current.weather_code },
    days: daily.time.flatMap((date, day) => {
      const minC = daily.temperature_2m_min[day] ?? null;
      const maxC = daily.temperature_2m_max[day] ?? null;
      return minC === null || maxC === null
        ? []
        : [{ date, code: daily.weather_code[day] ?? null, minC, maxC }];
    }),
  };
}
