import { HOUR_MS } from '@shift/domain/calendar';
import { thisDevice } from '../device/this-device';
import type { MessageToWorker } from './messages';
import { useNewVersion } from './new-version';

/** The worker downloads the whole app, which must not compete with the first screen. */
const FIRST_INSTALL_DELAY_MS = 3000;

const reload = (): void => window.location.reload();

function offerNewVersions(registration: ServiceWorkerRegistration): void {
  function install(): void {
    // Another tab may have let the new worker in already.
    if (!registration.waiting) return reload();
    navigator.serviceWorker.addEventListener('controllerchange', reload);
    registration.waiting.postMessage('takeOver' satisfies MessageToWorker);
  }

  function offerIfWaiting(): void {
    if (registration.waiting && registration.active) useNewVersion.setState({ install });
  }

  const watchDownload = (): void => registration.installing?.addEventListener('statechange', offerIfWaiting);
  registration.addEventListener('updatefound', watchDownload);
  watchDownload();
  offerIfWaiting();

  const lookForUpdate = (): void => void registration.update().catch(() => undefined);
  thisDevice.onForeground(lookForUpdate);
  setInterval(lookForUpdate, HOUR_MS);
}

/** Installs the service worker that lets the app open without a connection, and watches for new versions. */
export function keepInstalled(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const register = (): void =>
    void navigator.serviceWorker
      .register('/sw.js')
      .then(offerNewVersions)
      .catch(() => undefined);
  setTimeout(register, navigator.serviceWorker.controller ? 0 : FIRST_INSTALL_DELAY_MS);
}
