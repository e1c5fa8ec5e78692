import type { DayRow } from '@shift/domain/api/time-reports';
import type { ReactElement } from 'react';
import { Row } from '@/components/lists/Row';
import { EntryLink, EntryLinks } from '@/components/screens/time-entries/EntryLink';
import { Text } from '@/components/ui/Text';
import { useEntrySubject } from '@/hooks/entry-wording';
import { useT } from '@/hooks/i18n';
import { HoursAndPay } from './HoursAndPay';
import { NoConfirmedHours, useLedger, useSharedColumns, type Ledger } from './use-ledger';

const keyOf = ({ memberId, date }: DayRow): string => `${memberId} ${date}`;

function linksOf(day: DayRow): ReactElement {
  return (
    <EntryLinks>
      {day.entries.map(({ id, interval }) => (
        <EntryLink key={id} id={id} label={interval} />
      ))}
    </EntryLinks>
  );
}

/** The rows of the payroll file. */
export function useDaysLedger(rows: DayRow[]): Ledger {
  const t = useT();
  const subjectOf = useEntrySubject();
  const { name, day, totals } = useSharedColumns();
  return useLedger<DayRow>({
    items: rows,
    keyOf,
    empty: <NoConfirmedHours />,
    columns: [
      name,
      day,
      { key: 'times', title: t('payrollFile.times'), flex: 2.4, render: linksOf },
      ...totals,
    ],
    renderItem: (row) => (
      <Row
        title={subjectOf(row).name}
        tag={<Text variant="caption">{subjectOf(row).date}</Text>}
        right={<HoursAndPay totals={row} />}
      >
        {linksOf(row)}
      </Row>
    ),
  });
}
