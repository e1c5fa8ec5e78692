import { client } from '@/services/client';
import { pause } from '@/services/pause';
import { recentEntries } from './clock';
import { dashboard } from './dashboard';

/** Another tab can keep the storage busy. */
const PATIENCE_MS = 500;

/** Reads from the device what decides the clock's button and its place, so that the first frame has both. */
export function restoreFirstPage(): Promise<unknown> {
  const restored = Promise.all([client.cache.restore(recentEntries), client.cache.restore(dashboard)]);
  return Promise.race([restored, pause(PATIENCE_MS)]);
}
