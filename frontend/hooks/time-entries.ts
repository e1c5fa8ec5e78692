import type { Input, SentBody } from '@shift/domain/api/catalogue';
import type { EntryDetail, Review, ReviewedEntry, TimeEntry } from '@shift/domain/api/time-entries';
import type { DateRange } from '@shift/domain/calendar';
import { addedByHand, afterEdit, afterVoiding } from '@shift/domain/time/entry-edits';
import { defineResource, type OverlayContext } from '@/services/cache/resource';
import { patchRow, withoutRow, withRow } from '@/services/cache/rows';
import { newId, submit } from '@/services/client';
import { useResource, type ResourceState } from './use-resource';

export interface HoursFilter extends DateRange {
  memberId?: string;
}

type NewEntry = SentBody<'POST /timeentries'>;

function withAdded(
  review: Review,
  body: NewEntry,
  { input, me, madeAt }: OverlayContext<Input<'GET /timeentries/review'>>,
): Review {
  const added = addedByHand({ id: '', breakMin: 0, ...body }, me.business, madeAt);
  const { from = added.date, to = added.date, memberId = added.memberId } = input.query;
  if (added.date < from || added.date > to || added.memberId !== memberId) return review;
  const entry: ReviewedEntry = { ...added, remarks: [], planned: null };
  return { ...review, entries: withRow(review.entries, entry) };
}

const entries = defineResource('GET /timeentries', {
  refreshOn: ['timeentry.changed'],
  overlays: {
    'PATCH /timeentries/:id': (rows, { params, body }, { me }) =>
      patchRow(rows, params.id, (entry) => afterEdit(entry, body, me.business.timezone)),
    'POST /timeentries/:id/void': (rows, { params, body }) =>
      patchRow(rows, params.id, (entry) => afterVoiding(entry, body.editNote)),
  },
});

const review = defineResource('GET /timeentries/review', {
  refreshOn: [
    'timeentry.changed',
    'correction.changed',
    'shift.changed',
    'absence.changed',
    'member.changed',
  ],
  overlays: {
    'POST /timeentries': (queue, { body }, context) => withAdded(queue, body, context),
    'PATCH /timeentries/:id': (queue, { params, body }, { me }) => ({
      ...queue,
      entries: patchRow(queue.entries, params.id, (entry) => afterEdit(entry, body, me.business.timezone)),
    }),
    'POST /timeentries/:id/void': (queue, { params }) => ({
      ...queue,
      entries: withoutRow(queue.entries, params.id),
    }),
  },
});

const detail = defineResource('GET /timeentries/:id', {
  refreshOn: ['timeentry.changed', 'correction.changed', 'shift.changed'],
  overlays: {
    'PATCH /timeentries/:id': (entry, { params, body }, { me }) =>
      entry.id === params.id ? afterEdit(entry, body, me.business.timezone) : entry,
    'POST /timeentries/:id/void': (entry, { params, body }) =>
      entry.id === params.id ? afterVoiding(entry, body.editNote) : entry,
  },
});

export function useTimeEntries(query: Input<'GET /timeentries'>['query']): ResourceState<TimeEntry[]> {
  return useResource(entries, { query });
}

export function useReview(query: HoursFilter): ResourceState<Review> {
  return useResource(review, { query });
}

export function useTimeEntry(id: string): ResourceState<EntryDetail> {
  return useResource(detail, { params: { id } });
}

export function addEntry(entry: NewEntry, label: string): Promise<unknown> {
  return submit('POST /timeentries', { body: { ...entry, id: newId() } }, { label });
}

export function editEntry(
  { id, updatedAt }: TimeEntry,
  body: SentBody<'PATCH /timeentries/:id'>,
  label: string,
): Promise<unknown> {
  return submit('PATCH /timeentries/:id', { params: { id }, body }, { label, seenVersion: updatedAt });
}

export function voidEntry({ id, updatedAt }: TimeEntry, editNote: string, label: string): Promise<unknown> {
  return submit(
    'POST /timeentries/:id/void',
    { params: { id }, body: { editNote } },
    { label, seenVersion: updatedAt },
  );
}
