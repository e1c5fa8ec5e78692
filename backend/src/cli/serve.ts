import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { parentPort } from 'node:worker_threads';
import type { FastifyInstance } from 'fastify';
import { buildApp } from '../app';
import { loggable } from '../http/errors';
import { startJobs } from '../jobs/runner';
import { firstAccessCode } from '../services/access-codes';
import { systemTransaction } from '../services/transactions';
import { readSettings } from '../settings';
import { openAdminChannel } from './admin-channel';
import { exitExplaining } from './explain';
import { greeting } from './greeting';
import { openServer } from './open-server';
import { stopSignal } from './stop-signal';

/** Less than the ten seconds after which Docker kills. */
const GRACE_MS = 8000;

/** Lets running calls finish, but does not wait for a phone that has lost its signal. */
async function closeGently(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

async function serve(stopped: Promise<unknown>): Promise<void> {
  const server = await openServer(readSettings(process.env));
  const accessCode = await systemTransaction(server, firstAccessCode);
  const closeAdminChannel = server.settings.DATABASE_URL ? undefined : await openAdminChannel(server);
  const app = await buildApp(server);
  await app.listen({ host: server.settings.HOST, port: server.settings.PORT });

  // With `PORT=0` the system picks the port, which links then need.
  server.settings = readSettings({
    ...process.env,
    PORT: String((app.server.address() as AddressInfo).port),
  });
  console.log(greeting(server.settings, accessCode));
  const stopJobs = startJobs(server, (error) => app.log.error(loggable(error)));

  await stopped;
  await Promise.all([closeGently(app), stopJobs(), closeAdminChannel?.()]);
  await server.driver.close();
}

// `launch.ts` runs this file as a thread, which no signal reaches. `npm run dev` runs it as a process.
serve(parentPort ? once(parentPort, 'message') : stopSignal()).catch(exitExplaining);
