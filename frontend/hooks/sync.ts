import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { client } from '@/services/client';
import { isOnline } from '@/services/live/connection';
import { isRefused, isUnsent, needsAttention, type Edit, type Edits } from '@/services/outbox/edit';

const isWaiting = (edit: Edit): boolean => isUnsent(edit) && !edit.isQuiet;

/** False without a network, and after a call that got no answer. */
export function useIsOnline(): boolean {
  return useStore(client.connection, isOnline);
}

export function useIsQueueRead(): boolean {
  return useStore(client.outbox.state, ({ isRead }) => isRead);
}

export function useWaitingEdits(): Edits {
  return useStore(
    client.outbox.state,
    useShallow(({ edits }) => edits.filter(isWaiting)),
  );
}

/** With those that lost to someone else's. */
export function useRefusedEdits(): Edits {
  return useStore(
    client.outbox.state,
    useShallow(({ edits }) => edits.filter(needsAttention)),
  );
}

/** How many edits signing out would lose. */
export async function countUnsavedEdits(): Promise<number> {
  return (await client.outbox.latest()).filter((edit) => isWaiting(edit) || isRefused(edit)).length;
}

export interface SyncTrouble {
  isOffline: boolean;
  /** Counted only while offline, so that an ordinary edit renders nothing. */
  waiting: number;
  refused: number;
}

export function useSyncTrouble(): SyncTrouble {
  const isConnected = useIsOnline();
  return useStore(
    client.outbox.state,
    useShallow(({ edits, isStalled }) => {
      const isOffline = isStalled || !isConnected;
      return {
        isOffline,
        waiting: isOffline ? edits.filter(isWaiting).length : 0,
        refused: edits.filter(needsAttention).length,
      };
    }),
  );
}
