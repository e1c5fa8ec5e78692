import type { StaffRequest } from '@shift/domain/api/requests';
import { mayDecide, mayWithdraw } from '@shift/domain/roster/request';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';
import { useIsWide } from '@/hooks/layout';
import { setRequestStatus } from '@/hooks/requests';
import { useMe } from '@/hooks/session';
import { confirm } from '@/services/confirm';
import { useAnswering, useHasJustAnswered, type Verdict } from './use-answering';
import { useRequestLabel } from './use-request-label';

interface Props {
  request: StaffRequest;
  /** Opens the dialog for a reply. */
  onAnswer: (verdict: Verdict) => void;
}

function WithdrawButton({ request }: Pick<Props, 'request'>) {
  const t = useT();
  const label = useRequestLabel()(request);

  async function withdraw(): Promise<void> {
    const question = {
      title: t('requests.withdrawQuestion'),
      text: label,
      confirmLabel: t('requests.withdraw'),
      danger: true,
    };
    if (await confirm(question)) setRequestStatus(request, { status: 'withdrawn' }, label);
  }

  return <Button kind="dangerText" size="small" label={t('requests.withdraw')} onPress={withdraw} />;
}

/** A preferred day is answered with one tap. Leave and sickness ask for a reply first. */
function AnswerButtons({ request, onAnswer }: Props) {
  const t = useT();
  const answerAtOnce = useAnswering(request);
  const answer = request.type === 'preferredDay' ? answerAtOnce : onAnswer;
  const button = { size: 'small', disabled: useHasJustAnswered() } as const;
  const { status } = request;

  if (status === 'approved' || status === 'declined') {
    return (
      <Button kind="text" size="small" label={t('requests.changeAnswer')} onPress={() => onAnswer(status)} />
    );
  }
  return (
    <>
      <Button kind="outlined" {...button} label={t('common.decline')} onPress={() => answer('declined')} />
      <Button {...button} label={t('common.approve')} onPress={() => answer('approved')} />
    </>
  );
}

export function RequestActions({ request, onAnswer }: Props) {
  const t = useT();
  const { member } = useMe();
  const isWide = useIsWide();
  const [decides, withdraws] = [mayDecide(member, request), mayWithdraw(member, request)];
  if (!decides && !withdraws) return null;
  const toRoster = {
    icon: 'calendar-month-outline',
    label: t('requests.showInRoster'),
    onPress: () => router.push(`/roster?date=${request.from}`),
  } as const;
  return (
    <Inline>
      {decides &&
        (isWide ? (
          <Button kind="text" size="small" {...toRoster} />
        ) : (
          <IconButton color="primary" {...toRoster} />
        ))}
      <Inline wrap grow justify="flex-end">
        {withdraws && <WithdrawButton request={request} />}
        {decides && <AnswerButtons request={request} onAnswer={onAnswer} />}
      </Inline>
    </Inline>
  );
}
