import { readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Db } from '../../data/driver';
import { schemaVersion } from '../../data/migrate';
import { batchesOf, storedTables, type Batch } from '../../data/snapshot/read';
import { replaceAllData } from '../../data/snapshot/replace';
import { inTransaction } from '../../data/transaction';
import { EVERYTHING_CHANGED, LIVE_CHANNEL } from '../announcements';
import type { Server } from '../scope';
import { readBackupFile, writeBackupFile } from './backup-file';

/** The secret itself stays out of backups, so that a stolen one opens nothing on the running server. */
const secretFingerprint = ({ keys }: Server): string => keys.digest('admin', 'backup');

export function backupPath(
  { settings, clock }: Server,
  kind: 'nightly' | 'manual' | 'before-restore',
): string {
  return join(settings.DATA_DIR, 'backups', `${kind}-${clock().replace(/[:.]/g, '-')}.backup.gz`);
}

async function* allBatches(db: Db): AsyncGenerator<Batch> {
  for (const table of await storedTables(db)) yield* batchesOf(db, table);
}

/** Writes every business and account, as of one moment. */
export function writeBackup(server: Server, file: string): Promise<void> {
  return inTransaction(server.driver, async ({ db, exec }) => {
    await exec('set transaction isolation level repeatable read, read only');
    const header = {
      schemaVersion: await schemaVersion(db),
      createdAt: server.clock(),
      secretFingerprint: secretFingerprint(server),
    };
    await writeBackupFile(file, header, allBatches(db));
  });
}

export async function writeNightlyBackup(server: Server): Promise<void> {
  const file = backupPath(server, 'nightly');
  await writeBackup(server, file);
  const nightly = (await readdir(dirname(file))).filter((name) => name.startsWith('nightly-')).sort();
  const kept = nightly.filter((name) => name.endsWith('.gz')).slice(-server.settings.BACKUPS_KEPT);
  for (const name of nightly) if (!kept.includes(name)) await rm(join(dirname(file), name));
}

/** Replaces everything in one transaction, so a damaged file changes nothing. */
export function restoreBackup(
  server: Server,
  file: string,
): Promise<{ createdAt: string; hasSameSecret: boolean }> {
  return inTransaction(server.driver, async (transaction) => {
    const { header, batches } = await readBackupFile(file);
    await replaceAllData(transaction, header.schemaVersion, batches);
    transaction.notify(LIVE_CHANNEL, EVERYTHING_CHANGED);
    return {
      createdAt: header.createdAt,
      hasSameSecret: header.secretFingerprint === secretFingerprint(server),
    };
  });
}
