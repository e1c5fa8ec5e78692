import { printAsync } from 'expo-print';
import { printablePage, type Html } from './html';
import { currentLanguage } from './i18n';

export async function printPage(title: string, body: Html): Promise<void> {
  try {
    await printAsync({ html: printablePage(title, body, currentLanguage()) });
  } catch (error) {
    // iOS reports a print sheet that was closed as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
