import type { EndpointName } from '@shift/domain/api/catalogue';
import type { Instant } from '@shift/domain/calendar';
import type { Failure } from '../api/api-error';
import type { CallInput } from '../api/http';

export type WriteName = Exclude<EndpointName, `GET ${string}`>;

export interface Verdict {
  /** When the server takes the edit to have been made. */
  datedAt?: Instant;
  /** How it fared, if it met someone else's. */
  conflict?: 'won' | 'lost';
}

/** `sent` means in doubt: the server may or may not have it. */
export type EditProgress =
  | { state: 'waiting' }
  | { state: 'sent' }
  | ({ state: 'saved'; receipt: number } & Verdict)
  | { state: 'refused'; failure: Failure };

export interface Edit {
  /** Also the idempotency key. */
  id: string;
  /** Its place in the queue. */
  position: number;
  endpoint: WriteName;
  input: CallInput;
  /** What the edit does, in its author's words. */
  label: string;
  /** By the device's clock. */
  madeAt: Instant;
  seenVersion?: Instant;
  holdMs?: number;
  mergeKey?: string;
  /** Bookkeeping, such as marking a notification as read: not counted as waiting, and not missed if refused. */
  isQuiet?: boolean;
  progress: EditProgress;
}

export type Edits = readonly Edit[];

export const isUnsent = ({ progress }: Edit): boolean =>
  progress.state === 'waiting' || progress.state === 'sent';

export const isRefused = ({ progress }: Edit): boolean => progress.state === 'refused';

/** The edit did not do what its author wanted, and is kept until they dismiss it. */
export const needsAttention = ({ progress }: Edit): boolean =>
  progress.state === 'saved' ? progress.conflict === 'lost' : progress.state === 'refused';

export const receiptOf = ({ progress }: Edit): number => (progress.state === 'saved' ? progress.receipt : 0);

/** Receipts rise with each edit that the server acknowledges. */
export const latestReceipt = (edits: Edits): number =>
  edits.reduce((latest, edit) => Math.max(latest, receiptOf(edit)), 0);

/** The edits that an answer does not hold yet, if it was read when `receipt` was the latest. */
export function editsAfter(edits: Edits, receipt: number): Edits {
  return edits.filter((edit) => isUnsent(edit) || receiptOf(edit) > receipt);
}
