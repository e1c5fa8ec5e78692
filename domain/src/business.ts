export const BUSINESS_TYPES = ['restaurant', 'cafe', 'kiosk', 'beerGarden', 'other'] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

export const FENCE_RADIUS_M = { min: 30, default: 100, max: 1000 } as const;

export const COMPANY_CODE_LENGTH = 6;
export const INVITE_DAYS = 7;

/** Capitals and digits without the look-alikes 0, O, 1, I and L. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Codes are read out and typed by hand, so case, spaces and dashes do not count. */
export function normaliseCode(typed: string): string {
  return typed.replace(/[\s-]/g, '').toUpperCase();
}
