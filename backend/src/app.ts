import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { LIMITS } from '@shift/domain/limits';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { routes } from './controllers';
import { serveApiDocs } from './http/api-docs';
import { answerError } from './http/errors';
import { mountRoutes } from './http/mount';
import { protect } from './http/protection';
import { keepJsonUnparsed } from './http/read-body';
import { serveWebApp } from './http/web-app';
import { serveSocket } from './realtime/socket';
import type { Server } from './services/scope';

const REQUEST_TIMEOUT_MS = 120_000;

function refuseSchemas(): never {
  throw new Error('Routes check their input and answers themselves; see http/read-call.ts.');
}

/** The API, the socket and the web app, ready to listen. */
export async function buildApp(server: Server): Promise<FastifyInstance> {
  const { settings } = server;
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL },
    // Addresses can hold an invite's or a reset link's token.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: answerError,
    // Keeps Fastify from loading its own compilers.
    schemaController: { compilersFactory: { buildValidator: refuseSchemas, buildSerializer: refuseSchemas } },
  });
  app.setErrorHandler(answerError);
  // The app shows running times by this header, so it must agree with the clock that stamps punches.
  app.addHook('onSend', async (_request, response) => {
    response.header('date', new Date(server.clock()).toUTCString());
  });

  await protect(app, server);
  await app.register(compress, {
    globalDecompression: false,
    threshold: 4096,
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 2 },
  });
  keepJsonUnparsed(app);
  await app.register(multipart, {
    limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10, fieldSize: 64 * 1024 },
  });
  serveApiDocs(app, routes);
  await serveSocket(app, server);
  mountRoutes(app, server, routes);
  await serveWebApp(app, settings);
  return app;
}
