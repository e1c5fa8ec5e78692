import type { Supplier, SupplierFields } from '@shift/domain/api/orders';
import { byName } from '@shift/domain/i18n/search';
import { useMemo } from 'react';
import { defineResource } from '@/services/cache/resource';
import { patched, patchRow, withoutRow, withRow } from '@/services/cache/rows';
import { enqueue, newId, submit } from '@/services/client';
import { currentLanguage } from '@/services/i18n';
import { useLanguage } from './i18n';
import { useCan } from './session';
import { useResource, type ResourceState } from './use-resource';

const suppliers = defineResource('GET /suppliers', {
  refreshOn: ['supplier.changed'],
  overlays: {
    'POST /suppliers': (rows, { body: { id = '', ...fields } }, { madeAt }) =>
      withRow(rows, patched({ ...blankSupplier(), id, updatedAt: madeAt }, fields)),
    'PATCH /suppliers/:id': (rows, { params, body }) => patchRow(rows, params.id, body),
    'DELETE /suppliers/:id': (rows, { params }) => withoutRow(rows, params.id),
  },
});

export function blankSupplier(): SupplierFields {
  return { name: '', contact: '', customerNumber: '', deliveryDays: [], language: currentLanguage() };
}

/** By name. Stays without data for those who lack the `inventory` permission. */
export function useSuppliers(): ResourceState<Supplier[]> {
  const language = useLanguage();
  const { data, ...state } = useResource(suppliers, undefined, { enabled: useCan()('inventory') });
  return { ...state, data: useMemo(() => data && [...data].sort(byName(language)), [data, language]) };
}

export function useSupplier(id: string | null): Supplier | undefined {
  return useSuppliers().data?.find((supplier) => supplier.id === id);
}

/** Adds a supplier by name alone, and gives its id. */
export function addSupplier(name: string): string {
  const id = newId();
  enqueue('POST /suppliers', { body: { ...blankSupplier(), id, name } }, { label: name });
  return id;
}

export function saveSupplier(supplier: Supplier | undefined, body: SupplierFields): Promise<unknown> {
  const options = { label: body.name, seenVersion: supplier?.updatedAt };
  return supplier
    ? submit('PATCH /suppliers/:id', { params: { id: supplier.id }, body }, options)
    : submit('POST /suppliers', { body: { ...body, id: newId() } }, options);
}

export function removeSupplier({ id, name }: Supplier): Promise<unknown> {
  return submit('DELETE /suppliers/:id', { params: { id } }, { label: name });
}
