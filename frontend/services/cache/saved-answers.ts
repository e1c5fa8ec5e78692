import { DAY_MS } from '@shift/domain/calendar';
import type { Device } from '../device/device';

/** Raise it when the shape of a cached answer changes, and every device starts afresh. */
const FORMAT = 1;
const VIEWER_KEY = 'cache-viewer';
const RECENT_KEY = 'recent';
const RECENT_COUNT = 50;
const WRITE_DELAY_MS = 300;
/** The first page's reads would have to wait for it. */
const TIDY_DELAY_MS = 5000;
const KEEP_MS = 30 * DAY_MS;

export interface SavedAnswers {
  /** Erases what was saved for anyone else. */
  openFor(viewer: string): void;
  read(key: string): Promise<unknown>;
  write(key: string, answer: unknown): void;
  /** Those that were written last, the latest first. */
  recentKeys(): Promise<string[]>;
  close(): void;
}

/** The cache on disk, one entry per query. Its failures are ignored: they cost only a fetch. */
export function createSavedAnswers({ cacheDisk, storage, now }: Device): SavedAnswers {
  const unwritten = new Map<string, unknown>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let tidyTimer: typeof writeTimer;
  let diskWork: Promise<unknown> = Promise.resolve();

  function inTurn(work: () => Promise<unknown>): void {
    diskWork = diskWork.then(work).catch(() => undefined);
  }

  function close(): void {
    clearTimeout(writeTimer);
    clearTimeout(tidyTimer);
    unwritten.clear();
  }

  const readRecentKeys = async (): Promise<string[]> =>
    ((await cacheDisk.read(RECENT_KEY)) ?? []) as string[];

  async function noteAsRecent(keys: string[]): Promise<void> {
    const latestFirst = new Set([...keys, ...(await readRecentKeys())]);
    await cacheDisk.write(RECENT_KEY, [...latestFirst].slice(0, RECENT_COUNT));
  }

  function flush(): void {
    const keys = [...unwritten.keys()];
    unwritten.forEach((answer, key) => inTurn(() => cacheDisk.write(key, answer)));
    inTurn(() => noteAsRecent(keys));
    unwritten.clear();
  }

  return {
    openFor(viewer) {
      close();
      const owner = `${FORMAT} ${viewer}`;
      inTurn(async () => {
        if ((await storage.getItem(VIEWER_KEY)) === owner) return;
        await cacheDisk.clear();
        await storage.setItem(VIEWER_KEY, owner);
      });
      tidyTimer = setTimeout(
        () => inTurn(() => cacheDisk.removeWrittenBefore(now() - KEEP_MS)),
        TIDY_DELAY_MS,
      );
    },
    read: (key) => diskWork.then(() => cacheDisk.read(key)).catch(() => undefined),
    write(key, answer) {
      if (unwritten.size === 0) writeTimer = setTimeout(flush, WRITE_DELAY_MS);
      unwritten.set(key, answer);
    },
    recentKeys: () => diskWork.then(readRecentKeys).catch(() => []),
    close,
  };
}
