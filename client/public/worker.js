// Keeps the web client's own files, so that it starts without a network, and opens a tapped notification.
// It never stores anything about a person.
/* global RELEASE -- `{ id, files }`, put in front of this by scripts/buildWeb.ts */

const PAGE = '/app/';
const PATIENCE_MS = 3000;

const kept = (path) => caches.match(path, { cacheName: RELEASE.id, ignoreVary: true });

async function keepRelease() {
  await (await caches.open(RELEASE.id)).addAll([PAGE, ...RELEASE.files]);
  await self.skipWaiting();
}

async function replaceOlderReleases() {
  for (const name of await caches.keys()) if (name !== RELEASE.id) await caches.delete(name);
  await self.clients.claim();
  for (const tab of await self.clients.matchAll()) tab.postMessage(RELEASE.files);
}

/** The server's page comes first, since it names the current release. */
async function page(request) {
  const fetching = fetch(request);
  const slow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const answer = await Promise.race([fetching.catch(() => undefined), slow]);
  return answer && answer.status < 500 ? answer : ((await kept(PAGE)) ?? fetching);
}

async function openTarget(notification) {
  notification.close();
  const { link } = notification.data;
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(`/app${link}`);
  tab.postMessage({ link });
  await tab.focus();
}

self.addEventListener('notificationclick', (event) => event.waitUntil(openTarget(event.notification)));
self.addEventListener('install', (event) => event.waitUntil(keepRelease()));
self.addEventListener('activate', (event) => event.waitUntil(replaceOlderReleases()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (RELEASE.files.includes(pathname)) event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  else if (request.mode === 'navigate' && `${pathname}/`.startsWith(PAGE)) event.respondWith(page(request));
});
