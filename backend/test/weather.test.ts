import { HOUR_MS, MINUTE_MS } from '@shift/domain/calendar';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DOOR } from './support/people';
import { startWeatherServer } from './support/weather';
import { START, startWorld } from './support/world';

const world = await startWorld();
const UNAVAILABLE = { status: 503, error: { code: 'weather_unavailable' } };

async function useWeatherServer(variables, WEATHER_API_KEY) {
  const { settings } = world.server;
  const meteo = await startWeatherServer({ now: world.clock.now, ...variables });
  world.server.settings = { ...settings, WEATHER_URL: meteo.url, WEATHER_API_KEY };
  onTestFinished(() => {
    world.server.settings = settings;
    return meteo.stop();
  });
  return meteo;
}

describe('the forecast', () => {
  test("is asked for the business's place and timezone, with the key", async () => {
    const meteo = await useWeatherServer({}, 'a&key');
    const owner = await world.business();
    const employee = await world.hire(owner);

    const weather = await employee.call('GET /weather', { query: { businessId: owner.business.id } });

    expect(weather).toMatchObject({
      current: { temperatureC: 4.2, code: 2 },
      fetchedAt: START,
      isSample: false,
    });
    expect(weather.days).toHaveLength(7);
    expect(weather.days[0]).toEqual({ date: '2027-01-06', code: 2, minC: -1.3, maxC: 5.1 });
    expect(meteo.requests[0].query).toMatchObject({
      latitude: String(DOOR.lat),
      longitude: String(DOOR.lng),
      timezone: 'Europe/Berlin',
      apikey: 'a&key',
    });
  });

  test('is fetched once for parallel callers, and again after an hour', async () => {
    const meteo = await useWeatherServer();
    const owner = await world.business();

    await Promise.all(Array.from({ length: 10 }, () => owner.call('GET /weather')));
    world.clock.advance(HOUR_MS - 1);
    await owner.call('GET /weather');
    expect(meteo.requests).toHaveLength(1);

    world.clock.advance(1);
    await owner.call('GET /weather');
    expect(meteo.requests).toHaveLength(2);
  });

  test("is not shared with a business elsewhere, which cannot ask for another's either", async () => {
    const meteo = await useWeatherServer();
    const munich = await world.business();
    const lisbon = await world.business({ lat: 38.7, lng: -9.1, timezone: 'Europe/Lisbon' });

    await munich.call('GET /weather');
    await lisbon.call('GET /weather');

    expect(meteo.requests.map(({ query }) => Number(query.latitude))).toEqual([DOOR.lat, 38.7]);
    expect((await lisbon.attempt('GET /weather', { query: { businessId: munich.business.id } })).status).toBe(
      404,
    );
  });

  test('keeps 0° and a missing code, and leaves out days without temperatures', async () => {
    await useWeatherServer({
      current: { temperature_2m: 0, weather_code: null },
      daily: { weather_code: Array(7).fill(null), temperature_2m_min: [0, ...Array(6).fill(null)] },
    });

    expect(await (await world.business()).call('GET /weather')).toMatchObject({
      current: { temperatureC: 0, code: null },
      days: [{ date: '2027-01-06', code: null, minC: 0, maxC: 5.1 }],
    });
  });

  test('of a sample business is marked as a sample, and asks no server', async () => {
    const meteo = await useWeatherServer();

    const weather = await (await world.demo()).call('GET /weather');

    expect(weather).toMatchObject({ isSample: true, current: { temperatureC: 4 } });
    expect(meteo.requests).toEqual([]);
  });
});

describe('weather is unavailable', () => {
  test('without WEATHER_URL', async () => {
    expect(await (await world.business()).attempt('GET /weather')).toMatchObject(UNAVAILABLE);
  });

  test('without a current temperature', async () => {
    await useWeatherServer({ current: { temperature_2m: null } });
    expect(await (await world.business()).attempt('GET /weather')).toMatchObject(UNAVAILABLE);
  });

  test.each([
    ['a refusal', { status: 400, body: { error: true, reason: 'No data is available for this location' } }],
    ['a rate limit', { status: 429, body: { error: true, reason: 'Daily API request limit exceeded.' } }],
    ['a broken stream', { body: '{"latitude":48.14,Unexpected error while streaming data' }],
    ['a redirect', { status: 302, headers: { location: '/elsewhere' }, body: {} }],
  ])('for a minute after %s', async (_, reply) => {
    const meteo = await useWeatherServer();
    const owner = await world.business();
    vi.spyOn(meteo, 'respond').mockReturnValueOnce(reply);

    expect(await owner.attempt('GET /weather')).toMatchObject(UNAVAILABLE);
    expect(await owner.attempt('GET /weather')).toMatchObject(UNAVAILABLE);
    expect(meteo.requests).toHaveLength(1);

    world.clock.advance(MINUTE_MS);
    expect((await owner.call('GET /weather')).current.temperatureC).toBe(4.2);
  });

  test('when the server never answers, and the dashboard does not wait for it', async () => {
    const meteo = await useWeatherServer();
    const owner = await world.business();
    meteo.respond = () => undefined;

    const weather = owner.attempt('GET /weather');
    await vi.waitUntil(() => meteo.requests.length > 0, { timeout: 10_000 });

    expect((await Promise.race([weather, owner.attempt('GET /dashboard')])).status).toBe(200);
    expect(await weather).toMatchObject(UNAVAILABLE);
  });
});
