import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { useCan } from '@/hooks/session';

export function NoTemplates() {
  const t = useT();
  const mayAdd = useCan()('checklists');
  return (
    <EmptyState
      icon="format-list-checks"
      title={t('checklists.none')}
      text={t(mayAdd ? 'checklists.noneText' : 'common.askManager')}
      action={
        mayAdd
          ? {
              label: t('checklists.new'),
              icon: 'plus',
              onPress: () => router.push('/checklists/templates/new'),
            }
          : undefined
      }
    />
  );
}
