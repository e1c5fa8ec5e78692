import { toInstant } from '@shift/domain/calendar';
import { buildApp } from '../../src/app';
import { runDueJobs } from '../../src/jobs/runner';
import { createAccessCode } from '../../src/services/access-codes';
import { createKeys } from '../../src/services/accounts/keys';
import { systemTransaction } from '../../src/services/transactions';
import { readSettings } from '../../src/settings';
import { createClient } from './client';
import { openTestDatabase } from './database';
import { applyTo, foundBusiness, hire, registerAccount } from './people';

/** Follows the real time until it is set, and then stands still. */
function createClock() {
  let fixed;
  const now = () => toInstant(fixed ?? Date.now());
  return {
    now,
    set: (instant) => (fixed = Date.parse(instant)),
    advance: (ms) => (fixed = Date.parse(now()) + ms),
    release: () => (fixed = undefined),
  };
}

/** The real backend on loopback, with a database and a clock of its own. */
export async function startServer(environment = {}) {
  const clock = createClock();
  const driver = await openTestDatabase();
  const settings = readSettings({ WEB_DIR: process.env.WEB_DIR, ...environment });
  const server = { settings, driver, keys: createKeys('a secret for tests only'), clock: clock.now };
  const app = await buildApp(server);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  settings.PUBLIC_URL = environment.PUBLIC_URL ?? url;

  const asSystem = (work) => systemTransaction(server, work);
  return {
    url,
    server,
    clock,
    asSystem,
    stranger: createClient(url),
    clientFor: (tokens) => createClient(url, tokens),
    accessCode: () => asSystem(createAccessCode),
    register: (fields) => registerAccount(url, fields),
    business: async (fields) => foundBusiness(url, await asSystem(createAccessCode), fields),
    applicant: (owner, fields) => applyTo(url, owner, fields),
    hire: (owner, file) => hire(url, owner, file),
    demo: async (language) =>
      createClient(url, await createClient(url).call('POST /demo', { body: { language } })),
    runJobs: () =>
      runDueJobs(server, (error) => {
        throw error;
      }),
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await driver.close();
    },
  };
}
