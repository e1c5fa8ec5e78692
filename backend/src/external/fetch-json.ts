import type { z } from 'zod';

/** Throws unless the whole answer arrives in time and fits the schema. With a `body`, the call is a POST. */
export async function fetchJson<Schema extends z.ZodType>(
  url: string,
  schema: Schema,
  { timeoutMs, body }: { timeoutMs: number; body?: object },
): Promise<z.output<Schema>> {
  const response = await fetch(url, {
    ...(body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }),
    // Data goes only to the address that the operator has set.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const answer: unknown = await response.json();
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return schema.parse(answer);
}
