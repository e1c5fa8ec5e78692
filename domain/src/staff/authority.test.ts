import fc from 'fast-check';
import { expect, test } from 'vitest';
import { can, outranks, PERMISSIONS, ROLES } from '../permissions';
import { authorityAfter, mayChangeMember } from './authority';

const role = fc.constantFrom(...ROLES);
const permissions = fc.subarray([...PERMISSIONS]);
const memberWith = (id: string) => fc.record({ id: fc.constant(id), role, permissions });
const changes = fc.record({ role, permissions }, { requiredKeys: [] });

test('no allowed change gives anyone a permission or a rank that its author lacks', () => {
  fc.assert(
    fc.property(memberWith('actor'), memberWith('subject'), changes, (actor, subject, wanted) => {
      fc.pre(mayChangeMember(actor, subject, wanted));
      const after = authorityAfter(actor, subject, wanted);
      const gained = PERMISSIONS.filter((one) => can(after, one) && !can(subject, one));
      expect(gained.filter((one) => !can(actor, one))).toEqual([]);
      expect(outranks(after, actor)).toBe(false);
      expect(outranks(actor, subject)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a manager may leave in place a permission that they lack themselves', () => {
  const manager = { id: 'a', role: 'manager', permissions: ['staff', 'events'] } as const;
  const cook = { id: 'b', role: 'employee', permissions: ['inventory'] } as const;
  expect(mayChangeMember(manager, cook, { permissions: ['inventory', 'events'] })).toBe(true);
});
