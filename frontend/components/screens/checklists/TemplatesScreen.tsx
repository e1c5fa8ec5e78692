import type { ChecklistTemplate } from '@shift/domain/api/checklists';
import { router } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { Loaded } from '@/components/ui/States';
import { useChecklistTemplates } from '@/hooks/checklists';
import { useT } from '@/hooks/i18n';
import { NoTemplates } from './NoTemplates';
import { KIND_ICONS } from './wording';

const idOf = ({ id }: ChecklistTemplate): string => id;

export function TemplatesScreen() {
  const t = useT();
  const templates = useChecklistTemplates();
  const open = (id: string): void => router.push(`/checklists/templates/${id}`);
  return (
    <Screen
      title={t('checklists.editTemplates')}
      permission="checklists"
      scroll={false}
      fab={Boolean(templates.data?.length) && { label: t('checklists.new'), onPress: () => open('new') }}
    >
      <Loaded query={templates}>
        {(all) => (
          <List
            items={all}
            keyOf={idOf}
            empty={<NoTemplates />}
            renderItem={({ id, kind, title, items }) => (
              <Row
                chevron
                icon={KIND_ICONS[kind]}
                title={title}
                subtitle={t('checklists.itemCount', { count: items.length })}
                onPress={() => open(id)}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
