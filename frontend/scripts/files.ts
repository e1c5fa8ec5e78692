import { readdirSync } from 'node:fs';
import path from 'node:path';

export const APP_DIR = path.resolve(__dirname, '..');
export const DIST_DIR = path.join(APP_DIR, 'dist');

export function filesIn(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => pattern.test(file))
    .map((file) => path.join(folder, file));
}
