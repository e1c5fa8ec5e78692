import { offlineError } from '../api/api-error';
import { isUnsent, latestReceipt, type Edit, type Edits } from '../outbox/edit';
import type { Outbox } from '../outbox/outbox';
import { until } from '../until';
import type { Snapshot } from './snapshot';

const DOUBT_WAIT_MS = 15_000;

/** A read between two edits of a backlog would only be overtaken by the second. */
function untilBacklogHasLeft(outbox: Outbox, backlog: Edits): Promise<void> {
  const lastId = backlog.filter(isUnsent).at(-1)?.id;
  return until(
    outbox.state,
    ({ edits, isStalled }) => isStalled || !edits.some((edit) => edit.id === lastId && isUnsent(edit)),
    DOUBT_WAIT_MS,
  );
}

/**
 * An answer that was read while an edit was on its way may or may not hold that edit, so an overlay could count it
 * twice. This reads when no edit that matters is in doubt, and again if one left in the meantime.
 */
export async function readConsistently<Data>(
  outbox: Outbox,
  matters: (edit: Edit) => boolean,
  read: () => Promise<Data>,
): Promise<Snapshot<Data>> {
  const inDoubt = (edits: Edits): string | undefined =>
    edits.find((edit) => edit.progress.state === 'sent' && matters(edit))?.id;

  for (;;) {
    const before = await outbox.latest();
    const awaited = inDoubt(before);
    if (awaited) {
      await untilBacklogHasLeft(outbox, before.filter(matters));
      if (inDoubt(await outbox.latest()) === awaited) throw offlineError();
      continue;
    }
    const receipt = latestReceipt(before);
    const data = await read();
    const after = await outbox.latest();
    if (!inDoubt(after) && latestReceipt(after.filter(matters)) <= receipt) return { data, receipt };
  }
}
