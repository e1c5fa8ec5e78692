import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { BUILT_WEB_DIR } from '../paths';
import { notFound } from '../services/refusal';
import type { Settings } from '../settings';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;
const IS_API_OR_FILE = /^\/api(\/|$)|\.\w+$/;

/** Serves the built web app. Any address that is neither the API nor a file is one of its screens. */
export async function serveWebApp(
  app: FastifyInstance,
  { WEB_DIR: root = BUILT_WEB_DIR }: Settings,
): Promise<void> {
  const isBuilt = existsSync(root);
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.header(
          'cache-control',
          HAS_CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, response) => {
    const [path = ''] = request.url.split('?');
    if (!isBuilt || request.method !== 'GET' || IS_API_OR_FILE.test(path)) throw notFound();
    return response.sendFile('index.html');
  });
}
