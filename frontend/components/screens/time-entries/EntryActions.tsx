import type { TimeEntry } from '@shift/domain/api/time-entries';
import { mayConfirm } from '@shift/domain/time/queue';
import { router } from 'expo-router';
import { useState } from 'react';
import { EntryBreakDialog } from '@/components/screens/clock/EntryBreakDialog';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Stack';
import { useConfirm } from '@/hooks/confirming';
import { useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import { EditEntryDialog } from './EditEntryDialog';

export function ManagerActions({ entry }: { entry: TimeEntry }) {
  const t = useT();
  const { member } = useMe();
  const confirm = useConfirm();
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <Columns minWidth={140}>
        <Button
          kind="outlined"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => setEditing(true)}
        />
        {mayConfirm(member, entry) && (
          <Button
            icon="check"
            label={t('time.confirm')}
            loading={confirm.isPending}
            onPress={() => confirm.run([entry])}
          />
        )}
      </Columns>
      {isEditing && <EditEntryDialog entry={entry} onClose={() => setEditing(false)} />}
    </>
  );
}

export function EmployeeActions({ entry }: { entry: TimeEntry }) {
  const t = useT();
  const [isEnteringBreak, setEnteringBreak] = useState(false);
  return (
    <>
      <Columns minWidth={140}>
        {entry.status !== 'confirmed' && (
          <Button kind="outlined" label={t('time.enterBreak')} onPress={() => setEnteringBreak(true)} />
        )}
        <Button
          kind="tonal"
          label={t('corrections.ask')}
          onPress={() => router.push({ pathname: '/corrections/new', params: { entryId: entry.id } })}
        />
      </Columns>
      {isEnteringBreak && <EntryBreakDialog entry={entry} onClose={() => setEnteringBreak(false)} />}
    </>
  );
}
