import type { ChecklistItem, ChecklistRun } from '@shift/domain/api/checklists';
import { isOutOfRange, resultOf } from '@shift/domain/checklists/results';
import { parseDecimal } from '@shift/domain/i18n/decimal';
import { useWatch } from 'react-hook-form';
import { FormDialog } from '@/components/forms/FormDialog';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/ui/Text';
import { answerItem } from '@/hooks/checklists';
import { useFormat, useT } from '@/hooks/i18n';
import { refuse, useForm } from '@/hooks/use-form';
import { TemperatureField, temperatureText } from './TemperatureField';
import { allowedRange, CELSIUS } from './wording';

interface Props {
  run: ChecklistRun;
  item: ChecklistItem;
  onClose: () => void;
}

/** A value out of range is saved even without its note, which can follow once the fault is dealt with. */
export function TemperatureDialog({ run, item, onClose }: Props) {
  const t = useT();
  const format = useFormat();
  const result = resultOf(run, item);

  const form = useForm('PUT /checklists/runs/:id', {
    initial: {
      temperature: temperatureText(result?.valueC ?? null, format),
      correctiveNote: result?.correctiveNote ?? '',
    },
    toBody({ temperature, correctiveNote }) {
      const valueC = parseDecimal(temperature);
      if (valueC === null) throw refuse('temperature', 'required');
      return { templateId: run.templateId, results: [{ itemId: item.id, valueC, correctiveNote }] };
    },
    fieldOf: { 'results.0.valueC': 'temperature', 'results.0.correctiveNote': 'correctiveNote' },
    onSubmit({ results }, { temperature }) {
      for (const answer of results) answerItem(run, answer, `${item.label}: ${temperature} ${CELSIUS}`);
      onClose();
    },
  });
  const [temperature, correctiveNote] = useWatch({
    control: form.control,
    name: ['temperature', 'correctiveNote'],
  });
  const typedC = parseDecimal(temperature);
  const isOut = typedC !== null && isOutOfRange(item, typedC);

  return (
    <FormDialog form={form} title={item.label} onClose={onClose}>
      <TemperatureField
        form={form}
        name="temperature"
        label={t('checklists.temperature')}
        hint={allowedRange(t, item)}
        onSubmitEditing={form.submit}
        autoFocus
      />
      {isOut && (
        <Text aria-live="polite" variant="label" color="danger">
          {t('checklists.outOfRange')}
        </Text>
      )}
      {(isOut || correctiveNote !== '') && (
        <TextField multiline form={form} name="correctiveNote" label={t('checklists.correctiveNote')} />
      )}
    </FormDialog>
  );
}
