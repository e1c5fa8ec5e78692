import type { EndpointName } from '@shift/domain/api/catalogue';
import { chargeDemoQuota } from '../services/demo/quota';
import { recallEdit, rememberEdit, type EditKey } from '../services/handled-edits';
import type { Edit, Identify, Tenant } from '../services/scope';
import { identifiedTransaction } from '../services/transactions';
import type { Call, Handler, Reply } from './route';

interface Sender<Context> {
  identify: Identify<Context>;
  idOf(context: Context): string;
}

/** A create that carries its own id needs no other. */
function ownIdOf(endpoint: EndpointName, input: object): string | undefined {
  return endpoint.startsWith('POST ') ? (input as { body?: { id?: string } }).body?.id : undefined;
}

/** An entry takes the id of its clock-in, so a clock-out that carries the same id is no resend. */
function actionOf(endpoint: EndpointName, input: object): string {
  const direction = (input as { body?: { direction?: string } }).body?.direction;
  return direction ? `${endpoint} ${direction}` : endpoint;
}

/**
 * Runs a call in one transaction of one business, at most once per edit id.
 *
 * The id is recorded last. A resend therefore runs, fails on a rule or on that record, is rolled
 * back, and gets the first answer. A first send, the usual case, is spared a look-up.
 */
export async function tenantCall<Name extends EndpointName, Context extends Tenant & { edit?: Edit }>(
  endpoint: Name,
  call: Call<Name>,
  sender: Sender<Context>,
  handler: Handler<Context, Name>,
): Promise<Reply> {
  let key: EditKey | undefined;
  try {
    return await identifiedTransaction(call.server, sender.identify, async (context) => {
      const senderId = sender.idOf(context);
      const input = call.input();
      const id = ownIdOf(endpoint, input) ?? call.editId;
      if (id) key = { businessId: context.business.id, id, senderId, endpoint: actionOf(endpoint, input) };
      await chargeDemoQuota(context, endpoint, input);

      const reply = call.reply(await handler(context, input));
      const conflict = context.edit?.conflict ?? null;
      const madeAt = context.edit?.madeAt ?? context.now;
      const changed = [...new Set(context.announcements.map(({ type }) => type))];
      if (key) rememberEdit(context, key, { answer: reply.json ?? null, conflict, changed, madeAt });
      return { ...reply, conflict, changed, madeAt: key && madeAt };
    });
  } catch (error) {
    const earlier = key && (await recallEdit(call.server, key));
    if (!earlier) throw error;
    return { ...earlier, json: earlier.answer ?? JSON.stringify({ id: key?.id }) };
  }
}
