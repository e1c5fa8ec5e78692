import { createHash, createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import type { AccessClaims } from '@shift/domain/api/accounts';
import { CODE_ALPHABET } from '@shift/domain/business';
import { createSigner, createVerifier } from 'fast-jwt';

/** Everything that depends on the server's secret. */
export interface Keys {
  /** A keyed hash. Each purpose has a key of its own. */
  digest(purpose: 'pin' | 'refresh' | 'throttle' | 'admin', text: string): string;
  sign(claims: AccessClaims): string;
  /** The claims of a token that this server signed. Expiry is left to the caller, who has the clock. */
  verify(token: string): AccessClaims | undefined;
}

export function createKeys(secret: string): Keys {
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true, cache: true });
  return {
    digest: (purpose, text) => createHmac('sha256', `${purpose}:${secret}`).update(text).digest('base64url'),
    sign: createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true }),
    verify(token) {
      try {
        return verify(token) as AccessClaims;
      } catch {
        return undefined;
      }
    },
  };
}

export const randomToken = (): string => randomBytes(24).toString('base64url');

/** Random tokens are stored as this hash, so that a copy of the database opens nothing. */
export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

export function isSameSecret(one: string, other: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(one)), Buffer.from(hashToken(other)));
}

export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
