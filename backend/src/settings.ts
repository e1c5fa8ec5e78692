import { resolve } from 'node:path';
import { normaliseCode } from '@shift/domain/business';
import { z } from 'zod';
import { StartupError } from './startup-error';

const address = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const list = z.string().transform((text) =>
  text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean),
);
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be an IP address or range',
);
const count = z.coerce.number().int().min(0);

const schema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: count.max(65535).default(3000),
    DATA_DIR: z
      .string()
      .default('./data')
      .transform((path) => resolve(path)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    JWT_SECRET: z.string().min(16).optional(),
    PUBLIC_URL: address.optional(),
    ACCESS_CODES: list.transform((codes) => codes.map(normaliseCode)).default([]),
    WEATHER_URL: address.optional(),
    WEATHER_API_KEY: z.string().optional(),
    ASSISTANT_URL: address.optional(),
    MAP_TILE_URL: z
      .string()
      .regex(/^https?:\/\/[^\s;,']+$/, 'must be an http(s) address')
      .optional(),
    TRUSTED_PROXIES: list.pipe(z.array(proxy)).default([]),
    CORS_ORIGINS: list.default([]),
    CALLS_PER_MINUTE: count.min(1).default(30_000),
    MAX_DEMOS: count.default(200),
    BACKUPS_KEPT: count.default(14),
    WEB_DIR: z.string().optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  })
  .transform((settings) => ({
    ...settings,
    PUBLIC_URL: settings.PUBLIC_URL ?? listeningUrl(settings),
  }));

export type Settings = z.output<typeof schema>;

export function listeningUrl({ HOST, PORT }: { HOST: string; PORT: number }): string {
  if (HOST === '0.0.0.0' || HOST === '::') return `http://localhost:${PORT}`;
  return `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${PORT}`;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const filledIn = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(filledIn));
  if (!result.success) throw new StartupError(`A setting is wrong:\n${z.prettifyError(result.error)}`);
  return result.data;
}
