import { router } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { Rows } from '@/components/lists/Row';
import { Loaded } from '@/components/ui/States';
import { useChecklistTemplates } from '@/hooks/checklists';
import { useT } from '@/hooks/i18n';
import { NoTemplates } from './NoTemplates';
import { TemplateRow } from './TemplateRow';

export function TemplatesScreen() {
  const t = useT();
  const templates = useChecklistTemplates();
  const open = (id: string): void => router.push(`/checklists/templates/${id}`);
  return (
    <Screen
      title={t('checklists.editTemplates')}
      permission="checklists"
      fab={Boolean(templates.data?.length) && { label: t('checklists.new'), onPress: () => open('new') }}
    >
      <Loaded query={templates}>
        {(all) =>
          all.length === 0 ? (
            <NoTemplates />
          ) : (
            <Rows>
              {all.map((template) => (
                <TemplateRow key={template.id} template={template} onPress={() => open(template.id)} />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </Screen>
  );
}
