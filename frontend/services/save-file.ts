import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile } from './api/typed-calls';

/** Opens the share sheet, from where the file can be saved or sent. */
export async function saveFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[\\/:]/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mimeType.split(';')[0], dialogTitle: name });
}
