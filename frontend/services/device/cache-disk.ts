import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { CacheDisk } from './device';

// Files, because Android cannot read back an AsyncStorage value of more than 2 MB.
const folder = (): Directory => new Directory(Paths.cache, 'answers');

async function fileOf(key: string): Promise<File> {
  return new File(folder(), await digestStringAsync(CryptoDigestAlgorithm.SHA256, key));
}

export const cacheDisk: CacheDisk = {
  async read(key) {
    const file = await fileOf(key);
    return file.exists ? (JSON.parse(await file.text()) as unknown) : undefined;
  },
  async write(key, value) {
    const file = await fileOf(key);
    file.create({ intermediates: true, overwrite: true });
    file.write(JSON.stringify(value));
  },
  async removeWrittenBefore(epochMs) {
    for (const entry of folder().exists ? folder().list() : []) {
      if (entry instanceof File && (entry.modificationTime ?? 0) < epochMs) entry.delete();
    }
  },
  async clear() {
    if (folder().exists) folder().delete();
  },
};
