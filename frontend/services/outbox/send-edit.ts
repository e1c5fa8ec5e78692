import type { Instant } from '@shift/domain/calendar';
import { HEADERS } from '@shift/domain/headers';
import type { Send } from '../api/http';
import type { Edit, Verdict } from './edit';

interface Sending {
  deviceTime: Instant;
  follows: Instant | undefined;
  signal: AbortSignal;
}

export async function sendEdit(
  send: Send,
  edit: Edit,
  { deviceTime, follows, signal }: Sending,
): Promise<Verdict> {
  const { body } = edit.input;
  const carriesDeviceTime = typeof body === 'object' && body !== null && 'deviceTime' in body;
  const input = carriesDeviceTime ? { ...edit.input, body: { ...body, deviceTime } } : edit.input;
  const headers = {
    [HEADERS.editId]: edit.id,
    [HEADERS.editedAt]: edit.madeAt,
    [HEADERS.deviceTime]: deviceTime,
    ...(follows && { [HEADERS.follows]: follows }),
    ...(edit.seenVersion && { [HEADERS.seenVersion]: edit.seenVersion }),
  };
  const { header } = await send(edit.endpoint, input, { headers, signal });
  return { datedAt: header(HEADERS.datedAt), conflict: header(HEADERS.conflict) as Verdict['conflict'] };
}
