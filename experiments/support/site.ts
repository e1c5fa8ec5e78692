import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createClient } from '../../backend/test/support/client';
import { createPostgresDatabase } from '../../backend/test/support/database';
import { foundBusiness } from '../../backend/test/support/people';
import { startPostgres } from '../../scripts/postgres-server';

const BUILT_COMMAND = fileURLToPath(new URL('../../backend/dist/main.js', import.meta.url));

/** An installation in a folder of its own, which runs the real command. All of it ends with the test. */
export function createSite(settings = {}, command = BUILT_COMMAND) {
  const folder = mkdtempSync(join(tmpdir(), 'shift-site-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));

  function launch(args = [], moreSettings = {}) {
    const env = { PATH: process.env.PATH, PORT: '0', ...settings, ...moreSettings };
    const child = spawn(command, args, { cwd: folder, env });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    const ended = once(child, 'close').then(([code]) => ({ code, output: output.trim() }));
    const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
    onTestFinished(() => stop('SIGKILL'));
    return { child, ended, stop, output: () => output };
  }

  async function serve(moreSettings) {
    const node = launch([], moreSettings);
    const printed = (label) => node.output().match(`${label} (\\S+)\\s`)?.[1];
    const url = await new Promise((resolve, reject) => {
      node.child.stdout.on('data', () => printed('running at') && resolve(printed('running at')));
      void node.ended.then(({ output }) => reject(new Error(output)));
    });
    return {
      ...node,
      url,
      as: (person) => ({ ...person, ...createClient(url, person?.tokens) }),
      firstBusiness: () => foundBusiness(url, printed('Access code:')),
    };
  }

  return { folder, dataDir: join(folder, 'data'), launch, serve, run: (...args) => launch(args).ended };
}

/** The same on a PostgreSQL server of its own. */
export async function createPostgresSite(settings) {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const { url } = await createPostgresDatabase(postgres.url);
  return { ...createSite({ DATABASE_URL: url, ...settings }), postgres: { ...postgres, url } };
}

export const BOTH_DATABASES = [
  ['the embedded database', createSite],
  ['PostgreSQL', createPostgresSite],
];
