import { confirm } from '@/services/confirm';
import { t } from '@/services/i18n';

export function askToDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discardQuestion'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  });
}
