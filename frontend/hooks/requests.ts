import type { Input, SentBody } from '@shift/domain/api/catalogue';
import type { StaffRequest } from '@shift/domain/api/requests';
import type { DateRange } from '@shift/domain/calendar';
import { unavailableDays, type UnavailableDay } from '@shift/domain/roster/absence';
import { isAbsence } from '@shift/domain/roster/request';
import { useMemo } from 'react';
import type { FileToUpload } from '@/services/api/typed-calls';
import { defineResource } from '@/services/cache/resource';
import { patchRow, withRow } from '@/services/cache/rows';
import { download, enqueue, newId, submit, upload } from '@/services/client';
import { saveFile } from '@/services/save-file';
import { useCan } from './session';
import { useResource, type ResourceState } from './use-resource';

type RequestQuery = Input<'GET /requests'>['query'];
export type RequestFields = Omit<SentBody<'POST /requests'>, 'id'>;

function isListed({ type, memberId, from, to }: StaffRequest, query: RequestQuery): boolean {
  return (
    type === (query.type ?? type) &&
    memberId === (query.memberId ?? memberId) &&
    to >= (query.from ?? to) &&
    from <= (query.to ?? from)
  );
}

const requestsResource = defineResource('GET /requests', {
  refreshOn: ['request.changed'],
  overlays: {
    'POST /requests': (requests, { body }, { input, me, madeAt }) => {
      const { id = '', memberId = me.member.id, halfDay = false, comment = '', ...days } = body;
      const request: StaffRequest = {
        ...days,
        id,
        businessId: me.business.id,
        memberId,
        halfDay,
        comment,
        attachmentPath: null,
        status: memberId === me.member.id ? 'pending' : 'approved',
        reply: '',
        decidedBy: null,
        decidedAt: null,
        createdAt: madeAt,
        updatedAt: madeAt,
      };
      return isListed(request, input.query) ? withRow(requests, request) : requests;
    },
    'PATCH /requests/:id': (requests, { params, body: { status, reply = '' } }, { me }) =>
      patchRow(requests, params.id, { status, reply, decidedBy: me.member.id }),
  },
});

const absencesResource = defineResource('GET /absences', { refreshOn: ['absence.changed'] });

/** Without dates: the pending, coming and recent ones. Those who decide get everyone's, others their own. */
export function useRequests(query: RequestQuery = {}): ResourceState<StaffRequest[]> {
  return useResource(requestsResource, { query });
}

/** Those who decide get the days from the requests themselves, so that an answer shows before it is synced. */
export function useUnavailableDays(range: DateRange): ResourceState<UnavailableDay[]> {
  const decides = useCan()('requests');
  const told = useResource(absencesResource, { query: range }, { enabled: !decides });
  const requests = useResource(requestsResource, { query: range }, { enabled: decides });
  const { from, to } = range;
  const data = useMemo(
    () => requests.data && unavailableDays(requests.data.filter(isAbsence), { from, to }),
    [requests.data, from, to],
  );
  return decides ? { ...requests, data } : told;
}

/** The report matters more than its note: it stands even if the note cannot follow, and the caller says so. */
export async function sendRequest(
  fields: RequestFields,
  sickNote: FileToUpload | null,
  label: string,
): Promise<{ id: string; isNoteMissing: boolean }> {
  const id = newId();
  const outcome = await submit('POST /requests', { body: { ...fields, id } }, { label });
  if (!sickNote) return { id, isNoteMissing: false };
  const isAttached =
    outcome === 'saved' &&
    (await attachSickNote(id, sickNote).then(
      () => true,
      () => false,
    ));
  return { id, isNoteMissing: !isAttached };
}

export function setRequestStatus(
  { id, updatedAt }: StaffRequest,
  body: SentBody<'PATCH /requests/:id'>,
  label: string,
): void {
  enqueue('PATCH /requests/:id', { params: { id }, body }, { label, seenVersion: updatedAt });
}

/** Needs a connection: a medical document is too large and too private to wait in the device's queue. */
export async function attachSickNote(id: string, file: FileToUpload): Promise<void> {
  await upload('PUT /requests/:id/attachment', file, { params: { id } });
}

export async function openSickNote(id: string): Promise<void> {
  await saveFile(await download('GET /requests/:id/attachment', { params: { id } }));
}
