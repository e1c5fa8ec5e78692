import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@shift/domain/calendar';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { afterAll, describe, expect, test } from 'vitest';
import { embeddedDatabaseJobs } from '../src/jobs/embedded-database';
import { runDueJobs } from '../src/jobs/runner';
import { writeBackupFile } from '../src/services/backups/backup-file';
import { backupPath, restoreBackup, writeBackup } from '../src/services/backups/backups';
import { readTables } from './support/tables';
import { startWorld } from './support/world';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'shift-backups-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

const world = await startWorld({ DATA_DIR, BACKUPS_KEPT: '2' });
const { server } = world;
const visitor = await world.demo();
const owner = await world.business();

const AWKWARD_TEXT = 'Şükrü said "no";\n\tC:\\notes \u2028 🍺';
const SICK_NOTE = Buffer.concat([
  Buffer.from('%PDF-1.4\n'),
  Buffer.from(Array.from({ length: 70_000 }, (_, byte) => byte)),
]);
const request = await owner.call('POST /requests', {
  body: { type: 'sick', from: '2027-01-06', to: '2027-01-07', comment: AWKWARD_TEXT },
});
await owner.call('PUT /requests/:id/attachment', {
  params: request,
  file: { name: 'note.pdf', content: SICK_NOTE },
});

describe("the owner's export", () => {
  const exportOf = async (person) => unzipSync((await person.attempt('GET /business/export')).bytes);
  const rowsOf = (file) => Papa.parse(strFromU8(file), { header: true, skipEmptyLines: true }).data;

  test("holds every row of the business, and no other business's", async () => {
    const files = await exportOf(visitor);
    const { business } = await visitor.call('GET /me');
    const tables = Object.entries(await readTables(server.driver, business.id));
    expect(tables.map(([name]) => name).filter((name) => !files[`${name}.csv`])).toEqual([
      'assistant_messages',
      'handled_edits',
      'notifications',
      'pin_locks',
      'sick_notes',
    ]);
    const idsOf = (rows) => rows.map(({ id }) => id).sort();
    for (const [name, rows] of tables.filter(([name]) => files[`${name}.csv`]))
      expect(idsOf(rowsOf(files[`${name}.csv`])), name).toEqual(idsOf(rows));
  });

  test('holds texts and sick notes as they were given, and no hashes', async () => {
    const files = await exportOf(owner);
    expect(rowsOf(files['requests.csv'])).toMatchObject([{ comment: AWKWARD_TEXT, member_id: owner.id }]);
    expect(SICK_NOTE.equals(files[`sick_notes/${request.id}.pdf`])).toBe(true);
    expect(rowsOf(files['members.csv'])[0]).not.toHaveProperty('pin_hash');
  });
});

describe('a backup', () => {
  const file = join(DATA_DIR, 'copy.gz');

  test('brings back every row, and tells open apps to catch up', async () => {
    const before = await readTables(server.driver);
    await writeBackup(server, file);
    await owner.call('PATCH /business', { body: { name: 'Changed since' } });
    await world.business();
    const { events } = await owner.listen();

    expect(await restoreBackup(server, file)).toEqual({ createdAt: world.clock.now(), hasSameSecret: true });
    expect(await readTables(server.driver)).toEqual(before);
    await expect.poll(() => events).toContainEqual({ type: 'resync' });
    expect(await owner.call('GET /members')).toMatchObject([{ id: owner.id }]);
  });

  test('can be read by its owner only', async () => {
    await writeBackup(server, file);
    expect(statSync(file).mode & 0o777).toBe(0o600);
  });

  test('that is cut short changes nothing', async () => {
    await writeBackup(server, file);
    writeFileSync(file, readFileSync(file).subarray(0, -20));
    await owner.call('PATCH /business', { body: { name: 'Changed since' } });
    const before = await readTables(server.driver);
    await expect(restoreBackup(server, file)).rejects.toThrow('not a complete backup');
    expect(await readTables(server.driver)).toEqual(before);
  });

  test('is made every night, and only the oldest nightly ones make room', async () => {
    await writeBackup(server, backupPath(server, 'manual'));
    const nightly = embeddedDatabaseJobs.filter(({ name }) => name === 'back up');
    for (let halfDays = 0; halfDays < 8; halfDays++) {
      await runDueJobs(server, expect.unreachable, nightly);
      world.clock.advance(DAY_MS / 2);
    }
    expect(readdirSync(join(DATA_DIR, 'backups')).map((name) => name.split('T')[0])).toEqual([
      'manual-2027-01-06',
      'nightly-2027-01-08',
      'nightly-2027-01-09',
    ]);
  });

  test('of a newer release is refused, and one of an older release is migrated', async () => {
    const writeAt = (schemaVersion) =>
      writeBackupFile(file, { schemaVersion, createdAt: world.clock.now(), secretFingerprint: '' }, [
        { table: 'access_codes', json: '[{"code":"FROMTHEPAST"}]' },
      ]);
    await writeAt(9999);
    await expect(restoreBackup(server, file)).rejects.toThrow('newer release');

    await writeAt(1);
    await restoreBackup(server, file);
    const founder = await world.business({ accessCode: 'FROMTHEPAST' });
    expect((await readTables(server.driver)).businesses).toMatchObject([{ id: founder.business.id }]);
  });
});
