/* global self, caches */
// Caches the web app's own files so that it starts offline. API responses are never cached here.

const CACHE_NAME = 'app-files-v1';
/** Every route of the single-page app is served this same document. */
const SHELL_URL = '/';
const SHELL_TIMEOUT_MS = 3000;
/** Exported scripts and assets have a content hash in their name, so a cached copy is never outdated. */
const HASHED_FILE_PATTERN = /^\/(_expo\/static|assets)\/.*[0-9a-f]{32}/;

function isHashedFile(url) {
  const { origin, pathname } = new URL(url);
  return origin === self.location.origin && HASHED_FILE_PATTERN.test(pathname);
}

async function loadHashedFile(url) {
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(url, { ignoreVary: true });
  if (cachedResponse) return cachedResponse;
  const response = await fetch(url);
  if (response.ok) void cache.put(url, response.clone());
  return response;
}

/** A changed document means a new release, so the previous release's files are deleted. */
async function updateShell() {
  const response = await fetch(SHELL_URL, { cache: 'no-cache', headers: { Accept: 'text/html' } });
  const cachedResponse = await caches.match(SHELL_URL, { ignoreVary: true });
  if (!response.ok || (await response.clone().text()) === (await cachedResponse?.text())) return;
  await caches.delete(CACHE_NAME);
  await (await caches.open(CACHE_NAME)).put(SHELL_URL, response);
}

/** Prefers the network. The cached document is used if the server is unreachable, failing or slow. */
async function loadDocument(request) {
  const cachedResponse = await caches.match(SHELL_URL, { ignoreVary: true });
  if (!cachedResponse) return fetch(request);
  const timeout = new Promise((resolve) => setTimeout(resolve, SHELL_TIMEOUT_MS, null));
  const response = await Promise.race([fetch(request).catch(() => null), timeout]);
  return response && response.status < 500 ? response : cachedResponse;
}

async function openPage(url) {
  const [client] = await self.clients.matchAll({ type: 'window' });
  if (!client) return self.clients.openWindow(url);
  await client.focus();
  client.postMessage({ url });
}

self.addEventListener('install', (event) => event.waitUntil(updateShell().then(() => self.skipWaiting())));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate' && !new URL(request.url).pathname.startsWith('/api/')) {
    event.respondWith(loadDocument(request));
    event.waitUntil(Promise.allSettled([updateShell()]));
  } else if (isHashedFile(request.url)) {
    event.respondWith(loadHashedFile(request.url));
  }
});

self.addEventListener('message', (event) => {
  event.waitUntil(Promise.allSettled(event.data.loadedUrls.filter(isHashedFile).map(loadHashedFile)));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPage(event.notification.data.url));
});
