/* global FILES, VERSION */
// Keeps the web build's own files, so that it opens with no connection. The build prepends FILES and VERSION.
const CACHE = `app-${VERSION}`;
const SHELL = '/app/index.html';

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(FILES))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  // The build before this one stays, since a page that is still open may need its lazy screens.
  const dropOld = (names) =>
    Promise.all(
      names
        .filter((name) => name !== CACHE)
        .slice(0, -1)
        .map((name) => caches.delete(name)),
    );
  event.waitUntil(
    caches
      .keys()
      .then(dropOld)
      .then(() => self.clients.claim()),
  );
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const answer = (stored) => event.respondWith(stored.then((response) => response ?? fetch(request)));
  if (request.mode === 'navigate') answer(caches.match(SHELL, { cacheName: CACHE, ignoreVary: true }));
  else if (new URL(request.url).pathname.startsWith('/app/'))
    answer(caches.match(request, { ignoreVary: true }));
});
