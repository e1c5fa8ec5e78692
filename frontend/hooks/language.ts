import type { Language } from '@shift/domain/languages';
import { client, enqueue } from '@/services/client';
import { setLanguage, t } from '@/services/i18n';
import { toast } from '@/services/toast';

/** Switches this device, and tells the server, which writes exports and answers in it. */
export async function chooseLanguage(language: Language): Promise<void> {
  try {
    await setLanguage(language);
  } catch {
    return toast.error(t('errors.offline'));
  }
  if ('me' in client.session.getState())
    enqueue('PATCH /me', { body: { language } }, { label: t('common.language'), isQuiet: true });
}
