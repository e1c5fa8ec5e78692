import { localDate, type Instant } from '@shift/domain/calendar';
import { timesOf, type EntryAction, type EntryTimes } from '@shift/domain/time/entry';
import { timesProblem } from '@shift/domain/time/entry-times';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { insertMany } from '../../data/queries';
import {
  entryChanges,
  timeEntries,
  type NewTimeEntry,
  type TimeEntryRow,
} from '../../data/tables/time-entries';
import { announce } from '../announcements';
import { nextVersion } from '../last-write';
import { found, Refusal, refuseOn } from '../refusal';
import type { Caller, Tenant } from '../scope';

/** One line of an entry's history. */
export interface Step {
  action: EntryAction;
  byMemberId: string;
  note?: string;
}

export const refuseOverlap = refuseOn('time_entries_no_overlap', () =>
  new Refusal(409, 'entry_overlap', 'These times overlap another entry of the member.').at('clockIn'),
);

export function requireValidTimes(times: EntryTimes, now: Instant): void {
  const problem = timesProblem(times, now);
  if (problem) throw new Refusal(422, problem.code, `Check ${problem.field}.`).at(problem.field);
}

export function announceEntry(tenant: Tenant, { id, memberId }: Pick<TimeEntryRow, 'id' | 'memberId'>): void {
  announce(tenant, 'timeentry.changed', id, { permission: 'time', memberId });
}

/** Confirmed hours or their pay have changed. A report can be megabytes, so it is not fetched again for every punch. */
export function announcePayroll(tenant: Tenant): void {
  announce(tenant, 'payroll.changed', null, { permission: 'time' });
}

/** Managers get one event for the lot, however many members it concerns. */
function announceEntries(tenant: Tenant, entries: TimeEntryRow[]): void {
  if (entries.length === 1) return announceEntry(tenant, found(entries));
  announce(tenant, 'timeentry.changed', null, { permission: 'time' });
  for (const memberId of new Set(entries.map((entry) => entry.memberId)))
    announce(tenant, 'timeentry.changed', null, { memberId });
}

export function lockEntries({ db }: Tenant, condition: SQL | undefined): Promise<TimeEntryRow[]> {
  return db.select().from(timeEntries).where(condition).orderBy(timeEntries.id).for('no key update');
}

export async function lockEntry(tenant: Tenant, id: string): Promise<TimeEntryRow> {
  return found(await lockEntries(tenant, eq(timeEntries.id, id)));
}

/** Adds the step to the history of an entry that was just written, and announces the entry. */
export async function recordStep(
  tenant: Tenant,
  before: TimeEntryRow | null,
  after: TimeEntryRow,
  step: Step,
): Promise<void> {
  await tenant.db.insert(entryChanges).values({
    ...step,
    entryId: after.id,
    at: after.updatedAt,
    before: before && timesOf(before),
    after: timesOf(after),
  });
  announceEntry(tenant, after);
  if (before?.status === 'confirmed' || after.status === 'confirmed') announcePayroll(tenant);
}

/** Changes a locked entry: it gets a new version, its day follows its start, and its history keeps the original. */
export async function changeEntry(
  tenant: Tenant,
  entry: TimeEntryRow,
  changes: Partial<NewTimeEntry>,
  step: Step,
): Promise<TimeEntryRow> {
  const { clockIn = entry.clockIn } = changes;
  const changed = found(
    await tenant.db
      .update(timeEntries)
      .set({
        editedAt: tenant.now,
        editedBy: step.byMemberId,
        ...changes,
        date: clockIn === entry.clockIn ? entry.date : localDate(clockIn, tenant.business.timezone),
        updatedAt: nextVersion(entry.updatedAt, tenant.now),
      })
      .where(eq(timeEntries.id, entry.id))
      .returning()
      .catch(refuseOverlap),
  );
  await recordStep(tenant, entry, changed, step);
  return changed;
}

const statusBeforeConfirming = sql`case when ${timeEntries.editNote} <> '' or ${timeEntries.selfReported} then 'edited' else 'closed' end`;

/** Confirms locked entries, or reopens them, without touching their times. */
export async function moveEntries(
  caller: Caller,
  entries: TimeEntryRow[],
  action: Extract<EntryAction, 'confirmed' | 'reopened' | 'wage_changed'>,
): Promise<void> {
  if (entries.length === 0) return;
  const latestVersion = entries
    .map((entry) => entry.updatedAt)
    .sort()
    .at(-1);
  const at = nextVersion(latestVersion, caller.now);
  await caller.db
    .update(timeEntries)
    .set({ status: action === 'confirmed' ? 'confirmed' : statusBeforeConfirming, updatedAt: at })
    .where(
      inArray(
        timeEntries.id,
        entries.map((entry) => entry.id),
      ),
    );
  await insertMany(
    caller.db,
    entryChanges,
    entries.map((entry) => {
      const times = timesOf(entry);
      return { entryId: entry.id, action, at, byMemberId: caller.member.id, before: times, after: times };
    }),
  );
  announceEntries(caller, entries);
  announcePayroll(caller);
}
