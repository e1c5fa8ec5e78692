import type { Area } from '@shift/domain/api/items';
import { combined } from '@shift/domain/inventory/shelves';
import { defineResource } from '@/services/cache/resource';
import { patchRow, withoutRow, withRow } from '@/services/cache/rows';
import { enqueue, newId, submit } from '@/services/client';
import { useResource, type ResourceState } from './use-resource';

const ARRANGING_HOLD_MS = 1500;

const areas = defineResource('GET /inventory/areas', {
  refreshOn: ['area.changed'],
  overlays: {
    'POST /inventory/areas': (rows, { body: { id = '', name } }, { madeAt }) =>
      withRow(rows, { id, name, updatedAt: madeAt }),
    'PATCH /inventory/areas/:id': (rows, { params, body }) => patchRow(rows, params.id, body),
    'DELETE /inventory/areas/:id': (rows, { params }) => withoutRow(rows, params.id),
  },
});

export function useAreas(): ResourceState<Area[]> {
  return useResource(areas);
}

/** Gives the new area's id. */
export async function createArea(name: string): Promise<string> {
  const id = newId();
  await submit('POST /inventory/areas', { body: { id, name } }, { label: name });
  return id;
}

export function renameArea({ id, updatedAt }: Area, name: string): Promise<unknown> {
  return submit(
    'PATCH /inventory/areas/:id',
    { params: { id }, body: { name } },
    { label: name, seenVersion: updatedAt },
  );
}

export function removeArea({ id, name }: Area): void {
  enqueue('DELETE /inventory/areas/:id', { params: { id } }, { label: name });
}

export function arrangeShelf(
  { id, name: label }: Area,
  body: { itemIds: string[]; removedIds?: string[] },
): void {
  const params = { id };
  enqueue(
    'PUT /inventory/areas/:id/shelf',
    { params, body },
    {
      label,
      holdMs: ARRANGING_HOLD_MS,
      merge: {
        key: id,
        into: (earlier) => ({ input: { params, body: combined(earlier.body, body) }, label }),
      },
    },
  );
}
