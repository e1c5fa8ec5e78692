import type { SentBody } from '@shift/domain/api/catalogue';
import { api, signIn } from '@/services/client';
import { currentLanguage } from '@/services/i18n';

export async function openDemo(): Promise<void> {
  await signIn(await api('POST /demo', { body: { language: currentLanguage() } }));
}

export async function signInWithPassword(body: SentBody<'POST /auth/login'>): Promise<void> {
  await signIn(await api('POST /auth/login', { body }));
}

export async function register(body: SentBody<'POST /auth/register'>): Promise<void> {
  await signIn(await api('POST /auth/register', { body: { ...body, language: currentLanguage() } }));
}

export async function joinWithAccount(body: SentBody<'POST /me/join'>): Promise<void> {
  await signIn(await api('POST /me/join', { body }));
}

export async function resetPassword(body: SentBody<'POST /auth/reset-password'>): Promise<void> {
  await signIn(await api('POST /auth/reset-password', { body }));
}

export async function createBusiness(body: SentBody<'POST /businesses'>): Promise<void> {
  await signIn(await api('POST /businesses', { body }));
}
