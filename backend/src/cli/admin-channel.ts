import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { bearerOf } from '../http/read-call';
import { isSameSecret, randomToken } from '../services/accounts/keys';
import type { Server } from '../services/scope';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { performTask, type AdminTask } from './admin-tasks';
import { explain } from './explain';

// Only one process can open the embedded database, so a running server performs the admin commands' tasks.
// It takes them on a loopback port of their own, which no proxy forwards, from whoever can read this file.
export const channelFile = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'admin-channel.json');

/** Returns the way to close the channel. */
export async function openAdminChannel(server: Server): Promise<() => Promise<void>> {
  const token = randomToken();
  const channel = Fastify().post<{ Body: AdminTask }>('/', async (request, response) => {
    if (!isSameSecret(bearerOf(request), token)) return response.code(401).send('The token is wrong.');
    return performTask(server, request.body).catch((error: unknown) =>
      response.code(422).send(explain(error)),
    );
  });
  const url = await channel.listen({ host: '127.0.0.1', port: 0 });
  await writeFile(channelFile(server.settings), JSON.stringify({ url, token }), { mode: 0o600 });
  return async () => {
    await rm(channelFile(server.settings), { force: true });
    await channel.close();
  };
}

export async function askRunningServer(settings: Settings, task: AdminTask): Promise<string> {
  const { url, token } = JSON.parse(await readFile(channelFile(settings), 'utf8')) as {
    url: string;
    token: string;
  };
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(task),
  }).catch(() => {
    throw new StartupError(
      `The server that uses ${settings.DATA_DIR} does not answer. If it is starting, try again.`,
    );
  });
  if (!response.ok) throw new StartupError(await response.text());
  return response.text();
}
