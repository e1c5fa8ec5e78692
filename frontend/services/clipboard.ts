import { setStringAsync } from 'expo-clipboard';
import { t } from './i18n';
import { toast } from './toast';

export async function copyText(text: string): Promise<boolean> {
  const isCopied = await setStringAsync(text);
  if (isCopied) toast.show(t('common.copied'));
  else toast.error(t('common.copyFailed'));
  return isCopied;
}
