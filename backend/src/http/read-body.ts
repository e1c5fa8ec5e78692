import type { FastifyRequest } from 'fastify';
import { invalidInput, Refusal } from '../services/refusal';
import type { Upload } from './route';

/** More than there are ids in a body of full size. Validation takes memory for each wrong entry. */
const MAX_LIST_ENTRIES = 30_000;

interface Content {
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

export function readJson(request: FastifyRequest): Content {
  if (request.isMultipart()) throw new Refusal(400, 'malformed', 'This call takes JSON, not a form.');
  if (hasTooManyEntries(request.body))
    throw invalidInput({ '': { code: 'too_long', limit: MAX_LIST_ENTRIES } });
  return { body: request.body ?? {} };
}

export async function readUpload(request: FastifyRequest): Promise<Content> {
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
