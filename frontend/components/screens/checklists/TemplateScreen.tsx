import type { ChecklistTemplate } from '@shift/domain/api/checklists';
import { CHECKLIST_KINDS } from '@shift/domain/checklists/checklist';
import { parseDecimal } from '@shift/domain/i18n/decimal';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ChipsField } from '@/components/forms/ChipsField';
import { FieldGroup } from '@/components/forms/FieldGroup';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { MissingPage } from '@/components/layouts/MissingPage';
import { deleteTemplate, saveTemplate, useChecklistTemplates } from '@/hooks/checklists';
import { useFormat, useT } from '@/hooks/i18n';
import { refuse, useForm } from '@/hooks/use-form';
import { goBack } from '@/services/navigation';
import { ItemFields, type TemplateValues } from './ItemFields';
import { temperatureText } from './TemperatureField';

export function TemplateScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const templates = useChecklistTemplates();
  // The form keeps the version that it opened with, whatever a colleague does meanwhile.
  const [template, setTemplate] = useState<ChecklistTemplate>();
  const listed = templates.data?.find((one) => one.id === id);
  if (listed && !template) setTemplate(listed);

  if (template || id === 'new') return <TemplateForm template={template} />;
  return (
    <MissingPage
      title={t('checklists.checklist')}
      permission="checklists"
      icon="format-list-checks"
      query={templates}
    />
  );
}

function TemplateForm({ template }: { template: ChecklistTemplate | undefined }) {
  const t = useT();
  const format = useFormat();
  const leave = (): void => goBack('/checklists/templates');
  const { title = '', kind = 'opening', items = [] } = template ?? {};
  const initial: TemplateValues = {
    title,
    kind,
    items: items.map((item) => ({
      ...item,
      minC: temperatureText(item.minC, format),
      maxC: temperatureText(item.maxC, format),
    })),
  };

  const form = useForm('POST /checklists/templates', {
    initial,
    toBody(values) {
      if (values.items.length === 0) throw refuse('items', 'no_checklist_items');
      return {
        ...values,
        items: values.items.map((item) => ({
          ...item,
          minC: parseDecimal(item.minC),
          maxC: parseDecimal(item.maxC),
        })),
      };
    },
    async onSubmit(body) {
      await saveTemplate(body, template);
      leave();
    },
  });

  function remove(): void {
    if (template) deleteTemplate(template);
    leave();
  }

  return (
    <FormScreen
      form={form}
      title={title || t('checklists.new')}
      permission="checklists"
      actions={[template && { icon: 'delete-outline', label: t('common.delete'), onPress: remove }]}
    >
      <FieldGroup title={t('checklists.checklist')}>
        <TextField form={form} name="title" label={t('common.name')} autoComplete="off" />
        <ChipsField
          form={form}
          name="kind"
          label={t('checklists.kind')}
          hint={t('checklists.kindHint')}
          options={CHECKLIST_KINDS.map((value) => ({ value, label: t(`checklists.kinds.${value}`) }))}
        />
      </FieldGroup>
      <ItemFields form={form} />
    </FormScreen>
  );
}
