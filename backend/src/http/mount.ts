import type { Endpoint } from '@shift/domain/api/endpoint';
import { HEADERS } from '@shift/domain/headers';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Server } from '../services/scope';
import { readCall } from './read-call';
import type { Reply, Route } from './route';
import { createUploadQueue } from './upload-queue';

function send(
  response: FastifyReply,
  endpoint: Endpoint,
  { json, download, conflict, changed, madeAt }: Reply,
): FastifyReply {
  response.header('cache-control', 'no-store');
  if (conflict) response.header(HEADERS.conflict, conflict);
  if (madeAt) response.header(HEADERS.datedAt, madeAt);
  if (changed?.length) response.header(HEADERS.changed, changed.join(','));
  if (download) {
    return response
      .type(download.type)
      .header('content-disposition', contentDisposition(download.name))
      .send(download.content);
  }
  if (!endpoint.answer) return response.code(204).send();
  return response
    .code(endpoint.status ?? 200)
    .type('application/json; charset=utf-8')
    .send(json && Buffer.from(json));
}

export function mountRoutes(app: FastifyInstance, server: Server, routes: Route[]): void {
  const inTurn = createUploadQueue();
  for (const { method, url, endpoint, handle } of routes) {
    app.route({
      method,
      url,
      async handler(request, response) {
        const answer = async (): Promise<Reply> => handle(await readCall(server, endpoint, request));
        return send(response, endpoint, await (endpoint.upload ? inTurn(request.ip, answer) : answer()));
      },
    });
  }
}
