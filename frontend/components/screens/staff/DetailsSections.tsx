import type { StaffFile } from '@shift/domain/api/members';
import type { Questionnaire } from '@shift/domain/api/questionnaire';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { asksForDate, QUESTIONS, type Question } from './questions';

interface Fact {
  label: string;
  value: string | null;
}

function Facts({ facts }: { facts: Fact[] }) {
  const width = useHasColumns() ? '50%' : '100%';
  return (
    <Card style={styles.facts}>
      {facts.map(({ label, value }) => (
        <View key={label} style={{ width }}>
          <Text variant="caption">{label}</Text>
          <Text selectable>{value || '–'}</Text>
        </View>
      ))}
    </Card>
  );
}

export function DetailsSections({ file }: { file: StaffFile }) {
  const t = useT();
  const format = useFormat();
  const { questionnaire } = file;
  const edit = questionnaire
    ? { label: t('common.edit'), onPress: () => router.push(`/staff/${file.id}/details`) }
    : undefined;

  function answerTo(question: Question, answers: Questionnaire): string | null {
    const answer = answers[question] ?? null;
    if (answer === null) return null;
    if (typeof answer === 'number') return format.number(answer);
    if (question === 'employment' && answers.employment) return t(`staff.employment.${answers.employment}`);
    if (question === 'iban') return answer.replace(/\s/g, '').replace(/.{4}(?=.)/g, '$& ');
    return asksForDate(question) ? format.date(answer) : answer;
  }

  // Someone who may see only the wages gets no master data.
  if (file.permissions === null) return null;
  return (
    <>
      <Section title={t('staff.masterData')} action={edit}>
        <Facts
          facts={[
            { label: t('common.email'), value: file.email },
            { label: t('staff.phone'), value: file.phone },
            { label: t('staff.personnelNumber'), value: file.personnelNumber },
          ]}
        />
      </Section>
      {questionnaire && (
        <Section title={t('staff.questionnaire')} action={edit}>
          <Facts
            facts={QUESTIONS.map((question) => ({
              label: t(`staff.questions.${question}`),
              value: answerTo(question, questionnaire),
            }))}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.m, columnGap: 0 },
});
