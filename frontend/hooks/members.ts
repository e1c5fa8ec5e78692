import type { Input, SentBody } from '@shift/domain/api/catalogue';
import type { Member, MemberChanges, StaffFile } from '@shift/domain/api/members';
import { remembered } from '@shift/domain/remembered';
import { useCallback } from 'react';
import { defineResource } from '@/services/cache/resource';
import { patched, patchRow } from '@/services/cache/rows';
import { api, submit } from '@/services/client';
import { useResource, type ResourceState } from './use-resource';

export type MemberDetails = Pick<MemberChanges, 'name' | 'phone' | 'personnelNumber' | 'questionnaire'>;

const members = defineResource('GET /members', {
  refreshOn: ['member.changed'],
  overlays: {
    'PATCH /members/:id': (rows, { params, body: { name, phone, personnelNumber } }) =>
      patchRow(rows, params.id, { name, phone, personnelNumber }),
  },
});

const staffFile = defineResource('GET /members/:id', {
  refreshOn: ['member.changed'],
  overlays: {
    'PATCH /members/:id': (file, { params, body: { name, phone, personnelNumber, questionnaire } }) =>
      file.id === params.id
        ? patched(file, {
            name,
            phone,
            personnelNumber,
            questionnaire: { ...file.questionnaire, ...questionnaire },
          })
        : file,
  },
});

/** In the order of joining, with former members and, given the staff permission, those who wait. */
export function useMembers(): ResourceState<Member[]> {
  return useResource(members);
}

const namesById = remembered((team: Member[]) => new Map(team.map(({ id, name }) => [id, name])));

/** Looks up a name, which is empty for an unknown member and while the list loads. */
export function useMemberName(): (memberId: string | null | undefined) => string {
  const { data } = useMembers();
  return useCallback((memberId) => (data && namesById(data).get(memberId ?? '')) ?? '', [data]);
}

export function useStaffFile(id: string): ResourceState<StaffFile> {
  return useResource(staffFile, { params: { id } });
}

export function saveMemberDetails({ id, name, updatedAt }: Member, body: MemberDetails): Promise<unknown> {
  return submit('PATCH /members/:id', { params: { id }, body }, { label: name, seenVersion: updatedAt });
}

/** Access and pay change only online, so that nobody believes in a change that has not happened. */
export function changeTerms(id: string, body: Omit<MemberChanges, keyof MemberDetails>): Promise<Member> {
  return api('PATCH /members/:id', { params: { id }, body });
}

export function countReopenedEntries(query: Input<'GET /wages/effect'>['query']): Promise<number> {
  return api('GET /wages/effect', { query }).then(({ reopenedCount }) => reopenedCount);
}

/** Not queued, because the queue would keep the PIN on the device. */
export function addMember(body: SentBody<'POST /members'>): Promise<Member> {
  return api('POST /members', { body });
}

export function rejectApplicant(id: string): Promise<void> {
  return api('DELETE /members/:id', { params: { id } });
}
