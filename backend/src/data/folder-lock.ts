import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { StartupError } from '../startup-error';

export class FolderInUse extends StartupError {}

/** Takes the operating system's lock on the folder, which a crash releases. Returns the way to unlock. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a+');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new FolderInUse(`Another process is using ${folder}. Stop it first, or set another DATA_DIR.`);
}
