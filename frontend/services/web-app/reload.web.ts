import { t } from '../i18n';
import { toast } from '../toast';

/** Offline and not yet installed, a reload would swap the running app for the browser's error page. */
export async function reloadApp(): Promise<void> {
  const page = await fetch('/index.html').catch(() => undefined);
  if (page?.ok) window.location.reload();
  else toast.error(t('errors.offline'));
}
