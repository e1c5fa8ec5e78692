import swagger, { type SwaggerTransform } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { Endpoint } from '@shift/domain/api/endpoint';
import Fastify, { type FastifyContextConfig, type FastifyInstance, type FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../package.json' with { type: 'json' };
import type { Access, Route } from './route';

declare module 'fastify' {
  interface FastifySchema {
    'x-access'?: Access;
  }
}

const refusal = z
  .object({ error: z.looseObject({ code: z.string(), message: z.string() }) })
  .describe('Refused. `code` names the rule, and `fields` the fields that are wrong.');

function answerSchema({ answer, status }: Endpoint): Record<number, z.ZodType> {
  if (answer === undefined) return { 204: z.null().describe('Done') };
  return { [status ?? 200]: answer === 'file' ? z.string().describe('A file') : answer };
}

/** Routes validate for themselves, after the access check, so their schemas reach only the document. */
function describeRoute({ endpoint, url, access }: Route): FastifyContextConfig {
  const { summary, params, query, upload, body } = endpoint;
  const fields = body instanceof z.ZodObject ? body.shape : {};
  const schema = {
    summary,
    tags: url.split(/[/.]/).slice(2, 3),
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    'x-access': access,
    params,
    querystring: query,
    ...(upload
      ? { consumes: ['multipart/form-data'], body: z.object({ file: z.file(), ...fields }) }
      : { body }),
    response: { ...answerSchema(endpoint), '4xx': refusal },
  } as FastifySchema;
  const swaggerTransform: SwaggerTransform = (route) => jsonSchemaTransform({ ...route, schema });
  return { swaggerTransform };
}

/** An app that serves the document and its viewer. It has the routes only in order to describe them. */
export async function buildDocs(routes: Route[]): Promise<FastifyInstance> {
  const app = Fastify();
  await app.register(swagger, {
    hideUntagged: true,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Restaurant Shift Planning', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  await app.register(swaggerUi, { routePrefix: '/api/docs' });
  app.get('/api/openapi.json', () => app.swagger());
  for (const route of routes) {
    app.route({
      method: route.method,
      url: route.url,
      config: describeRoute(route),
      handler: (_, response) => response.callNotFound(),
    });
  }
  return app;
}
