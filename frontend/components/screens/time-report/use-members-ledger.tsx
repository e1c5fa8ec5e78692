import type { MemberTotals } from '@shift/domain/api/time-reports';
import { dotted } from '@shift/domain/i18n/dotted';
import { Row } from '@/components/lists/Row';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { useT } from '@/hooks/i18n';
import { absenceText } from '@/services/timesheets';
import { HoursAndPay } from './HoursAndPay';
import { NoConfirmedHours, useLedger, useSharedColumns, type Ledger } from './use-ledger';

const keyOf = ({ memberId }: MemberTotals): string => memberId;

export function useMembersLedger(members: MemberTotals[], onOpen: (memberId: string) => void): Ledger {
  const t = useT();
  const { name, totals } = useSharedColumns();
  const daysOf = (member: MemberTotals): string =>
    dotted(t('timeReport.daysWorked', { count: member.daysWorked }), absenceText(t, member));

  return useLedger<MemberTotals>({
    items: members,
    keyOf,
    empty: <NoConfirmedHours />,
    columns: [
      name,
      { key: 'days', title: t('timeReport.days'), flex: 2.6, render: daysOf },
      ...totals,
      {
        key: 'open',
        title: '',
        width: 60,
        render: (member) => (
          <IconButton icon="chevron-right" label={member.name} onPress={() => onOpen(member.memberId)} />
        ),
      },
    ],
    renderItem: (member) => (
      <Row
        chevron
        title={member.name}
        tag={member.wageMissing && <Tag tone="warning" label={t('time.remark.no_wage')} />}
        subtitle={daysOf(member)}
        right={<HoursAndPay totals={member} />}
        onPress={() => onOpen(member.memberId)}
      />
    ),
  });
}
