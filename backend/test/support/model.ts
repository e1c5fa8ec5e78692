import { startStandIn } from './stand-in';

export const completion = (content) => ({
  body: {
    object: 'chat.completion',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
  },
});

/** A `/v1/chat/completions` server that always gives the same answer. */
export function startModelServer(answer) {
  return startStandIn(({ method, path }) =>
    `${method} ${path}` === 'POST /v1/chat/completions'
      ? completion(answer)
      : { status: 404, body: { error: { code: 404, message: 'File Not Found' } } },
  );
}
