import { hash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drivePglite, extensions } from '../../src/data/embedded';
import { migrate } from '../../src/data/migrate';
import { MIGRATIONS_DIR } from '../../src/paths';

const ROOT = new URL('../../../', import.meta.url);
const CACHE = new URL('node_modules/.cache/test-databases/', ROOT);

async function writeTemplate(file) {
  const client = await PGlite.create({ extensions });
  await migrate(await drivePglite(async () => client));
  await client.exec('checkpoint');
  const archive = await client.dumpDataDir('none');
  await client.close();

  // Test files start in parallel, and none may read half a template.
  const draft = new URL(randomUUID(), CACHE);
  mkdirSync(CACHE, { recursive: true });
  writeFileSync(draft, Buffer.from(await archive.arrayBuffer()));
  renameSync(draft, file);
}

/** Copies a migrated template, which is made once for each schema and version of PGlite. */
export async function openInMemory() {
  const { dependencies } = JSON.parse(readFileSync(new URL('package.json', ROOT)));
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  const template = new URL(`${hash('sha256', JSON.stringify([dependencies, migrations]))}.tar`, CACHE);
  if (!existsSync(template)) await writeTemplate(template);
  return drivePglite(() => PGlite.create({ extensions, loadDataDir: new Blob([readFileSync(template)]) }));
}
