import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface PostgresServer {
  /** Signs in as a user who is no superuser, as on a managed server. */
  url: string;
  start(): Promise<unknown>;
  crash(): Promise<unknown>;
  remove(): Promise<void>;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** A throwaway server on loopback, from the PostgreSQL on the PATH or in Debian's folder. */
export async function startPostgres(settings = ''): Promise<PostgresServer> {
  const folder = mkdtempSync(join(tmpdir(), 'shift-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const env = {
    PATH: [...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')), process.env.PATH].join(
      delimiter,
    ),
    LC_ALL: 'C',
    PGDATA: folder,
    PGHOST: '127.0.0.1',
    PGPORT: String(await freePort()),
    PGUSER: 'postgres',
  };
  const run = (program: string, ...args: string[]): Promise<unknown> =>
    promisify(execFile)(program, args, { ...user, env, cwd: folder });
  const start = (): Promise<unknown> =>
    run('pg_ctl', 'start', '-l', 'log', '-o', `-h 127.0.0.1 -k '' ${settings}`);
  const crash = (): Promise<unknown> => run('pg_ctl', 'stop', '-m', 'immediate');

  await run('initdb', '--no-sync', '--auth=trust', '--encoding=UTF8', '--username=postgres');
  await start();
  await run('createuser', '--createdb', '--createrole', 'shift');
  return {
    url: `postgres://shift@127.0.0.1:${env.PGPORT}/postgres`,
    start,
    crash,
    remove: () => crash().then(() => rmSync(folder, { recursive: true })),
  };
}
