// Keeps the app's own files, so that it opens with no network. It stores nothing else, so never a reply
// of the API. The build sets `self.BUILD` above this line, which also makes browsers notice a new one.
const { version, files } = self.BUILD;

const PAGE_WAIT_MS = 3000;
// A page that was opened before an update may still ask for the previous build's chunks.
const BUILDS_KEPT = 2;

async function dropOldBuilds() {
  const others = (await self.caches.keys()).filter((name) => name !== version);
  await Promise.all(others.slice(0, 1 - BUILDS_KEPT).map((name) => self.caches.delete(name)));
}

const keptFile = async (path) =>
  (await self.caches.match(path, { cacheName: version, ignoreVary: true })) ??
  self.caches.match(path, { ignoreVary: true });

/** The server's page comes first, so that a reload shows a new build at once. */
async function page(request) {
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const fetching = fetch(request);
  const reply = await Promise.race([fetching.catch(() => null), tooSlow]);
  return reply && reply.status < 500 ? reply : ((await keptFile('/index.html')) ?? fetching);
}

self.addEventListener('install', (event) => {
  const keeping = self.caches.open(version).then((cache) => cache.addAll(files));
  event.waitUntil(keeping.then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) =>
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim())),
);

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || pathname.startsWith('/auth/')) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (files.includes(pathname) || /^\/(_expo|assets)\//.test(pathname)) {
    event.respondWith(keptFile(pathname).then((kept) => kept ?? fetch(request)));
  }
});
