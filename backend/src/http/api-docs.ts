import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { notFound } from '../services/refusal';
import type { Route } from './route';

/** The document's libraries take much memory and few nodes ever need them, so the first reader starts them. */
export function serveApiDocs(app: FastifyInstance, routes: Route[]): void {
  let docs: Promise<FastifyInstance> | undefined;

  async function forward({ url }: FastifyRequest, response: FastifyReply): Promise<FastifyReply> {
    docs ??= import('./openapi').then(({ buildDocs }) => buildDocs(routes));
    const { statusCode, headers, rawPayload } = await (await docs).inject(url);
    if (statusCode === 404) throw notFound();
    return response.code(statusCode).headers(headers).send(rawPayload);
  }
  for (const path of ['/api/openapi.json', '/api/docs', '/api/docs/*']) app.get(path, forward);
}
