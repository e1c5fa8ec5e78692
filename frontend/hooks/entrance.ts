import type { Input } from '@shift/domain/api/catalogue';
import { api, signIn } from '@/services/client';
import { currentLanguage } from '@/services/i18n';

export async function openDemo(): Promise<void> {
  await signIn(await api('POST /demo', { body: { language: currentLanguage() } }));
}

export async function signInWithPassword(body: Input<'POST /auth/login'>['body']): Promise<void> {
  await signIn(await api('POST /auth/login', { body }));
}

export async function register(body: Input<'POST /auth/register'>['body']): Promise<void> {
  await signIn(await api('POST /auth/register', { body: { ...body, language: currentLanguage() } }));
}

export async function joinWithAccount(body: Input<'POST /me/join'>['body']): Promise<void> {
  await signIn(await api('POST /me/join', { body }));
}

export async function resetPassword(body: Input<'POST /auth/reset-password'>['body']): Promise<void> {
  await signIn(await api('POST /auth/reset-password', { body }));
}

export async function createBusiness(body: Input<'POST /businesses'>['body']): Promise<void> {
  await signIn(await api('POST /businesses', { body }));
}
