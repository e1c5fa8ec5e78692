import type { Review } from '@shift/domain/api/time-entries';
import { dotted } from '@shift/domain/i18n/dotted';
import { isAtWork } from '@shift/domain/time/queue';
import { useMemo } from 'react';
import { Row } from '@/components/lists/Row';
import { EntryLink, openEntry } from '@/components/screens/time-entries/EntryLink';
import { EmptyState, Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useEntrySubject, useEntryWording } from '@/hooks/entry-wording';
import { useFormat, useT } from '@/hooks/i18n';
import { useIsAtRest } from '@/hooks/use-is-at-rest';
import type { ResourceState } from '@/hooks/use-resource';
import { isEntry, QueueActions, QueueRemarks, type QueueItem } from './QueueParts';
import { useLedger, useSharedColumns, type Ledger } from './use-ledger';

const keyOf = ({ id }: QueueItem): string => id;

function itemsOf({ entries, missedShifts }: Review): QueueItem[] {
  return [...entries.filter((entry) => !isAtWork(entry)), ...missedShifts, ...entries.filter(isAtWork)];
}

export function useQueueLedger(review: ResourceState<Review>, onEdit: (item: QueueItem) => void): Ledger {
  const t = useT();
  const format = useFormat();
  const { span, spanWithBreak } = useEntryWording();
  const subjectOf = useEntrySubject();
  const { name, day } = useSharedColumns();
  const items = useMemo(() => (review.data ? itemsOf(review.data) : []), [review.data]);
  const order = useMemo(() => items.map(keyOf).join(), [items]);
  const isAtRest = useIsAtRest(review.data && order);

  function plannedOf(item: QueueItem): string | null {
    const shift = isEntry(item) ? item.planned : item;
    return shift && format.timeRange(shift.start, shift.end);
  }
  const hoursOf = (item: QueueItem): string =>
    isEntry(item) && item.clockOut ? format.shortDuration(item.workedMin) : '–';
  const actionsOf = (item: QueueItem) => (
    <QueueActions key={item.id} item={item} isAtRest={isAtRest} onEdit={onEdit} />
  );

  return useLedger<QueueItem>({
    items,
    keyOf,
    empty: (
      <Loaded query={review}>
        {() => (
          <EmptyState
            icon="check-all"
            title={t('timeReport.allConfirmed')}
            text={t('timeReport.allConfirmedText')}
          />
        )}
      </Loaded>
    ),
    columns: [
      name,
      day,
      {
        key: 'planned',
        title: t('time.planned'),
        flex: 1.2,
        render: (item) => <Text variant="caption">{plannedOf(item) ?? '–'}</Text>,
      },
      {
        key: 'clocked',
        title: t('time.clocked'),
        flex: 1.4,
        render: (item) => (isEntry(item) ? <EntryLink id={item.id} label={span(item)} /> : '–'),
      },
      {
        key: 'break',
        title: t('time.break'),
        width: 76,
        align: 'right',
        render: (item) => (isEntry(item) && item.breakMin ? format.duration(item.breakMin) : '–'),
      },
      {
        key: 'worked',
        title: t('payrollFile.hours'),
        width: 80,
        align: 'right',
        strong: true,
        render: hoursOf,
      },
      { key: 'remarks', title: '', flex: 1.7, render: (item) => <QueueRemarks item={item} /> },
      { key: 'actions', title: '', width: 108, align: 'right', render: actionsOf },
    ],
    renderItem(item) {
      const subject = subjectOf(item);
      const times = plannedOf(item);
      return (
        <Row
          title={subject.name}
          tag={<Text variant="caption">{subject.date}</Text>}
          actions={actionsOf(item)}
          onPress={() => (isEntry(item) ? openEntry(item.id) : onEdit(item))}
        >
          {isEntry(item) && <Text variant="label">{spanWithBreak(item)}</Text>}
          <Text variant="caption">
            {dotted(
              isEntry(item) && item.clockOut && hoursOf(item),
              times && t('time.plannedTimes', { times }),
            )}
          </Text>
          <QueueRemarks item={item} />
        </Row>
      );
    },
  });
}
