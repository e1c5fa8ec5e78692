/** AsyncStorage over a map. `guard` wraps each call, and `onWrite` hears each changed key. */
export function storageOver(disk, guard, onWrite) {
  const sizeOf = (key, value) => (value === undefined ? 0 : key.length + value.length);
  const { entries } = disk;

  function put(key, value) {
    const growth = sizeOf(key, value) - sizeOf(key, entries.get(key));
    if (growth > disk.room) throw new Error('The quota has been exceeded.');
    disk.room -= growth;
    if (value === undefined) entries.delete(key);
    else entries.set(key, value);
    onWrite(key);
  }

  return {
    getItem: guard((key) => entries.get(key) ?? null),
    setItem: guard(put),
    removeItem: guard((key) => put(key)),
    getAllKeys: guard(() => [...entries.keys()]),
    multiGet: guard((keys) => keys.map((key) => [key, entries.get(key) ?? null])),
    multiSet: guard((pairs) => pairs.forEach(([key, value]) => put(key, value))),
    multiRemove: guard((keys) => keys.forEach((key) => put(key))),
  };
}

export function cacheDiskOver(answers, guard, now) {
  return {
    read: guard((key) => structuredClone(answers.get(key)?.value)),
    write: guard((key, value) => void answers.set(key, { value, writtenAt: now() })),
    removeWrittenBefore: guard((epochMs) =>
      answers.forEach(({ writtenAt }, key) => writtenAt < epochMs && answers.delete(key)),
    ),
    clear: guard(() => answers.clear()),
  };
}
