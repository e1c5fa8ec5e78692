import type { StaffRequest } from '@shift/domain/api/requests';
import { dayCount } from '@shift/domain/calendar';
import { takesSickNote, type RequestStatus } from '@shift/domain/roster/request';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, type StatusTone } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { useTheme } from '@/hooks/theme';
import { RequestActions } from './RequestActions';
import { SickNoteButtons } from './SickNoteButtons';
import type { Verdict } from './use-answering';
import { useRequestLabel } from './use-request-label';

const TONES: Record<RequestStatus, StatusTone> = {
  pending: 'warning',
  approved: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
};

export function RequestCard({
  request,
  onAnswer,
}: {
  request: StaffRequest;
  onAnswer: (verdict: Verdict) => void;
}) {
  const t = useT();
  const format = useFormat();
  const { colors } = useTheme();
  const nameOf = useMemberName();
  const labelOf = useRequestLabel();
  const { memberId, from, to, halfDay, status, comment, reply, decidedBy } = request;
  const days = from === to ? format.date(from, 'full') : format.dateRange(request);
  const length = halfDay
    ? t('requests.halfDay')
    : from !== to && t('requests.days', { count: dayCount({ from, to }) });

  return (
    <View role="group" aria-label={labelOf(request)}>
      <Card stripe={TONES[status]}>
        <Inline gap="m">
          <Avatar name={nameOf(memberId)} />
          <Stack gap="none" grow>
            <Inline justify="space-between">
              <Text variant="strong" style={styles.name}>
                {nameOf(memberId)}
              </Text>
              <Tag label={t(`requests.status.${status}`)} tone={TONES[status]} />
            </Inline>
            <Text variant="caption">{length ? `${days} · ${length}` : days}</Text>
          </Stack>
        </Inline>
        {comment ? <Text>{comment}</Text> : null}
        {reply ? (
          <View style={[styles.reply, { backgroundColor: colors.tint }]}>
            <Text variant="small" color="muted">
              {t('requests.replyFrom', { name: nameOf(decidedBy) })}
            </Text>
            <Text>{reply}</Text>
          </View>
        ) : null}
        {takesSickNote(request) && <SickNoteButtons key={request.id} request={request} />}
        <RequestActions request={request} onAnswer={onAnswer} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, minWidth: 0 },
  reply: { padding: SPACE.m, gap: 2, borderRadius: RADIUS.s },
});
