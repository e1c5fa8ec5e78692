import type { StaffFile } from '@shift/domain/api/members';
import type { Questionnaire } from '@shift/domain/api/questionnaire';
import { keepsFileOf } from '@shift/domain/staff/authority';
import { EMPLOYMENT_KINDS } from '@shift/domain/staff/questionnaire';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { DateField } from '@/components/forms/DateField';
import { FieldGroup } from '@/components/forms/FieldGroup';
import { FormScreen } from '@/components/forms/FormScreen';
import { NumberField } from '@/components/forms/NumberField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/ui/Banner';
import { Columns } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { saveMemberDetails, useStaffFile } from '@/hooks/members';
import { useMe } from '@/hooks/session';
import { useForm, type Form } from '@/hooks/use-form';
import { goBack } from '@/services/navigation';
import { asksForDate, QUESTION_GROUPS, QUESTIONS, type Question } from './questions';

type Values = Pick<StaffFile, 'name' | 'phone' | 'personnelNumber'> & { questionnaire: Questionnaire };

const UNANSWERED: Questionnaire = Object.fromEntries(QUESTIONS.map((question) => [question, null]));
const CODES: Question[] = ['taxId', 'socialInsuranceNumber', 'iban'];

/** Only what was changed is sent, so that two people who fill in different answers keep both. */
function changedIn<Fields extends object>(now: Fields, before: Fields): Partial<Fields> {
  const changed = Object.entries(now).filter(([field, value]) => value !== before[field as keyof Fields]);
  return Object.fromEntries(
    changed.map(([field, value]) => [field, String(value).trim() === '' ? null : value]),
  ) as Partial<Fields>;
}

export function DetailsScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const file = useStaffFile(id);
  if (file.data?.questionnaire) return <DetailsForm file={file.data} />;
  return (
    <Screen title={t('staff.file')}>
      <Loaded query={file}>{() => <Redirect href={`/staff/${id}`} />}</Loaded>
    </Screen>
  );
}

function DetailsForm(props: { file: StaffFile }) {
  const t = useT();
  const [file] = useState(props.file);
  const isLocked = !keepsFileOf(useMe().member, file);
  const { name, phone, personnelNumber } = file;
  const initial: Values = {
    name,
    phone,
    personnelNumber,
    questionnaire: { ...UNANSWERED, ...file.questionnaire },
  };

  const form = useForm('PATCH /members/:id', {
    initial,
    toBody: (values) => ({
      ...changedIn(values, initial),
      questionnaire: changedIn(values.questionnaire, initial.questionnaire),
    }),
    async onSubmit(body) {
      await saveMemberDetails(file, body);
      goBack(`/staff/${file.id}`);
    },
  });

  return (
    <FormScreen form={form} title={name}>
      <FieldGroup title={t('staff.masterData')}>
        <TextField
          form={form}
          name="name"
          label={t('staff.name')}
          disabled={isLocked}
          autoCapitalize="words"
          autoComplete="off"
        />
        <Columns gap="l">
          <TextField form={form} name="phone" label={t('staff.phone')} inputMode="tel" autoComplete="off" />
          <TextField
            form={form}
            name="personnelNumber"
            label={t('staff.personnelNumber')}
            disabled={isLocked}
            autoComplete="off"
          />
        </Columns>
      </FieldGroup>
      {QUESTION_GROUPS.map(({ group, questions }) => (
        <FieldGroup key={group} title={t(`staff.questionGroups.${group}`)}>
          <Columns gap="l">
            {questions.map((question) => (
              <QuestionField key={question} form={form} question={question} />
            ))}
          </Columns>
        </FieldGroup>
      ))}
      <Banner tone="neutral" icon="lock-outline" text={t('staff.whoSeesAnswers')} />
    </FormScreen>
  );
}

function QuestionField({ form, question }: { form: Form<Values>; question: Question }) {
  const t = useT();
  const field = { form, name: `questionnaire.${question}`, label: t(`staff.questions.${question}`) } as const;
  if (asksForDate(question)) return <DateField {...field} />;
  if (question === 'weeklyHours') return <NumberField {...field} />;
  if (question === 'employment') {
    return (
      <SelectField
        {...field}
        options={EMPLOYMENT_KINDS.map((value) => ({ value, label: t(`staff.employment.${value}`) }))}
      />
    );
  }
  return (
    <TextField
      {...field}
      autoComplete="off"
      autoCorrect={false}
      autoCapitalize={CODES.includes(question) ? 'characters' : 'words'}
    />
  );
}
