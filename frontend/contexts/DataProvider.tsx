import { useEffect, type ReactNode } from 'react';
import { client } from '@/services/client';
import { errorText } from '@/services/error-text';
import { t } from '@/services/i18n';
import type { EditNotice } from '@/services/outbox/editing';
import { toast } from '@/services/toast';

function showNotice(notice: EditNotice): void {
  const { label } = notice;
  if (notice.kind === 'refused')
    toast.error(t('sync.refusedNotice', { label, reason: errorText(notice.error) }));
  else if (notice.kind === 'notStored') toast.error(t('sync.notStoredNotice', { label }));
  else if (notice.won) toast.show(t('sync.conflictWon', { label }));
  else toast.error(t('sync.conflictLost', { label }));
}

/** Runs the data layer for as long as the app is mounted. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => client.start(), []);
  useEffect(() => client.notices.on(showNotice), []);
  return children;
}
