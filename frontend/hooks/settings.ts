import type { Me } from '@shift/domain/api/accounts';
import type { Business } from '@shift/domain/api/businesses';
import type { SentBody } from '@shift/domain/api/catalogue';
import type { NotificationTopic } from '@shift/domain/notifications';
import { defineResource } from '@/services/cache/resource';
import { patched } from '@/services/cache/rows';
import { api, download, enqueue, refreshMe, signOut, submit } from '@/services/client';
import { t } from '@/services/i18n';
import { saveFile } from '@/services/save-file';
import { useMe } from './session';
import { useResource, type ResourceState } from './use-resource';

const account = defineResource('GET /me', {
  refreshOn: ['member.changed', 'business.changed'],
  overlays: {
    'PATCH /me': (me, { body: { mutedTopics } }) => ({
      ...me,
      member: me.member && patched(me.member, { mutedTopics }),
    }),
    'PATCH /business': (me, { body }) => ({ ...me, business: me.business && patched(me.business, body) }),
  },
});

/** Unlike `useMe`, this shows the changes that still wait to be sent. */
export function useSettings(): ResourceState<Me> {
  return useResource(account);
}

export function useEditedBusiness(): Business {
  const { business } = useMe();
  return useSettings().data?.business ?? business;
}

export function muteTopics(mutedTopics: NotificationTopic[]): void {
  enqueue('PATCH /me', { body: { mutedTopics } }, { label: t('nav.notifications') });
}

export function saveBusiness({ updatedAt }: Business, body: SentBody<'PATCH /business'>): Promise<unknown> {
  return submit('PATCH /business', { body }, { label: t('settings.business'), seenVersion: updatedAt });
}

export function changePassword(body: SentBody<'PUT /me/password'>): Promise<void> {
  return api('PUT /me/password', { body });
}

export async function exportBusiness(): Promise<void> {
  await saveFile(await download('GET /business/export'));
}

export function handOverBusiness(body: SentBody<'POST /business/handover'>): Promise<void> {
  return api('POST /business/handover', { body });
}

export async function closeBusiness(body: SentBody<'DELETE /business'>): Promise<void> {
  await api('DELETE /business', { body });
  await refreshMe();
}

export async function deleteAccount(body: SentBody<'DELETE /me'>): Promise<void> {
  await api('DELETE /me', { body });
  await signOut();
}
