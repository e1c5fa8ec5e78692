import type { BusinessEvent, EventFields } from '@shift/domain/api/events';
import { defineResource } from '@/services/cache/resource';
import { patchRow, withoutRow, withRow } from '@/services/cache/rows';
import { enqueue, newId, submit } from '@/services/client';
import { t } from '@/services/i18n';
import { toast } from '@/services/toast';
import { useResource, type ResourceState } from './use-resource';

const byDate = (rows: BusinessEvent[]): BusinessEvent[] =>
  [...rows].sort((one, other) => one.date.localeCompare(other.date));

const events = defineResource('GET /events', {
  refreshOn: ['event.changed'],
  overlays: {
    'POST /events': (rows, { body: { id = '', note = '', ...fields } }, { me, madeAt }) =>
      byDate(withRow(rows, { ...fields, id, businessId: me.business.id, note, updatedAt: madeAt })),
    'PATCH /events/:id': (rows, { params, body }) => byDate(patchRow(rows, params.id, body)),
    'DELETE /events/:id': (rows, { params }) => withoutRow(rows, params.id),
  },
});

/** The past year's and all coming ones, earliest first. */
export function useEvents(): ResourceState<BusinessEvent[]> {
  return useResource(events, { query: {} });
}

export function saveEvent(event: BusinessEvent | undefined, body: EventFields): Promise<unknown> {
  const options = { label: body.title, seenVersion: event?.updatedAt };
  return event
    ? submit('PATCH /events/:id', { params: { id: event.id }, body }, options)
    : submit('POST /events', { body: { ...body, id: newId() } }, options);
}

export function deleteEvent({ id, title, date, note }: BusinessEvent): void {
  const label = t('events.deleted', { title });
  enqueue('DELETE /events/:id', { params: { id } }, { label });
  toast.show(label, {
    // A deleted id stays deleted, so the event returns under a new one.
    onUndo: () => enqueue('POST /events', { body: { id: newId(), title, date, note } }, { label: title }),
  });
}
