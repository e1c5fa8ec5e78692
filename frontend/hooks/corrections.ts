import type { SentBody } from '@shift/domain/api/catalogue';
import type { Correction } from '@shift/domain/api/time-entries';
import { defineResource } from '@/services/cache/resource';
import { patchRow, withRow } from '@/services/cache/rows';
import { enqueue, newId, submit } from '@/services/client';
import { useResource } from './use-resource';

export type Decision = SentBody<'POST /corrections/:id/decide'>;

const corrections = defineResource('GET /corrections', {
  refreshOn: ['correction.changed', 'timeentry.changed'],
  overlays: {
    'POST /corrections': (rows, { body }, { me, madeAt }) =>
      withRow<Correction>(rows, {
        ...body,
        id: body.id ?? '',
        memberId: me.member.id,
        entryId: body.entryId ?? null,
        before: null,
        clockOut: body.clockOut ?? null,
        breakMin: body.breakMin ?? null,
        status: 'pending',
        reply: '',
        createdAt: madeAt,
        updatedAt: madeAt,
      }),
    'POST /corrections/:id/decide': (rows, { params, body }) => patchRow(rows, params.id, body),
    'POST /corrections/:id/withdraw': (rows, { params }) =>
      patchRow(rows, params.id, { status: 'withdrawn' }),
  },
});

/** One member's or, without an id, all that the caller may see. */
export function useCorrections(memberId?: string): Correction[] {
  const { data = [] } = useResource(corrections);
  return memberId ? data.filter((correction) => correction.memberId === memberId) : data;
}

export function askForCorrection(asked: SentBody<'POST /corrections'>, label: string): Promise<unknown> {
  return submit('POST /corrections', { body: { ...asked, id: newId() } }, { label });
}

export function decideCorrection(id: string, body: Decision, label: string): Promise<unknown> {
  return submit('POST /corrections/:id/decide', { params: { id }, body }, { label });
}

export function withdrawCorrection(id: string, label: string): void {
  enqueue('POST /corrections/:id/withdraw', { params: { id } }, { label });
}
