import type { TimeEntry } from '@shift/domain/api/time-entries';
import { Row } from '@/components/lists/Row';
import { EntryLink, openEntry } from '@/components/screens/time-entries/EntryLink';
import { Text } from '@/components/ui/Text';
import { useEntrySubject, useEntryWording } from '@/hooks/entry-wording';
import { useT } from '@/hooks/i18n';
import { useLedger, useSharedColumns, type Ledger } from './use-ledger';

const keyOf = ({ id }: TimeEntry): string => id;

export function useVoidedLedger(entries: TimeEntry[]): Ledger {
  const t = useT();
  const { span } = useEntryWording();
  const subjectOf = useEntrySubject();
  const { name, day } = useSharedColumns();
  return useLedger<TimeEntry>({
    items: entries,
    keyOf,
    columns: [
      name,
      day,
      {
        key: 'times',
        title: t('payrollFile.times'),
        flex: 1.4,
        render: (entry) => <EntryLink id={entry.id} label={span(entry)} />,
      },
      { key: 'reason', title: t('time.reason'), flex: 4, render: (entry) => entry.editNote },
    ],
    renderItem: (entry) => (
      <Row
        chevron
        title={subjectOf(entry).name}
        subtitle={`${subjectOf(entry).date} · ${span(entry)}`}
        onPress={() => openEntry(entry.id)}
      >
        <Text variant="caption" numberOfLines={2}>
          {entry.editNote}
        </Text>
      </Row>
    ),
  });
}
