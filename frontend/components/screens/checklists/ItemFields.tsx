import type { ChecklistItem } from '@shift/domain/api/checklists';
import { CHECKLIST_LIMITS, ITEM_TYPES, type ChecklistKind } from '@shift/domain/checklists/checklist';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FieldGroup } from '@/components/forms/FieldGroup';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Columns, Inline, Stack } from '@/components/ui/Stack';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import type { Form } from '@/hooks/use-form';
import { newId } from '@/services/client';
import { TemperatureField } from './TemperatureField';

export interface TemplateValues {
  title: string;
  kind: ChecklistKind;
  items: (Omit<ChecklistItem, 'minC' | 'maxC'> & { minC: string; maxC: string })[];
}

export function ItemFields({ form }: { form: Form<TemplateValues> }) {
  const t = useT();
  const { colors } = useTheme();
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: 'items' });
  const isFull = fields.length >= CHECKLIST_LIMITS.items;

  function add(type: ChecklistItem['type']): void {
    append(
      { id: newId(), type, label: '', minC: '', maxC: '' },
      { focusName: `items.${fields.length}.label` },
    );
  }

  return (
    <FieldGroup title={t('checklists.items')}>
      {fields.map(({ id, type }, index) => {
        const label = t(`checklists.itemLabels.${type}`, { number: index + 1 });
        return (
          <Stack key={id} style={[styles.item, { borderColor: colors.divider }]}>
            <Inline gap="none" align="flex-start">
              <Stack grow>
                <TextField
                  form={form}
                  name={`items.${index}.label`}
                  label={label}
                  autoComplete="off"
                  onSubmitEditing={undefined}
                />
              </Stack>
              <IconButton
                icon="arrow-up"
                label={`${t('checklists.moveUp')}: ${label}`}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon="close"
                label={`${t('common.remove')}: ${label}`}
                onPress={() => remove(index)}
              />
            </Inline>
            {type === 'temperature' && (
              <Columns minWidth={120}>
                <TemperatureField form={form} name={`items.${index}.minC`} label={t('checklists.min')} />
                <TemperatureField form={form} name={`items.${index}.maxC`} label={t('checklists.max')} />
              </Columns>
            )}
          </Stack>
        );
      })}
      <Inline wrap>
        {ITEM_TYPES.map((type) => (
          <Button
            key={type}
            kind="tonal"
            size="small"
            icon="plus"
            label={t(`checklists.itemTypes.${type}`)}
            disabled={isFull}
            onPress={() => add(type)}
          />
        ))}
      </Inline>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACE.l, marginBottom: SPACE.xs, borderBottomWidth: 1 },
});
