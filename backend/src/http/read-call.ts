import type { Endpoint } from '@shift/domain/api/endpoint';
import { id, instant } from '@shift/domain/api/fields';
import { check } from '@shift/domain/api/problems';
import { inTurn, onServerClock } from '@shift/domain/device-time';
import { HEADERS } from '@shift/domain/headers';
import { remembered } from '@shift/domain/remembered';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { JsonText } from '../data/json-text';
import { sessionIdOf } from '../services/accounts/sessions';
import type { Download } from '../services/csv';
import { invalidInput } from '../services/refusal';
import type { Server } from '../services/scope';
import { readJson, readUpload } from './read-body';
import type { Call, Reply } from './route';

const editHeaders = z.object({
  [HEADERS.editId]: id.optional(),
  [HEADERS.editedAt]: instant.optional(),
  [HEADERS.deviceTime]: instant.optional(),
  [HEADERS.follows]: instant.optional(),
  [HEADERS.seenVersion]: instant.optional(),
});

function checked<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = check(schema, input);
  if ('problems' in result) throw invalidInput(result.problems);
  return result.value;
}

export function bearerOf(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

const compiled = remembered((schema: z.ZodType) => z.compile(schema));

function replyWith({ answer: schema }: Endpoint, answer: unknown): Reply {
  if (schema === 'file') return { download: answer as Download };
  if (answer instanceof JsonText) return { json: answer.text };
  return { json: schema && JSON.stringify(compiled(schema).parse(answer)) };
}

export async function readCall(server: Server, endpoint: Endpoint, request: FastifyRequest): Promise<Call> {
  const bearer = bearerOf(request);
  const receivedAt = server.clock();
  const headers = checked(editHeaders, request.headers);
  // Nobody gets to fill the memory with a file before showing a token.
  if (endpoint.upload) sessionIdOf(server, bearer);
  const form = endpoint.upload && (await readUpload(request));

  return {
    server,
    bearer,
    address: request.ip,
    editId: request.method === 'GET' ? undefined : headers[HEADERS.editId],
    edit: () => ({
      madeAt: inTurn(
        onServerClock(headers[HEADERS.editedAt], headers[HEADERS.deviceTime], receivedAt),
        headers[HEADERS.follows],
        receivedAt,
      ),
      follows: headers[HEADERS.follows],
      seenVersion: headers[HEADERS.seenVersion],
    }),
    input() {
      if (form && !form.file) throw invalidInput({ file: { code: 'required' } });
      return {
        params: endpoint.params && checked(endpoint.params, request.params),
        query: endpoint.query && checked(endpoint.query, request.query),
        body: endpoint.body && checked(endpoint.body, form ? form.body : readJson(request)),
        file: form?.file,
      } as ReturnType<Call['input']>;
    },
    reply: (answer) => replyWith(endpoint, answer),
  };
}
