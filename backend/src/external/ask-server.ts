import type { z } from 'zod';

/** Rejects if the server is slow, refuses, or answers with anything but the expected JSON. */
export async function askServer<Schema extends z.ZodType>(
  url: string,
  { answer, timeoutMs, body }: { answer: Schema; timeoutMs: number; body?: object },
): Promise<z.output<Schema>> {
  const response = await fetch(url, {
    ...(body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }),
    // Only the host that the operator named is contacted.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return answer.parse(JSON.parse(text));
}
