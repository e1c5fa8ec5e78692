import { addDays, type LocalDate } from '@shift/domain/calendar';
import { REQUEST_TYPES, requestProblem, type RequestType } from '@shift/domain/roster/request';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '@/components/forms/ChipsField';
import { DateField } from '@/components/forms/DateField';
import { FieldGroup } from '@/components/forms/FieldGroup';
import { FormScreen } from '@/components/forms/FormScreen';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { ToggleField } from '@/components/forms/ToggleField';
import { Row } from '@/components/lists/Row';
import { optionOf } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Columns } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';
import { useMembers } from '@/hooks/members';
import { useToday } from '@/hooks/now';
import { sendRequest, type RequestFields } from '@/hooks/requests';
import { useCan, useMe } from '@/hooks/session';
import { refuse, useForm } from '@/hooks/use-form';
import type { PickedFile } from '@/services/pick-file';
import { toast } from '@/services/toast';
import { SickNoteSources } from './SickNoteSources';
import { useRequestLabel } from './use-request-label';

interface Values {
  memberId: string;
  type: RequestType;
  from: LocalDate | null;
  to: LocalDate | null;
  halfDay: boolean;
  comment: string;
  sickNote: PickedFile | null;
}

function toBody({ from, to, halfDay, sickNote, ...fields }: Values): RequestFields {
  if (!from || !to) throw refuse(from ? 'to' : 'from', 'required');
  const days = { from, to, halfDay: halfDay && from === to };
  const problem = requestProblem(days);
  if (problem) throw refuse(problem.field, problem.code);
  return { ...fields, ...days };
}

function useInitialValues(): Values {
  const params = useLocalSearchParams();
  const type = REQUEST_TYPES.find((known) => known === params.type) ?? 'leave';
  const day = addDays(useToday(), type === 'sick' ? 0 : 1);
  return {
    memberId: useMe().member.id,
    type,
    from: day,
    to: day,
    halfDay: false,
    comment: '',
    sickNote: null,
  };
}

export function NewRequestScreen() {
  const t = useT();
  const decides = useCan()('requests');
  const team = useMembers().data?.filter(({ status }) => status === 'active') ?? [];
  const labelOf = useRequestLabel();
  const initial = useInitialValues();

  const form = useForm('POST /requests', {
    initial,
    toBody,
    async onSubmit(body, values) {
      const { id, isNoteMissing } = await sendRequest(
        body,
        body.type === 'sick' ? values.sickNote : null,
        labelOf(body),
      );
      if (isNoteMissing) toast.error(t('requests.note.notSent'));
      router.dismissTo(`/requests?id=${id}`);
    },
  });
  const { control, getValues, setValue } = form;
  const [memberId, type, from, to, sickNote] = useWatch({
    control,
    name: ['memberId', 'type', 'from', 'to', 'sickNote'],
  });
  const setSickNote = (file: PickedFile | null): void => setValue('sickNote', file, { shouldDirty: true });

  useEffect(() => {
    if (from && from > (getValues('to') ?? '')) setValue('to', from);
  }, [from, getValues, setValue]);

  return (
    <FormScreen
      form={form}
      title={t('requests.new')}
      submitLabel={memberId === initial.memberId ? t('requests.send') : t('requests.enter')}
    >
      <ChipsField
        form={form}
        name="type"
        label={t('requests.kind')}
        options={REQUEST_TYPES.map((value) => ({ value, label: t(`requests.type.${value}`) }))}
      />
      <FieldGroup title={t(`requests.type.${type}`)}>
        {decides && (
          <SelectField
            form={form}
            name="memberId"
            label={t('roster.employee')}
            hint={t('requests.forOthersHint')}
            options={team.map(optionOf)}
          />
        )}
        <Columns minWidth={200}>
          <DateField form={form} name="from" label={t('requests.firstDay')} />
          <DateField form={form} name="to" label={t('requests.lastDay')} />
        </Columns>
        {from === to && <ToggleField form={form} name="halfDay" label={t('requests.halfDay')} />}
        <TextField
          multiline
          form={form}
          name="comment"
          label={t('requests.comment')}
          hint={type === 'sick' ? t('requests.sickPrivacy') : undefined}
        />
      </FieldGroup>
      {type === 'sick' && (
        <FieldGroup title={t('requests.note.title')}>
          {sickNote ? (
            <Row
              icon="file-document-outline"
              title={sickNote.name}
              actions={
                <IconButton icon="close" label={t('common.remove')} onPress={() => setSickNote(null)} />
              }
            />
          ) : (
            <SickNoteSources onPick={setSickNote} />
          )}
        </FieldGroup>
      )}
    </FormScreen>
  );
}
