import type { StaffRequest } from '@shift/domain/api/requests';
import { SICK_NOTE_TYPES, takesSickNote } from '@shift/domain/roster/request';
import { eq } from 'drizzle-orm';
import { requests, sickNotes } from '../../data/tables/requests';
import type { Download } from '../csv';
import { found, Refusal } from '../refusal';
import type { Caller } from '../scope';
import { countAttempt } from '../throttle';
import { announceRequest, lockRequest, presentRequest } from './requests';

const UPLOADS_PER_DAY = 30;
/** Enough for every accepted type's signature, and too little to make the library unpack an archive. */
const SIGNATURE_BYTES = 4100;

/** The file's content decides its type. Its name and the type that it claims are ignored. */
export async function attachSickNote(caller: Caller, id: string, content: Uint8Array): Promise<StaffRequest> {
  const request = await lockRequest(caller, id);
  if (!takesSickNote(request)) {
    throw new Refusal(409, 'takes_no_sick_note', 'Only a sickness that is not withdrawn takes a note.');
  }
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(content.subarray(0, SIGNATURE_BYTES));
  if (!type || !SICK_NOTE_TYPES.includes(type.mime)) {
    throw new Refusal(422, 'sick_note_type', 'A sick note is a JPEG, PNG, WebP, HEIC or PDF file.').at(
      'file',
    );
  }
  await countAttempt(caller, {
    key: ['sick-notes', caller.member.id],
    attempts: UPLOADS_PER_DAY,
    minutes: 24 * 60,
  });

  const file = { mimeType: type.mime, extension: type.ext, content };
  await caller.db
    .insert(sickNotes)
    .values({ id, ...file })
    .onConflictDoUpdate({ target: [sickNotes.businessId, sickNotes.id], set: file });
  // No edit stamp: a note does not compete with a decision that is still in a manager's queue.
  await caller.db.update(requests).set({ hasSickNote: true }).where(eq(requests.id, id));
  announceRequest(caller, request);
  return presentRequest({ ...request, hasSickNote: true });
}

export async function readSickNote(caller: Caller, id: string): Promise<Download> {
  const request = await lockRequest(caller, id);
  const note = found(await caller.db.select().from(sickNotes).where(eq(sickNotes.id, id)));
  return { name: `sick-note-${request.from}.${note.extension}`, type: note.mimeType, content: note.content };
}
