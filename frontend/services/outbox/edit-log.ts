import { replaceEqualDeep } from '@tanstack/react-query';
import type { Device } from '../device/device';
import type { Edit, Edits } from './edit';
import { withoutSaved } from './queue-rules';

type Change = (edits: Edits) => Edits;

export interface EditLog {
  /** Shows the change at once, then stores it. It runs again on the latest stored edits, so it must be pure. */
  change(change: Change): Promise<{ before: Edits; after: Edits }>;
  /** The edits as they are stored, with what other tabs wrote. */
  latest(): Promise<Edits>;
  isRevisionKey(key: string): boolean;
  erase(): Promise<void>;
}

/** One person's edits, each under a key of its own, so that a change writes only what it touches. */
export function createEditLog(device: Device, userId: string, show: (edits: Edits) => void): EditLog {
  const { storage } = device;
  const prefix = `outbox.${userId}.`;
  const revisionKey = `outbox-revision.${userId}`;
  const keyOf = (edit: Edit): string => prefix + edit.id;
  const unstored: Change[] = [];
  let stored: Edits = [];
  let revision: string | null | undefined;
  let isErased = false;

  const storedKeys = async (): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const publish = (): void => show(unstored.reduce((edits, change) => change(edits), stored));

  async function catchUp(): Promise<void> {
    const storedRevision = await storage.getItem(revisionKey);
    if (storedRevision === revision) return;
    const known = new Map(stored.map((edit) => [keyOf(edit), edit]));
    const keys = await storedKeys();
    const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
    stored = rows
      .flatMap(([key, json]) => (json ? [replaceEqualDeep(known.get(key), JSON.parse(json) as Edit)] : []))
      .sort((one, other) => one.position - other.position);
    revision = storedRevision;
  }

  async function store(edits: Edits): Promise<void> {
    const unchanged = new Set(stored);
    const keptIds = new Set(edits.map((edit) => edit.id));
    const written = edits.filter((edit) => !unchanged.has(edit));
    const removed = stored.filter((edit) => !keptIds.has(edit.id));
    if (!isErased && written.length + removed.length > 0) await write(written, removed);
    stored = edits;
  }

  async function write(written: Edits, removed: Edits): Promise<void> {
    const nextRevision = device.newId();
    // Should a write fail halfway, the next change starts from what storage really holds.
    revision = undefined;
    if (removed.length > 0) await storage.multiRemove(removed.map(keyOf));
    if (written.length > 0)
      await storage.multiSet(written.map((edit) => [keyOf(edit), JSON.stringify(edit)]));
    await storage.setItem(revisionKey, nextRevision);
    revision = nextRevision;
  }

  return {
    change(change) {
      unstored.push(change);
      publish();
      return device.withLock(prefix, async () => {
        try {
          await catchUp();
          const before = stored;
          const after = change(before);
          // On a full device, what the server has makes room. Otherwise not even a receipt could be stored.
          await store(after).catch(() => store(withoutSaved(after)));
          return { before, after };
        } finally {
          unstored.splice(unstored.indexOf(change), 1);
          publish();
        }
      });
    },
    latest: () =>
      device.withLock(prefix, async () => {
        const before = stored;
        await catchUp();
        if (stored !== before) publish();
        return stored;
      }),
    isRevisionKey: (key) => key === revisionKey,
    erase: () =>
      device.withLock(prefix, async () => {
        isErased = true;
        await storage.multiRemove([...(await storedKeys()), revisionKey]);
      }),
  };
}
