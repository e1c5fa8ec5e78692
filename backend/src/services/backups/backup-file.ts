import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import type { Batch } from '../../data/snapshot/read';
import { StartupError } from '../../startup-error';

// A backup is gzipped text. Each line is a name, a tab and JSON: first the header, then the batches of rows.
const HEADER_NAME = 'restaurant-shift-planning backup';

const backupHeader = z.object({
  schemaVersion: z.int(),
  createdAt: z.string(),
  secretFingerprint: z.string(),
});
export type BackupHeader = z.output<typeof backupHeader>;

/** The file appears whole or not at all. */
export async function writeBackupFile(
  file: string,
  header: BackupHeader,
  batches: AsyncIterable<Batch>,
): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    yield `${HEADER_NAME}\t${JSON.stringify(header)}\n`;
    for await (const { table, json } of batches) yield `${table}\t${json}\n`;
  }
  const draft = `${file}.unfinished`;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  try {
    await pipeline(lines, createGzip({ level: 1 }), createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

// Not `readline`, which reads a thousand lines ahead, and one line can hold a whole sick note.
async function* readLines(file: string): AsyncGenerator<Batch, undefined> {
  const text = createGunzip().setEncoding('utf8');
  // The pipeline's error also ends the loop below.
  pipeline(createReadStream(file), text).catch(() => {});
  let line = '';
  try {
    for await (const chunk of text) {
      const [rest, ...starts] = (chunk as string).split('\n');
      line += rest;
      for (const start of starts) {
        const [table = '', json = ''] = line.split('\t');
        yield { table, json };
        line = start;
      }
    }
  } catch (error) {
    throw new StartupError(`${file} is not a complete backup: ${(error as Error).message}`);
  }
}

export async function readBackupFile(
  file: string,
): Promise<{ header: BackupHeader; batches: AsyncIterable<Batch> }> {
  const lines = readLines(file);
  const { value: first } = await lines.next();
  if (first?.table !== HEADER_NAME) throw new StartupError(`${file} is not a backup of this app.`);
  return { header: backupHeader.parse(JSON.parse(first.json)), batches: lines };
}
