import { copyText } from './clipboard';

/** Most desktop browsers have no share sheet, and copy the text instead. */
export async function shareText(text: string, title?: string): Promise<boolean> {
  if (!navigator.share) return copyText(text);
  try {
    await navigator.share({ text, title });
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? false : copyText(text);
  }
}
