import { printablePage, type Html } from './html';
import { currentLanguage } from './i18n';

const FRAME_ID = 'print-frame';

/** expo-print would print the app's own page, so the document gets a hidden frame. */
export async function printPage(title: string, body: Html): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title,
    srcdoc: printablePage(title, body, currentLanguage()),
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
