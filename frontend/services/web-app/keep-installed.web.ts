import { HOUR_MS } from '@shift/domain/calendar';
import { thisDevice } from '../device/this-device';
import type { MessageToWorker } from './messages';
import { useNewVersion } from './new-version';

/** The worker downloads the whole app, which must not compete with the first screen. */
const FIRST_INSTALL_DELAY_MS = 3000;

const reload = (): void => window.location.reload();

function offerNewVersions(registration: ServiceWorkerRegistration): void {
  const workers = navigator.serviceWorker;
  const tell = (message: MessageToWorker): void => registration.waiting?.postMessage(message);
  const offerIfWaiting = (): void => {
    if (!registration.waiting || !registration.active) return;
    useNewVersion.setState({ install });
  };
  let isUntouched = true;
  let wasAsked = false;

  function install(): void {
    wasAsked = true;
    if (registration.waiting) tell('takeOver');
    else reload();
  }

  // A page that has only just opened has nothing to lose by reloading.
  for (const type of ['pointerdown', 'keydown'])
    window.addEventListener(type, () => (isUntouched = false), { once: true });
  workers.addEventListener('controllerchange', () => {
    if (useNewVersion.getState().install && (wasAsked || isUntouched)) reload();
  });
  registration.addEventListener('updatefound', () =>
    registration.installing?.addEventListener('statechange', offerIfWaiting),
  );
  offerIfWaiting();
  tell('takeOverIfAlone');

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
