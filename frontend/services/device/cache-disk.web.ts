import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';
import type { CacheDisk } from './device';

// IndexedDB, so that cached answers never take the queue's room in localStorage.
const values = createStore('answers', 'values');
const writeTimes = createStore('answer-times', 'values');

export const cacheDisk: CacheDisk = {
  read: (key) => get(key, values),
  async write(key, value) {
    await Promise.all([set(key, Date.now(), writeTimes), set(key, value, values)]);
  },
  async removeWrittenBefore(epochMs) {
    const written = await entries<string, number>(writeTimes);
    const oldKeys = written.filter(([, writtenAt]) => writtenAt < epochMs).map(([key]) => key);
    await Promise.all([delMany(oldKeys, values), delMany(oldKeys, writeTimes)]);
  },
  async clear() {
    await Promise.all([clear(values), clear(writeTimes)]);
  },
};
