import type { ChecklistItem } from '@shift/domain/api/checklists';
import type { ChecklistKind } from '@shift/domain/checklists/checklist';
import type { IconName } from '@/components/ui/Icon';
import type { Translate } from '@/services/i18n';

export const KIND_ICONS: Record<ChecklistKind, IconName> = {
  opening: 'weather-sunset-up',
  hygiene: 'thermometer',
  closing: 'weather-night',
  custom: 'clipboard-check-outline',
};

export const CELSIUS = '°C';

export function allowedRange(t: Translate, { minC, maxC }: ChecklistItem): string | undefined {
  if (minC !== null && maxC !== null) return t('checklists.between', { minC, maxC });
  if (minC !== null) return t('checklists.atLeast', { minC });
  return maxC === null ? undefined : t('checklists.atMost', { maxC });
}
