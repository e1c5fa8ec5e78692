import { client } from '@/services/client';
import { recentEntries } from './clock';
import { dashboard } from './dashboard';

/** Reads from the device what decides the clock's button and its place, so that the first frame has both. */
export function restoreFirstPage(): Promise<unknown> {
  return Promise.all([client.cache.restore(recentEntries), client.cache.restore(dashboard)]);
}
