import type { Correction } from '@shift/domain/api/time-entries';
import type { CorrectionStatus } from '@shift/domain/time/entry';
import { StyleSheet, View } from 'react-native';
import { TimesChange } from '@/components/screens/time-entries/TimesChange';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { StatusTone } from '@/constants/theme';
import { withdrawCorrection, type Decision } from '@/hooks/corrections';
import { useEntrySubject } from '@/hooks/entry-wording';
import { useT } from '@/hooks/i18n';
import { useCan, useMe } from '@/hooks/session';

const TONES: Record<CorrectionStatus, StatusTone> = {
  pending: 'warning',
  approved: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
};

interface Props {
  correction: Correction;
  onDecide: (status: Decision['status']) => void;
}

export function CorrectionCard({ correction, onDecide }: Props) {
  const { id, memberId, entryId, before, clockIn, clockOut, breakMin, reason, status, reply } = correction;
  const t = useT();
  const mayDecide = useCan()('time');
  const isOwn = useMe().member.id === memberId;
  const subject = useEntrySubject()({ memberId, date: clockIn });
  const after = {
    clockIn,
    clockOut: clockOut ?? before?.clockOut ?? null,
    breakMin: breakMin ?? before?.breakMin ?? 0,
  };

  return (
    <View role="group" aria-label={t('corrections.of', subject)}>
      <Card stripe={TONES[status]}>
        <Inline wrap justify="space-between">
          <Text variant="strong">{isOwn ? subject.date : `${subject.name} · ${subject.date}`}</Text>
          <Tag label={t(`corrections.status.${status}`)} tone={TONES[status]} />
        </Inline>
        <Inline wrap align="flex-end" justify="flex-end">
          <Stack gap="xs" style={styles.wish}>
            <TimesChange before={before} after={after} />
            {entryId === null && <Text variant="caption">{t('corrections.missing')}</Text>}
            <Text>{reason}</Text>
          </Stack>
          {status === 'pending' && (
            <Inline wrap justify="flex-end" style={styles.buttons}>
              {isOwn && (
                <Button
                  kind="dangerText"
                  size="small"
                  label={t('corrections.withdraw')}
                  onPress={() => withdrawCorrection(id, t('corrections.of', subject))}
                />
              )}
              {mayDecide && (
                <Button
                  kind="outlined"
                  size="small"
                  label={t('common.decline')}
                  onPress={() => onDecide('declined')}
                />
              )}
              {mayDecide && (
                <Button size="small" label={t('common.approve')} onPress={() => onDecide('approved')} />
              )}
            </Inline>
          )}
        </Inline>
        {reply ? <Banner tone="neutral" icon="reply" text={reply} /> : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  wish: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  buttons: { maxWidth: '100%' },
});
