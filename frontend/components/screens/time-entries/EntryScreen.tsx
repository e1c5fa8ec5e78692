import type { EntryDetail } from '@shift/domain/api/time-entries';
import { maySettlePayOf } from '@shift/domain/time/access';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { CorrectionSection } from '@/components/screens/corrections/CorrectionSection';
import { Heading } from '@/components/ui/Heading';
import { Loaded } from '@/components/ui/States';
import { useReopen } from '@/hooks/confirming';
import { useCorrections } from '@/hooks/corrections';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { useCan, useMe } from '@/hooks/session';
import { useTimeEntry } from '@/hooks/time-entries';
import { EmployeeActions, ManagerActions } from './EntryActions';
import { EntryHistory } from './EntryHistory';
import { EntryMap } from './EntryMap';
import { EntrySummary } from './EntrySummary';
import { VoidEntryDialog } from './VoidEntryDialog';

function EntryDetails({ entry }: { entry: EntryDetail }) {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const corrections = useCorrections(entry.memberId).filter(({ entryId }) => entryId === entry.id);
  return (
    <>
      <Heading title={nameOf(entry.memberId)} subtitle={format.date(entry.date, 'full')} />
      <EntrySummary entry={entry} />
      <CorrectionSection title={t('corrections.title')} corrections={corrections} />
      <EntryHistory entry={entry} />
    </>
  );
}

export function EntryScreen() {
  const t = useT();
  const { member } = useMe();
  const isManager = useCan()('time');
  const query = useTimeEntry(useLocalSearchParams<{ id: string }>().id);
  const reopen = useReopen();
  const [isVoiding, setVoiding] = useState(false);

  const entry = query.data;
  const live = entry?.status === 'voided' ? undefined : entry;
  const Actions = isManager ? ManagerActions : EmployeeActions;
  const mayReopen = live?.status === 'confirmed' && maySettlePayOf(member, live.memberId);

  return (
    <Screen
      title={t('time.entry')}
      top={entry && <EntryMap entry={entry} />}
      menu={
        isManager && live
          ? [
              mayReopen && { icon: 'undo', label: t('time.reopen'), onPress: () => reopen.run([live]) },
              { icon: 'cancel', label: t('time.void'), danger: true, onPress: () => setVoiding(true) },
            ]
          : []
      }
      footer={live && <Actions entry={live} />}
    >
      <Loaded query={query}>{(loaded) => <EntryDetails entry={loaded} />}</Loaded>
      {isVoiding && entry && <VoidEntryDialog entry={entry} onClose={() => setVoiding(false)} />}
    </Screen>
  );
}
