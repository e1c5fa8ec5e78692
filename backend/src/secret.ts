import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { randomToken } from './services/accounts/keys';
import type { Settings } from './settings';

export const secretFile = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'secret');

/** `JWT_SECRET`, or else a secret that is generated once and kept in the data folder. */
export function loadSecret(settings: Settings): string {
  if (settings.JWT_SECRET) return settings.JWT_SECRET;
  const file = secretFile(settings);
  if (!existsSync(file)) {
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    // A link appears whole or not at all, and never replaces the secret of a process that was quicker.
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, randomToken() + randomToken(), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8').trim();
}
