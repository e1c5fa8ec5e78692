import type { TimeEntry } from '@shift/domain/api/time-entries';
import { chunksOf } from '@shift/domain/chunks';
import { api } from '@/services/client';
import { errorText } from '@/services/error-text';
import { haptics } from '@/services/haptics';
import { t } from '@/services/i18n';
import { toast } from '@/services/toast';
import { useAction, type Action } from './use-action';

/** Few enough that nobody's punch waits behind a large team's month. */
const ENTRIES_PER_CALL = 500;

const idsOf = (entries: TimeEntry[]): string[] => entries.map(({ id }) => id);

async function reopen(entries: TimeEntry[]): Promise<void> {
  for (const some of chunksOf(entries, ENTRIES_PER_CALL))
    await api('POST /timeentries/reopen', { body: { ids: idsOf(some) } });
}

async function confirm(entries: TimeEntry[]): Promise<void> {
  for (const some of chunksOf(entries, ENTRIES_PER_CALL)) {
    const seen = Object.fromEntries(some.map(({ id, updatedAt }) => [id, updatedAt]));
    await api('POST /timeentries/confirm', { body: { ids: idsOf(some), seen } });
  }
  haptics.success();
  toast.show(t('time.confirmed', { count: entries.length }), {
    onUndo: () => reopen(entries).catch((error: unknown) => toast.error(errorText(error))),
  });
}

/** Online only, and only of the versions on screen: nobody signs for hours that they have not seen. */
export const useConfirm = (): Action<[TimeEntry[]]> => useAction(confirm);

export const useReopen = (): Action<[TimeEntry[]]> => useAction(reopen);
