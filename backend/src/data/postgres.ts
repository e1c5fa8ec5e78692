import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { DatabaseUnavailable, type Connection, type Db, type Driver, type Listener } from './driver';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_DELAY_MS = 500;

// A broken connection also fails its running query, which is where it is handled.
const ignore = (): void => {};

export function openPostgres(connectionString: string): Driver {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const pool = new pg.Pool({ ...config, max: POOL_SIZE });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const connections = new WeakMap<pg.PoolClient, Connection>();
  let listening: pg.Client | undefined;
  let closed = false;

  function connectionOn(client: pg.PoolClient): Connection {
    const connection = connections.get(client) ?? {
      db: drizzle({ client, casing: 'snake_case' }) as unknown as Db,
      exec: (sql) => client.query(sql),
    };
    connections.set(client, connection);
    return connection;
  }

  async function listen(channel: string, listener: Listener): Promise<void> {
    const client = new pg.Client(config).on('error', ignore);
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
      try {
        return await work(connectionOn(client));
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
