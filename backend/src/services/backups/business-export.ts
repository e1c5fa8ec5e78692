import { Readable } from 'node:stream';
import type { Language } from '@shift/domain/languages';
import { makeZip } from 'client-zip';
import { eq } from 'drizzle-orm';
import { rowsAfter, storedTables, type StoredRow, type StoredTable } from '../../data/snapshot/read';
import { sickNotes } from '../../data/tables/requests';
import { BYTE_ORDER_MARK, csvLines, type Cell, type Download } from '../csv';
import { today } from '../date-range';
import type { Transact } from '../scope';

type ZipEntry = { name: string; input: AsyncIterable<string> } | { name: string; input: Uint8Array };

/** The server's own bookkeeping, and what only its member may read. */
const PRIVATE_TABLES = ['handled_edits', 'pin_locks', 'notifications', 'assistant_messages'];
const PRIVATE_COLUMN = /_hash$|^(business_id|changed_in)$/;

function toCell(value: StoredRow[string] = null): Cell {
  return value === null || typeof value === 'string' || typeof value === 'number'
    ? value
    : JSON.stringify(value);
}

async function* csvOf(transact: Transact, table: StoredTable, language: Language): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  let rows = await transact(({ db }) => rowsAfter(db, table));
  const columns = Object.keys(rows[0] ?? {}).filter((column) => !PRIVATE_COLUMN.test(column));
  yield csvLines(language, [columns]);
  while (rows.length > 0) {
    yield csvLines(
      language,
      rows.map((row) => columns.map((column) => toCell(row[column]))),
    );
    rows = await transact(({ db }) => rowsAfter(db, table, rows.at(-1)));
  }
}

async function* entriesOf(transact: Transact, language: Language): AsyncGenerator<ZipEntry> {
  for (const table of await transact(({ db }) => storedTables(db))) {
    if (table.belongsToBusiness && !table.holdsFiles && !PRIVATE_TABLES.includes(table.name))
      yield { name: `${table.name}.csv`, input: csvOf(transact, table, language) };
  }
  for (const { id } of await transact(({ db }) => db.select({ id: sickNotes.id }).from(sickNotes))) {
    const [note] = await transact(({ db }) => db.select().from(sickNotes).where(eq(sickNotes.id, id)));
    if (note) yield { name: `sick_notes/${id}.${note.extension}`, input: note.content };
  }
}

/** Reads in short transactions while the download runs, so a slow one holds neither memory nor a connection. */
export async function exportBusiness(transact: Transact): Promise<Download> {
  const { date, language } = await transact(async (caller) => ({
    date: today(caller),
    language: caller.user.language,
  }));
  return {
    name: `business-export-${date}.zip`,
    type: 'application/zip',
    content: Readable.from(makeZip(entriesOf(transact, language)), { objectMode: false }),
  };
}
