import type { Input } from '@shift/domain/api/catalogue';
import { toInstant, type Instant } from '@shift/domain/calendar';
import { ApiError } from '../api/api-error';
import type { CallInput } from '../api/http';
import type { Device } from '../device/device';
import { createSignal, type Signal } from '../signal';
import { until } from '../until';
import { isUnsent, type Edit, type WriteName } from './edit';
import type { Outbox } from './outbox';
import { append, appendOrMerge, dismiss, remove, type Merge, type NewEdit } from './queue-rules';

const VERDICT_WAIT_MS = 2500;

export interface EditOptions {
  /** What the edit does, translated, such as "Flour: 2 kg used". Shown while it waits and if it is refused. */
  label: string;
  /** The `updatedAt` of the record that the person was looking at. */
  seenVersion?: Instant;
}

export interface EnqueueOptions<Name extends WriteName> extends EditOptions {
  /** Keeps the edit back for this long, so that it can be withdrawn or merged with the next. */
  holdMs?: number;
  /** If the last edit is still held and has the same key, `into` makes one edit of both, or null if they cancel out. */
  merge?: { key: string; into(earlier: Input<Name>): { input: Input<Name>; label: string } | null };
  isQuiet?: boolean;
}

export interface QueuedEdit {
  /** Takes the edit back, with all that was merged into it. False if it has been sent. */
  withdraw(): Promise<boolean>;
}

export type EditNotice =
  | { kind: 'conflict'; label: string; won: boolean }
  | { kind: 'refused'; label: string; error: ApiError }
  | { kind: 'notStored'; label: string };

export interface Editing {
  /** Shows the edit at once, and sends it when it can. */
  enqueue<Name extends WriteName>(name: Name, input: Input<Name>, options: EnqueueOptions<Name>): QueuedEdit;
  /** The same for a form: waits briefly for the server, and throws its refusal instead of keeping the edit. */
  submit<Name extends WriteName>(
    name: Name,
    input: Input<Name>,
    options: EditOptions,
  ): Promise<'saved' | 'queued'>;
  retryRefused(id: string): Promise<void>;
  /** For an edit that was refused or lost a conflict, once its author has seen that. */
  dismiss(id: string): Promise<void>;
  notices: Signal<EditNotice>;
}

export function createEditing(device: Device, outbox: Outbox, isOnline: () => boolean): Editing {
  const notices = createSignal<EditNotice>();
  const awaitedByForm = new Set<string>();
  const shown = (id: string): Edit | undefined =>
    outbox.state.getState().edits.find((edit) => edit.id === id);

  outbox.outcomes.on((outcome) => {
    const { id, label, isQuiet } = outcome.edit;
    if (isQuiet) return;
    if ('verdict' in outcome) {
      const { conflict } = outcome.verdict;
      if (conflict) notices.emit({ kind: 'conflict', label, won: conflict === 'won' });
    } else if (!awaitedByForm.has(id)) notices.emit({ kind: 'refused', label, error: outcome.error });
  });

  function newEdit(endpoint: WriteName, input: unknown, details: EditOptions & Partial<NewEdit>): NewEdit {
    return {
      ...details,
      id: device.newId(),
      endpoint,
      input: input as CallInput,
      madeAt: toInstant(device.now()),
    };
  }

  async function removeIf(state: Edit['progress']['state'], id: string): Promise<boolean> {
    const isRemovable = (edit: Edit): boolean => edit.id === id && edit.progress.state === state;
    const { before } = await outbox.change((edits) => (edits.some(isRemovable) ? remove(edits, id) : edits));
    return before.some(isRemovable);
  }

  return {
    notices,

    enqueue(name, input, { merge, ...details }) {
      const edit = newEdit(name, input, { ...details, mergeKey: merge && `${name} ${merge.key}` });
      const storedId = outbox
        .change((edits) => appendOrMerge(edits, edit, merge?.into as Merge | undefined))
        .then(({ before, after }) => (after.length < before.length ? undefined : after.at(-1)?.id))
        .catch(() => notices.emit({ kind: 'notStored', label: edit.label }));
      return { withdraw: () => storedId.then((id) => (id ? removeIf('waiting', id) : false)) };
    },

    async submit(name, input, options) {
      const edit = newEdit(name, input, options);
      const hasVerdict = (): boolean => [shown(edit.id)].every((queued) => !queued || !isUnsent(queued));
      awaitedByForm.add(edit.id);
      try {
        await outbox
          .change((edits) => append(edits, edit))
          .catch(() => {
            throw new ApiError({ status: 507, code: 'device_full' });
          });
        if (isOnline())
          await until(outbox.state, ({ isStalled }) => isStalled || hasVerdict(), VERDICT_WAIT_MS);
        const progress = shown(edit.id)?.progress;
        if (progress?.state !== 'refused') return progress?.state === 'saved' ? 'saved' : 'queued';
        await removeIf('refused', edit.id);
        throw new ApiError(progress.failure);
      } finally {
        awaitedByForm.delete(edit.id);
      }
    },

    async retryRefused(id) {
      await outbox.change((edits) => {
        const refused = edits.find((edit) => edit.id === id && edit.progress.state === 'refused');
        return refused ? append(remove(edits, id), refused) : edits;
      });
    },

    async dismiss(id) {
      await outbox.change((edits) => dismiss(edits, id));
    },
  };
}
