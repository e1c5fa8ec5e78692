import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { HEADERS } from '@shift/domain/headers';
import type { FastifyInstance } from 'fastify';
import type { Server } from '../services/scope';
import type { Settings } from '../settings';
import { bearerOf } from './read-call';

function contentPolicy({ MAP_TILE_URL }: Settings): Record<string, string[]> {
  // In a tile address, `{s}` stands for any subdomain.
  const tileHost = MAP_TILE_URL?.replace('{s}', '*').split('/').slice(0, 3).join('/');
  return {
    'default-src': ["'self'"],
    // React Native for Web writes its styles into the page.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:', ...(tileHost ? [tileHost] : [])],
    'connect-src': ["'self'", 'blob:'],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
  };
}

export async function protect(app: FastifyInstance, { settings, keys }: Server): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(settings) },
    hsts: settings.PUBLIC_URL.startsWith('https:') && { includeSubDomains: false },
    frameguard: { action: 'deny' },
    // Tile servers want to know the site, and must not learn an invite's token.
    referrerPolicy: { policy: 'strict-origin' },
  });
  if (settings.CORS_ORIGINS.length > 0) {
    await app.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [HEADERS.changed, HEADERS.conflict, HEADERS.datedAt, 'content-disposition', 'date'],
    });
  }
  await app.register(rateLimit, {
    max: settings.CALLS_PER_MINUTE,
    timeWindow: '1 minute',
    // A team behind one Wi-Fi address does not share a limit.
    keyGenerator(request) {
      const bearer = bearerOf(request);
      return (bearer && keys.verify(bearer)?.sub) || request.ip;
    },
  });
}
