import { Semaphore } from 'async-mutex';
import { LRUCache } from 'lru-cache';
import type { Reply } from './route';

const AT_ONCE = { perNode: 12, perAddress: 4 };

/** An upload is held in memory, so only a few are read at once. No single address can take every place. */
export function createUploadQueue(): (address: string, upload: () => Promise<Reply>) => Promise<Reply> {
  const node = new Semaphore(AT_ONCE.perNode);
  const addresses = new LRUCache<string, Semaphore>({
    max: 1000,
    memoMethod: () => new Semaphore(AT_ONCE.perAddress),
  });
  return (address, upload) => addresses.memo(address).runExclusive(() => node.runExclusive(upload));
}
