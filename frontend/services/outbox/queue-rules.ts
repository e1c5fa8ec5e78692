import { DAY_MS, MINUTE_MS, type Instant } from '@shift/domain/calendar';
import type { CallInput } from '../api/http';
import {
  isUnsent,
  latestReceipt,
  needsAttention,
  receiptOf,
  type Edit,
  type EditProgress,
  type Edits,
  type Verdict,
} from './edit';

const SAVED_LOG = { length: 200, minAgeMs: 5 * MINUTE_MS, maxAgeMs: 7 * DAY_MS };

export type NewEdit = Omit<Edit, 'position' | 'progress'>;

/** Folds a new edit into the one before it. Null when the two cancel out. */
export type Merge = (earlier: CallInput) => { input: CallInput; label: string } | null;

export function append(edits: Edits, edit: NewEdit): Edits {
  const position = (edits.at(-1)?.position ?? 0) + 1;
  return [...edits, { ...edit, position, progress: { state: 'waiting' } }];
}

export function remove(edits: Edits, id: string): Edits {
  return edits.filter((edit) => edit.id !== id);
}

export function withProgress(edits: Edits, id: string, progress: EditProgress): Edits {
  return edits.map((edit) => (edit.id === id ? { ...edit, progress } : edit));
}

function holdLeftMs({ madeAt, holdMs = 0, progress }: Edit, now: number): number {
  const ageMs = now - Date.parse(madeAt);
  const clockWasSetBack = ageMs < 0;
  return progress.state !== 'waiting' || clockWasSetBack ? 0 : Math.max(0, holdMs - ageMs);
}

/** Only the last edit takes a merge, since moving a change past other edits could alter its meaning. */
export function appendOrMerge(edits: Edits, edit: NewEdit, merge?: Merge): Edits {
  const last = edits.at(-1);
  if (!merge || !last || last.mergeKey !== edit.mergeKey || holdLeftMs(last, Date.parse(edit.madeAt)) === 0) {
    return append(edits, edit);
  }
  const merged = merge(last.input);
  const earlier = edits.slice(0, -1);
  return merged ? [...earlier, { ...last, ...merged, madeAt: edit.madeAt }] : earlier;
}

/** The edit whose turn it is, and how long it is still held. An edit that is not held ends the holds before it. */
export function nextInLine(edits: Edits, now: number): { edit: Edit; waitMs: number } | null {
  const unsent = edits.filter(isUnsent);
  const [edit] = unsent;
  if (!edit) return null;
  return {
    edit,
    waitMs: unsent.some((other) => !other.holdMs && !other.isQuiet) ? 0 : holdLeftMs(edit, now),
  };
}

export function acknowledge(edits: Edits, id: string, now: number, verdict: Verdict): Edits {
  const receipt = Math.max(now, latestReceipt(edits) + 1);
  return withProgress(edits, id, { state: 'saved', receipt, ...verdict });
}

/** The server's date of the edit that went before. An old edit that is tried again keeps its own time. */
export function dateToFollow(edits: Edits, { madeAt }: Edit): Instant | undefined {
  const dateOf = ({ progress }: Edit): Instant | undefined =>
    progress.state === 'saved' ? progress.datedAt : undefined;
  const previous = edits.filter(dateOf).at(-1);
  return previous && previous.madeAt <= madeAt ? dateOf(previous) : undefined;
}

export function dismiss(edits: Edits, id: string): Edits {
  const progress = edits.find((edit) => edit.id === id)?.progress;
  if (progress?.state === 'saved') return withProgress(edits, id, { ...progress, conflict: undefined });
  return progress?.state === 'refused' ? remove(edits, id) : edits;
}

export function withoutSaved(edits: Edits): Edits {
  return edits.filter((edit) => edit.progress.state !== 'saved');
}

/** Saved edits are kept for a while, to be laid over cached answers that predate them. */
export function forgetOldSaved(edits: Edits, now: number): Edits {
  const saved = edits.filter((edit) => edit.progress.state === 'saved' && !needsAttention(edit));
  const isOld = (edit: Edit, index: number): boolean =>
    now - receiptOf(edit) >
    (index < saved.length - SAVED_LOG.length ? SAVED_LOG.minAgeMs : SAVED_LOG.maxAgeMs);
  const old = new Set(saved.slice(0, -1).filter(isOld));
  return old.size === 0 ? edits : edits.filter((edit) => !old.has(edit));
}
