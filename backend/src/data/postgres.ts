import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import {
  connectionOn,
  DatabaseUnavailable,
  ignoreBreak,
  SESSION_SETTINGS,
  type Connection,
  type Driver,
  type Listener,
} from './driver';
import { GatheringSocket } from './gathering-socket';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_DELAY_MS = 500;

export function openPostgres(connectionString: string): Driver {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const pool = new pg.Pool({
    ...config,
    max: POOL_SIZE,
    pipeline: true,
    stream: () => new GatheringSocket(),
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  pool.on('error', ignoreBreak);

  const connections = new WeakMap<pg.PoolClient, Connection>();
  let listening: pg.Client | undefined;
  let closed = false;

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = new pg.Client(config).on('error', ignoreBreak);
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    listening = client.once('end', () => void listenAgain(channel, listener));
    if (closed) await client.end();
  }

  async function listenAgain(channel: string, listener: Listener): Promise<void> {
    await sleep(RELISTEN_DELAY_MS, undefined, { ref: false });
    if (closed) return;
    await listen(channel, listener).then(listener.onGap, () => void listenAgain(channel, listener));
  }

  return {
    async withConnection(work) {
      const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
        throw new DatabaseUnavailable(`PostgreSQL cannot be reached: ${cause.message || cause.code}`, {
          cause,
        });
      });
      const connection = connections.get(client) ?? connectionOn(client);
      connections.set(client, connection);
      try {
        return await work(connection);
      } finally {
        client.release();
      }
    },
    listen,
    async close() {
      closed = true;
      await Promise.all([listening?.end(), pool.end()]);
    },
  };
}
