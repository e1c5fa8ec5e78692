import { randomUUID } from 'node:crypto';
import { createClient } from './client';

export const PASSWORD = 'correct horse battery';

export const DOOR = { lat: 48.13743, lng: 11.57549 };

export async function registerAccount(url, fields = {}) {
  const account = { email: `${randomUUID()}@example.com`, password: PASSWORD, name: 'Sam Sample', ...fields };
  const tokens = await createClient(url).call('POST /auth/register', { body: account });
  return { ...createClient(url, tokens), ...account };
}

/** Registers an owner and their business. The owner is a client with `id`, `email` and `business`. */
export async function foundBusiness(url, accessCode, fields = {}) {
  const owner = await registerAccount(url, { name: 'Olga Owner' });
  const { business, ...tokens } = await owner.call('POST /businesses', {
    body: {
      accessCode,
      name: 'Café Linde',
      type: 'cafe',
      address: 'Marienplatz 1',
      timezone: 'Europe/Berlin',
      ...DOOR,
      ...fields,
    },
  });
  Object.assign(owner.tokens, tokens);
  return { ...owner, id: (await owner.call('GET /me')).member.id, business };
}

/** Someone who has joined by the company code, and waits for approval. */
export async function applyTo(url, owner, fields = {}) {
  const applicant = await registerAccount(url, { companyCode: owner.business.companyCode, ...fields });
  return { ...applicant, id: (await applicant.call('GET /me')).member.id };
}

/** An active member. `file` is whatever `PATCH /members/:id` takes: role, permissions, wage. */
export async function hire(url, owner, { name = 'Emil Employee', language, ...file } = {}) {
  const member = await applyTo(url, owner, { name, language });
  await owner.call('PATCH /members/:id', { params: { id: member.id }, body: { status: 'active', ...file } });
  return member;
}
