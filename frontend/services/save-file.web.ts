import type { DownloadedFile } from './api/typed-calls';

const DOWNLOAD_START_MS = 60_000;

export async function saveFile({ name, mimeType, bytes }: DownloadedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
