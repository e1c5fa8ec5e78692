/// <reference lib="webworker" />
import { cacheNames, clientsClaim } from 'workbox-core';
import {
  createHandlerBoundToURL,
  getCacheKeyForURL,
  matchPrecache,
  precacheAndRoute,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import type { MessageToPage, MessageToWorker } from '../services/web-app/messages';

declare const self: ServiceWorkerGlobalScope;
/** Every file of the web app, filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

const PAGE = '/index.html';

/** The page's content policy follows the server's settings, which can change while the app does not. */
async function refreshPageHeaders(): Promise<void> {
  const [fresh, stored] = await Promise.all([fetch(PAGE), matchPrecache(PAGE)]);
  const key = getCacheKeyForURL(PAGE);
  if (key && fresh.ok && !fresh.redirected && (await fresh.clone().text()) === (await stored?.text())) {
    await (await caches.open(cacheNames.precache)).put(key, fresh);
  }
}

async function openScreen(href: string): Promise<void> {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  tab?.postMessage({ open: href } satisfies MessageToPage);
  await (tab ? tab.focus() : self.clients.openWindow(href));
}

clientsClaim();
precacheAndRoute(APP_FILES, { directoryIndex: '' });

const storedPage = createHandlerBoundToURL(PAGE);
registerRoute(
  new NavigationRoute(
    (request) => {
      request.event.waitUntil(refreshPageHeaders().catch(() => undefined));
      return storedPage(request);
    },
    { denylist: [/^\/api(\/|$)/] },
  ),
);

self.addEventListener('message', (event) => {
  if (event.data === ('takeOver' satisfies MessageToWorker)) void self.skipWaiting();
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openScreen(String(event.notification.data)));
});
