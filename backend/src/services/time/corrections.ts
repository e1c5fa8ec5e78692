import type { BodyOf } from '@shift/domain/api/catalogue';
import type { Correction } from '@shift/domain/api/time-entries';
import { addMs, DAY_MS, instantsOf, type DateRange, type Instant } from '@shift/domain/calendar';
import { can } from '@shift/domain/permissions';
import { MAX_PENDING_CORRECTIONS, RECENT_DAYS, timesOf, type EntryTimes } from '@shift/domain/time/entry';
import { withTimes, type NewTimes } from '@shift/domain/time/entry-times';
import { and, count, desc, eq, gt, gte, lt, or, sql, type SQL } from 'drizzle-orm';
import { GIVEN_RANGE, isGivenOrAny, prepared } from '../../data/queries';
import {
  corrections,
  timeEntries,
  type CorrectionRow,
  type TimeEntryRow,
} from '../../data/tables/time-entries';
import { announce } from '../announcements';
import { nextVersion } from '../last-write';
import { notify } from '../notifications';
import { found, invalidInput, notAllowed, Refusal, refuseOn } from '../refusal';
import type { Caller } from '../scope';
import { insertByHand, requireNotVoided, retime } from './editing';
import { isWithin } from './filters';
import { lockEntry, requireValidTimes } from './history';

const isPending = eq(corrections.status, 'pending').inlineParams();

async function readCorrections({ db }: Caller, condition: SQL | undefined): Promise<Correction[]> {
  const rows = await db
    .select({ correction: corrections, entry: timeEntries })
    .from(corrections)
    .leftJoin(timeEntries, and(eq(timeEntries.id, corrections.entryId), isPending))
    .where(condition)
    .orderBy(desc(corrections.createdAt), corrections.id);
  return rows.map(({ correction, entry }) => ({
    ...correction,
    before: entry ? timesOf(entry) : correction.before,
  }));
}

export function listCorrections(caller: Caller): Promise<Correction[]> {
  const isRecent = gt(corrections.updatedAt, addMs(caller.now, -RECENT_DAYS * DAY_MS));
  const isVisible = can(caller.member, 'time') ? undefined : eq(corrections.memberId, caller.member.id);
  return readCorrections(caller, and(isVisible, or(isPending, isRecent)));
}

const selectPendingCount = prepared((db) => {
  const { clockIn, memberId } = corrections;
  const startsWithin = and(gte(clockIn, sql.placeholder('start')), lt(clockIn, sql.placeholder('end')));
  return db
    .select({ count: count() })
    .from(corrections)
    .leftJoin(timeEntries, eq(timeEntries.id, corrections.entryId))
    .where(and(isPending, isGivenOrAny(memberId, 'memberId'), or(startsWithin, isWithin(GIVEN_RANGE))))
    .prepare('count_pending_corrections');
});

/** Those that would put hours into the range, or change an entry that lies in it. */
export async function countPendingCorrections(
  { db, business }: Caller,
  range: DateRange,
  memberId: string | undefined,
): Promise<number> {
  const moments = instantsOf(range, business.timezone);
  return found(await selectPendingCount(db).execute({ ...range, ...moments, memberId })).count;
}

async function publish(caller: Caller, { id, memberId }: CorrectionRow): Promise<Correction> {
  announce(caller, 'correction.changed', id, { permission: 'time', memberId });
  return found(await readCorrections(caller, eq(corrections.id, id)));
}

async function lockOwnEntry(caller: Caller, id: string): Promise<TimeEntryRow> {
  const entry = await lockEntry(caller, id);
  if (entry.memberId !== caller.member.id) throw notAllowed();
  requireNotVoided(entry);
  return entry;
}

export async function askForCorrection(
  caller: Caller,
  asked: BodyOf<'POST /corrections'>,
): Promise<Correction> {
  const { db, now } = caller;
  const memberId = caller.member.id;
  const isOwn = eq(corrections.memberId, memberId);
  const [sentBefore] = asked.id
    ? await readCorrections(caller, and(isOwn, eq(corrections.id, asked.id)))
    : [];
  if (sentBefore) return sentBefore;

  const entry = asked.entryId ? await lockOwnEntry(caller, asked.entryId) : null;
  requireValidTimes(entry ? withTimes(entry, asked) : timesOfMissing(asked), now);
  if ((await db.$count(corrections, and(isOwn, isPending))) >= MAX_PENDING_CORRECTIONS)
    throw new Refusal(422, 'too_many_corrections', 'Too many corrections wait for a reply.');

  const correction = found(
    await db
      .insert(corrections)
      .values({
        ...asked,
        memberId,
        before: entry && timesOf(entry),
        status: 'pending',
        createdAt: now,
        updatedAt: now,
      })
      .returning()
      .catch(
        refuseOn(
          'corrections_one_pending',
          () => new Refusal(409, 'correction_pending', 'The entry has a pending correction.'),
        ),
      ),
  );
  await notify(
    caller,
    { permission: 'time', except: memberId },
    { type: 'correction_asked', correctionId: correction.id, memberId },
  );
  return publish(caller, correction);
}

function timesOfMissing({
  clockIn,
  clockOut,
  breakMin,
}: NewTimes & { clockIn: Instant }): EntryTimes & { clockOut: Instant } {
  if (!clockOut) throw invalidInput({ clockOut: { code: 'required' } });
  return { clockIn, clockOut, breakMin: breakMin ?? 0 };
}

async function carryOut(
  caller: Caller,
  correction: CorrectionRow,
): Promise<Pick<CorrectionRow, 'entryId' | 'before'>> {
  const { entryId, memberId } = correction;
  const reason = { action: 'corrected', note: correction.reason } as const;
  if (entryId === null) {
    const added = await insertByHand(caller, { memberId, ...timesOfMissing(correction) }, reason);
    return { entryId: added.id, before: null };
  }
  const entry = await lockEntry(caller, entryId);
  await retime(caller, entry, correction, reason);
  return { entryId, before: timesOf(entry) };
}

async function lockPending({ db }: Caller, condition: SQL | undefined): Promise<CorrectionRow> {
  const correction = found(await db.select().from(corrections).where(condition).for('update'));
  if (correction.status !== 'pending')
    throw new Refusal(409, 'correction_settled', 'The correction is no longer pending.');
  return correction;
}

async function settle(
  caller: Caller,
  correction: CorrectionRow,
  outcome: Partial<CorrectionRow>,
): Promise<Correction> {
  await caller.db
    .update(corrections)
    .set({ ...outcome, updatedAt: nextVersion(correction.updatedAt, caller.now) })
    .where(eq(corrections.id, correction.id));
  return publish(caller, correction);
}

export async function decideCorrection(
  caller: Caller,
  id: string,
  decision: BodyOf<'POST /corrections/:id/decide'>,
): Promise<Correction> {
  const correction = await lockPending(caller, eq(corrections.id, id));
  const approved = decision.status === 'approved';
  const effect = approved ? await carryOut(caller, correction) : {};
  await notify(
    caller,
    { memberId: correction.memberId, except: caller.member.id },
    { type: 'correction_decided', correctionId: id, approved },
  );
  return settle(caller, correction, { ...decision, ...effect, decidedBy: caller.member.id });
}

export async function withdrawCorrection(caller: Caller, id: string): Promise<Correction> {
  const correction = await lockPending(
    caller,
    and(eq(corrections.id, id), eq(corrections.memberId, caller.member.id)),
  );
  return settle(caller, correction, { status: 'withdrawn' });
}
