// Keeps one whole build of the web app, so that it starts with no signal. It stores no records.
export {};

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/build-web.ts. The version is a hash of every file. */
declare const BUILD: { version: string; files: string[] };

const CACHE_PREFIX = 'web-app-';
const CACHE = CACHE_PREFIX + BUILD.version;
const SCOPE = self.registration.scope;
const SHELL = `${SCOPE}index.html`;
/** On one bar of signal, a request can hang for minutes before it fails. */
const SHELL_WAIT_MS = 1500;

/** `addAll` stores every file or none, so a build that half arrives never replaces the last. */
async function storeBuild(): Promise<void> {
  const cache = await caches.open(CACHE);
  await cache.addAll(BUILD.files.map((file) => new Request(SCOPE + file, { cache: 'no-cache' })));
  await self.skipWaiting();
}

async function dropOtherBuilds(): Promise<void> {
  const names = await caches.keys();
  const stale = names.filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(stale.map((name) => caches.delete(name)));
  await self.clients.claim();
}

function stored(url: string): Promise<Response | undefined> {
  return caches.match(url, { cacheName: CACHE, ignoreVary: true });
}

/** Every page is the same shell. The server's comes first, so a new build shows at once. */
async function page(request: Request): Promise<Response> {
  const fresh = await fetch(SHELL, {
    cache: 'no-cache',
    signal: AbortSignal.timeout(SHELL_WAIT_MS),
  })
    // Read whole, so that the timeout cannot cut a page that is already being shown.
    .then(async (reply) => (reply.ok ? new Response(await reply.blob(), reply) : undefined))
    .catch(() => undefined);
  return fresh ?? (await stored(SHELL)) ?? fetch(request);
}

async function asset(request: Request): Promise<Response> {
  return (await stored(request.url)) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(storeBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOtherBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(SCOPE)) return;
  event.respondWith(request.mode === 'navigate' ? page(request) : asset(request));
});
