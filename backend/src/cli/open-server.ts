import { toInstant } from '@shift/domain/calendar';
import { openDatabase } from '../data/open';
import { loadSecret } from '../secret';
import { createKeys } from '../services/accounts/keys';
import type { Server } from '../services/scope';
import type { Settings } from '../settings';

export async function openServer(settings: Settings): Promise<Server> {
  const keys = createKeys(loadSecret(settings));
  return { settings, keys, driver: await openDatabase(settings), clock: () => toInstant(Date.now()) };
}
