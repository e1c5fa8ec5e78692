import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { assignRoleColors } from './roles';

describe('role colours', () => {
  test('ignore case and accents', () => {
    const colors = assignRoleColors(['Küche', 'kuche'], 8);
    expect(colors.size).toBe(2);
    expect(colors.get('Küche')).toBe(colors.get('kuche'));
  });

  test('differ for as long as the palette lasts, whatever the order of the shifts', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.stringMatching(/^[a-z]{1,8}$/), { maxLength: 12 }), (roles) => {
        const colors = assignRoleColors(roles, 8);
        expect(new Set(colors.values()).size).toBe(Math.min(roles.length, 8));
        expect(assignRoleColors(roles.toReversed(), 8)).toEqual(colors);
      }),
      { seed: 1 },
    );
  });
});
