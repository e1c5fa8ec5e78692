import type { TimeEntry } from '@shift/domain/api/time-entries';
import { enterBreak } from '@/hooks/clock';
import { BreakDialog } from './BreakDialog';

interface Props {
  entry: TimeEntry;
  onClose: () => void;
}

/** For one's own entry, until it is confirmed. */
export function EntryBreakDialog({ entry, onClose }: Props) {
  async function save(breakMin: number): Promise<void> {
    await enterBreak(entry.id, breakMin);
    onClose();
  }
  return <BreakDialog entry={entry} onSubmit={save} onClose={onClose} />;
}
