import { offlineError } from '../api/api-error';
import { latestReceipt, type Edit, type Edits } from '../outbox/edit';
import type { Outbox } from '../outbox/outbox';
import { until } from '../until';
import type { Snapshot } from './snapshot';

const DOUBT_WAIT_MS = 15_000;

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
      await until(
        outbox.state,
        ({ edits, isStalled }) => isStalled || inDoubt(edits) !== awaited,
        DOUBT_WAIT_MS,
      );
      if (inDoubt(await outbox.latest()) === awaited) throw offlineError();
      continue;
    }
    const receipt = latestReceipt(before);
    const data = await read();
    const after = await outbox.latest();
    if (!inDoubt(after) && latestReceipt(after.filter(matters)) <= receipt) return { data, receipt };
  }
}
