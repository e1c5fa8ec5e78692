import { addDays, toInstant, wallClock } from '@shift/domain/calendar';
import { startStandIn } from './stand-in';

const CURRENT = { temperature_2m: 4.2, weather_code: 2 };
const DAILY = {
  weather_code: [2, 3, 61, 71, 45, 0, 95],
  temperature_2m_min: [-1.3, 0.4, 2, -3.1, -4, -2.2, 3],
  temperature_2m_max: [5.1, 6, 7.4, 0.2, 1, 3.6, 9],
};

const refusal = (reason) => ({ status: 400, body: { error: true, reason } });

/** Open-Meteo's `/v1/forecast`: 4° and partly cloudy, −1° to 5°. `current` and `daily` replace its variables. */
export function startWeatherServer({ now = () => toInstant(Date.now()), current, daily } = {}) {
  const variables = { current: { ...CURRENT, ...current }, daily: { ...DAILY, ...daily } };

  return startStandIn(({ path, query }) => {
    const { latitude, longitude, timezone = 'GMT' } = query;
    const asked = (group) => (query[group]?.split(',') ?? []).map((name) => [name, variables[group][name]]);
    const unknown = [...asked('current'), ...asked('daily')].find(([, value]) => value === undefined);
    if (path !== '/v1/forecast') return { ...refusal('Not Found'), status: 404 };
    if (!(Math.abs(latitude) <= 90)) return refusal('Latitude must be in range of -90 to 90°.');
    if (!(Math.abs(longitude) <= 180)) return refusal('Longitude must be in range of -180 to 180°.');
    if (unknown) return refusal(`Cannot initialize WeatherVariable from invalid String value ${unknown[0]}`);

    const time = wallClock(now(), timezone).slice(0, 16);
    const dates = DAILY.weather_code.map((_, days) => addDays(time.slice(0, 10), days));
    return {
      body: {
        latitude: Number(latitude),
        longitude: Number(longitude),
        timezone,
        current: { time, interval: 900, ...Object.fromEntries(asked('current')) },
        daily: { time: dates, ...Object.fromEntries(asked('daily')) },
      },
    };
  });
}
