import type { Instant } from '@shift/domain/calendar';
import { api, refreshMe } from '@/services/client';

/** The server keeps only its hash, so it can be shown just this once. */
export interface OneTimeLink {
  url: string;
  expiresAt: Instant;
}

/** With a member, the invite gives them a login instead of adding someone new. */
export function createInvite(memberId?: string): Promise<OneTimeLink> {
  return api('POST /invites', { body: { memberId } });
}

export function createResetLink(id: string): Promise<OneTimeLink> {
  return api('POST /members/:id/reset-link', { params: { id } });
}

export async function renewCompanyCode(): Promise<void> {
  await api('POST /business/company-code');
  await refreshMe();
}
