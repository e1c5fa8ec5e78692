import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMs, DAY_MS } from '../calendar';
import { judgeFix } from './geofence';
import { boundsAround, movedBy, offsetFrom } from './places';

const NOW = '2027-01-06T10:00:00.000Z';
const MARIENPLATZ = { lat: 48.13743, lng: 11.57549, radiusM: 100 };

const judge = (fix, fence = MARIENPLATZ) =>
  judgeFix({ ...MARIENPLATZ, accuracy: 10, fixTime: NOW, ...fix }, fence, NOW);

describe('against the WGS84 geodesics of GeographicLib 2.0', () => {
  const ACCURACIES = [0, 5, 20, 50, 150, 151];

  test.each([
    [90, 48.1381309624, 11.576094628, [0, 5, 20, 50, 150]],
    [99, 48.1383203438, 11.57549, [0, 5, 20, 50, 150]],
    [99, 48.1374299923, 11.5741598365, [0, 5, 20, 50, 150]],
    [101, 48.137429992, 11.5768470355, [5, 20, 50, 150]],
    [101, 48.1365216693, 11.57549, [5, 20, 50, 150]],
    [110, 48.136730475, 11.576535061, [20, 50, 150]],
    [149, 48.1380999931, 11.5772237736, [50, 150]],
    [149, 48.1362695107, 11.5744890409, [50, 150]],
    [151, 48.1381089861, 11.5737329539, []],
    [151, 48.1386060572, 11.5744755592, []],
    [500, 48.1351815093, 11.5696722974, []],
    [500, 48.1362659887, 11.5819789407, []],
  ])('%i m away, at %f and %f, is accepted with the accuracies %j', (metres, lat, lng, accepted) => {
    expect(ACCURACIES.filter((accuracy) => judge({ lat, lng, accuracy }).verdict === 'inside')).toEqual(
      accepted,
    );
    expect(Math.abs(judge({ lat, lng }).distanceM - metres)).toBeLessThanOrEqual(1);
  });
});

test.each([
  [110, 5, 'outside'],
  [110, 20, 'inside'],
  [149, 150, 'inside'],
  [151, 150, 'outside'],
  [90, 151, 'poor'],
  [0, null, 'poor'],
])('%i m away with an accuracy of %s is %s', (north, accuracy, verdict) => {
  expect(judge({ ...movedBy(MARIENPLATZ, { east: 0, north }), accuracy }).verdict).toBe(verdict);
});

test('a fix may be 30 s old and not a millisecond more, whatever the clock of the phone says', () => {
  const skews = fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS });
  const holds = fc.property(fc.option(skews), (skewMs) => {
    const deviceTime = skewMs === null ? undefined : addMs(NOW, skewMs);
    const aged = (ms) => judge({ deviceTime, fixTime: addMs(deviceTime ?? NOW, -ms) }).verdict;
    expect([aged(30_000), aged(30_001)]).toEqual(['inside', 'poor']);
  });
  fc.assert(holds, { seed: 1 });
});

test('a fence reaches across the date line', () => {
  const taveuni = { lat: -16.8, lng: 179.9997, radiusM: 100 };
  expect(judge({ lat: -16.8, lng: -179.9997 }, taveuni)).toEqual({ verdict: 'inside', distanceM: 64 });
});

test("the map's flat plane agrees with the fence's distance to a metre", () => {
  const metres = fc.integer({ min: -1000, max: 1000 });
  const fences = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.integer({ min: -179, max: 179 }),
    radiusM: fc.constant(100),
  });
  const holds = fc.property(fences, metres, metres, (fence, east, north) => {
    const point = movedBy(fence, { east, north });
    expect(Math.abs(judge(point, fence).distanceM - Math.hypot(east, north))).toBeLessThan(1);
    expect(offsetFrom(fence, point)).toEqual({ east: expect.closeTo(east), north: expect.closeTo(north) });
  });
  fc.assert(holds, { seed: 1 });
});

test('the bounds of a fence and a far fix hold both', () => {
  const { southWest, northEast } = boundsAround([
    MARIENPLATZ,
    { ...movedBy(MARIENPLATZ, { east: 0, north: 500 }), radiusM: 20 },
  ]);
  expect(offsetFrom(MARIENPLATZ, southWest)).toEqual({
    east: expect.closeTo(-100),
    north: expect.closeTo(-100),
  });
  expect(offsetFrom(MARIENPLATZ, northEast)).toEqual({
    east: expect.closeTo(100),
    north: expect.closeTo(520),
  });
});
