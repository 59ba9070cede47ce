/* global self, caches */
// Caches the web app's own files so that it starts offline. API responses are never cached here.

const CACHE_NAME = 'app-files-v1';
/** Every route of the single-page app is served this same document. */
const SHELL_URL = '/';
const SHELL_TIMEOUT_MS = 3000;
const APP_FILE_PATTERN = /\.(js|bundle|css|wasm|ttf|png|ico|wav)\b/;
const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;

function isAppFile(url) {
  const { origin, pathname } = new URL(url);
  return origin === self.location.origin && !pathname.startsWith('/api/') && APP_FILE_PATTERN.test(url);
}

/** A file with a content hash in its name never changes. For any other, the cache is only the offline copy. */
async function loadAppFile(url) {
  const cache = await caches.open(CACHE_NAME);
  const cachedResponse = await cache.match(url, { ignoreVary: true });
  if (cachedResponse && CONTENT_HASH_PATTERN.test(new URL(url).pathname)) return cachedResponse;
  try {
    const response = await fetch(url);
    if (response.ok) void cache.put(url, response.clone());
    return response;
  } catch {
    return cachedResponse ?? Response.error();
  }
}

async function cacheIfMissing(url) {
  const cache = await caches.open(CACHE_NAME);
  if (!(await cache.match(url, { ignoreVary: true }))) await cache.add(url);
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
  } else if (isAppFile(request.url)) {
    event.respondWith(loadAppFile(request.url));
  }
});

self.addEventListener('message', (event) => {
  event.waitUntil(Promise.allSettled(event.data.loadedUrls.filter(isAppFile).map(cacheIfMissing)));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPage(event.notification.data.url));
});
