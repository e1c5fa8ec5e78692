import { confirm } from './confirm';
import { t } from './i18n';

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSettings(): Promise<void> {
  await confirm({
    title: t('location.browserSettings.title'),
    text: t('location.browserSettings.text'),
    confirmLabel: t('common.done'),
    cancelLabel: t('common.close'),
  });
}
