import { afterAll, beforeEach } from 'vitest';
import { startServer } from './server';

/** A Wednesday, 11:00 in Berlin. */
export const START = '2027-01-06T10:00:00.000Z';

/** One server for a test file. Each test starts at `START`, and makes a business of its own. */
export async function startWorld(environment) {
  const world = await startServer(environment);
  world.clock.set(START);
  beforeEach(() => void world.clock.set(START));
  afterAll(() => world.stop());
  return world;
}
