import type { LocalDate } from '@shift/domain/calendar';
import type { Totals } from '@shift/domain/time/pay';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { List, type ListProps } from '@/components/lists/List';
import { Table, type Column } from '@/components/lists/Table';
import { EmptyState } from '@/components/ui/States';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';

/** The queue's eight columns need more room than most tables. */
const TABLE_FROM = 1180;

/** A tab's lines. All tabs render the same kind of element, so switching keeps the scroll position and the chart. */
export type Ledger = (frame: Pick<ListProps<never>, 'header' | 'footer'>) => ReactElement;

interface Lines<Item> extends Pick<ListProps<Item>, 'keyOf' | 'renderItem' | 'empty'> {
  items: readonly Item[];
  columns: readonly Column<Item>[];
}

/** A table where there is room, and rows on a phone. */
export function useLedger<Item>({ columns, renderItem, ...lines }: Lines<Item>): Ledger {
  const fitsTable = useWindowDimensions().width >= TABLE_FROM;
  return function render(frame) {
    return fitsTable ? (
      <Table {...lines} {...frame} columns={columns} />
    ) : (
      <List {...lines} {...frame} renderItem={renderItem} usualHeight={100} />
    );
  };
}

interface SharedColumns {
  name: Column<{ memberId: string }>;
  day: Column<{ date: LocalDate }>;
  totals: Column<Totals>[];
}

export function useSharedColumns(): SharedColumns {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  return useMemo(() => {
    const name = ({ memberId }: { memberId: string }): string => nameOf(memberId);
    return {
      name: { key: 'name', title: t('time.employee'), flex: 1.4, strong: true, render: name, sortBy: name },
      day: {
        key: 'day',
        title: t('time.day'),
        width: 120,
        render: ({ date }) => format.date(date, 'day'),
        sortBy: ({ date }) => date,
      },
      totals: [
        {
          key: 'break',
          title: t('time.break'),
          align: 'right',
          render: ({ breakMin }) => (breakMin ? format.duration(breakMin) : '–'),
        },
        {
          key: 'hours',
          title: t('payrollFile.hours'),
          align: 'right',
          strong: true,
          render: ({ workedMin }) => format.shortDuration(workedMin),
          sortBy: ({ workedMin }) => workedMin,
        },
        {
          key: 'earnings',
          title: t('time.earnings'),
          align: 'right',
          render: ({ earningsCents }) => format.money(earningsCents),
          sortBy: ({ earningsCents }) => earningsCents,
        },
      ],
    };
  }, [t, format, nameOf]);
}

export function NoConfirmedHours() {
  const t = useT();
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('timeReport.noneConfirmed')}
      text={t('timeReport.noneConfirmedText')}
    />
  );
}
