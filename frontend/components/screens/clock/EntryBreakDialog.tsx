import type { TimeEntry } from '@shift/domain/api/time-entries';
import { enterBreak } from '@/hooks/clock';
import { BreakDialog } from './BreakDialog';

interface Props {
  entry: TimeEntry;
  submitLabel?: string;
  onSaved?: () => void;
  onClose: () => void;
}

/** For one's own entry, until it is confirmed. */
export function EntryBreakDialog({ entry, submitLabel, onSaved, onClose }: Props) {
  async function save(breakMin: number): Promise<void> {
    await enterBreak(entry.id, breakMin);
    onClose();
    onSaved?.();
  }
  return <BreakDialog entry={entry} submitLabel={submitLabel} onSubmit={save} onClose={onClose} />;
}
