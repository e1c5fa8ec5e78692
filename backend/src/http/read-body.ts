import type { FastifyInstance, FastifyRequest } from 'fastify';
import secureJson from 'secure-json-parse';
import { invalidInput, Refusal } from '../services/refusal';
import type { Upload } from './route';

/** More than there are ids in a body of full size. Validation takes memory for each wrong entry. */
const MAX_LIST_ENTRIES = 30_000;

interface Form {
  body: unknown;
  file?: Upload;
}

function hasTooManyEntries(body: unknown): boolean {
  const unseen = [body];
  let entries = 0;
  for (const value of unseen) {
    if (Array.isArray(value)) entries += value.length;
    if (entries > MAX_LIST_ENTRIES) return true;
    if (value && typeof value === 'object') for (const inner of Object.values(value)) unseen.push(inner);
  }
  return false;
}

const notJson = (): Refusal => new Refusal(400, 'malformed', 'The body must be JSON.');

function parseJson(bytes: Buffer): unknown {
  try {
    return secureJson.parse(bytes);
  } catch {
    throw notJson();
  }
}

/** Leaves bodies to `readJson`. Parsed, one can take twenty times its size, too much for a call that still waits. */
export function keepJsonUnparsed(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );
  // Axios and curl label a missing body as a form.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(bytes.length > 0 ? notJson() : null),
  );
}

export function readJson(request: FastifyRequest): unknown {
  if (request.isMultipart()) throw notJson();
  const bytes = request.body as Buffer | undefined;
  const body = bytes?.length ? parseJson(bytes) : {};
  if (hasTooManyEntries(body)) throw invalidInput({ '': { code: 'too_long', limit: MAX_LIST_ENTRIES } });
  return body;
}

export async function readUpload(request: FastifyRequest): Promise<Form> {
  const body: Record<string, unknown> = {};
  let file: Upload | undefined;
  // The parser would wait for ever for a sender who left while it was not their turn.
  if (!request.isMultipart() || request.raw.destroyed) return { body };
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') body[part.fieldname] = part.value;
      else file = { name: part.filename ?? '', content: await part.toBuffer() };
    }
  } catch (error) {
    // The parser reports a malformed form as a plain error, without a status.
    throw error instanceof Error && 'statusCode' in error
      ? error
      : invalidInput({ file: { code: 'invalid' } });
  }
  return { body, file };
}
