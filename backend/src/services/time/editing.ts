import type { BodyOf } from '@shift/domain/api/catalogue';
import type { TimeEntry } from '@shift/domain/api/time-entries';
import { localDate } from '@shift/domain/calendar';
import { withTimes, type NewTimes } from '@shift/domain/time/entry-times';
import { and, eq, ne } from 'drizzle-orm';
import { members } from '../../data/tables/members';
import { timeEntries, type TimeEntryRow } from '../../data/tables/time-entries';
import { editStamp, editWins, type EditStamp } from '../last-write';
import { found, invalidInput, Refusal } from '../refusal';
import type { Caller } from '../scope';
import {
  changeEntry,
  lockEntries,
  lockEntry,
  recordStep,
  refuseOverlap,
  requireValidTimes,
  type Step,
} from './history';
import { presentEntry } from './present';

type Reason = Required<Pick<Step, 'action' | 'note'>>;

export function requireNotVoided(entry: TimeEntryRow): void {
  if (entry.status === 'voided') throw new Refusal(409, 'entry_voided', 'The entry is voided.');
}

export async function insertByHand(
  caller: Caller,
  entry: Omit<BodyOf<'POST /timeentries'>, 'editNote'>,
  reason: Reason,
): Promise<TimeEntryRow> {
  requireValidTimes(entry, caller.now);
  const added = found(
    await caller.db
      .insert(timeEntries)
      .values({
        ...entry,
        date: localDate(entry.clockIn, caller.business.timezone),
        status: 'edited',
        source: 'manual',
        editNote: reason.note,
        ...editStamp(caller),
      })
      .returning()
      .catch(refuseOverlap),
  );
  await recordStep(caller, null, added, { ...reason, byMemberId: caller.member.id });
  return added;
}

/** Gives a locked entry new times, after which it waits to be confirmed again. */
export function retime(
  caller: Caller,
  entry: TimeEntryRow,
  times: NewTimes,
  reason: Reason,
): Promise<TimeEntryRow> {
  requireNotVoided(entry);
  const retimed = withTimes(entry, times);
  requireValidTimes(retimed, caller.now);
  return changeEntry(
    caller,
    entry,
    { ...retimed, editNote: reason.note, ...editStamp(caller, entry) },
    { ...reason, byMemberId: caller.member.id },
  );
}

export async function addEntry(
  caller: Caller,
  { editNote, ...entry }: BodyOf<'POST /timeentries'>,
): Promise<TimeEntry> {
  const [sentBefore] = entry.id ? await lockEntries(caller, eq(timeEntries.id, entry.id)) : [];
  if (sentBefore) return presentEntry(caller, sentBefore, caller.member);

  const wasEverEmployed = and(eq(members.id, entry.memberId), ne(members.status, 'pending'));
  found(await caller.db.select({ id: members.id }).from(members).where(wasEverEmployed));
  return presentEntry(
    caller,
    await insertByHand(caller, entry, { action: 'added', note: editNote }),
    caller.member,
  );
}

/** A punch leaves no edit stamp. Yet an end or a voiding that was queued before the clock-out must lose to it. */
function countingClockOut(entry: TimeEntryRow): EditStamp {
  const punchedAt = entry.outSource && entry.clockOut;
  const isLastWrite = punchedAt && (entry.editedAt === null || entry.editedAt < punchedAt);
  return isLastWrite ? { ...entry, editedAt: punchedAt, editedBy: entry.memberId } : entry;
}

export async function editEntry(
  caller: Caller,
  id: string,
  { editNote, memberId, ...times }: BodyOf<'PATCH /timeentries/:id'>,
): Promise<TimeEntry> {
  let entry = await lockEntry(caller, id);
  if (memberId && memberId !== entry.memberId) throw invalidInput({ memberId: { code: 'invalid' } });
  if (editWins(caller, times.clockOut ? countingClockOut(entry) : entry))
    entry = await retime(caller, entry, times, { action: 'edited', note: editNote });
  return presentEntry(caller, entry, caller.member);
}

export async function voidEntry(caller: Caller, id: string, note: string): Promise<TimeEntry> {
  let entry = await lockEntry(caller, id);
  if (entry.status !== 'voided' && editWins(caller, countingClockOut(entry))) {
    entry = await changeEntry(
      caller,
      entry,
      { status: 'voided', breakStartedAt: null, editNote: note, ...editStamp(caller, entry) },
      { action: 'voided', note, byMemberId: caller.member.id },
    );
  }
  return presentEntry(caller, entry, caller.member);
}
