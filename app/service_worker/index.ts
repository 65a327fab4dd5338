// Keeps the web app, and the pictures already seen, for use with no connection.
declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const SHELL_FILES: string[];

const SHELL = 'shell';
const PICTURES = 'pictures';
const MAX_PICTURES = 2000;

async function keepOnly(name: string, keep: (paths: string[]) => string[]): Promise<void> {
  const cache = await caches.open(name);
  const paths = (await cache.keys()).map((request) => new URL(request.url).pathname);
  const kept = new Set(keep(paths));
  await Promise.all(paths.filter((path) => !kept.has(path)).map((path) => cache.delete(path)));
}

/** By path, since the signature changes daily. One that the server has withdrawn is dropped. */
async function keepPicture(path: string, response: Response): Promise<void> {
  const cache = await caches.open(PICTURES);
  if (response.status === 404) await cache.delete(path);
  if (response.status !== 200 || (await cache.match(path))) return;
  await cache.put(path, response);
  await keepOnly(PICTURES, (paths) => paths.slice(-MAX_PICTURES));
}

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(SHELL)
      .then((cache) => cache.addAll(SHELL_FILES.map((file) => new Request(file, { priority: 'low' }))))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  event.waitUntil(keepOnly(SHELL, () => SHELL_FILES).then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  const isPicture = request.destination === 'image' && pathname.startsWith('/media/');
  if (!isPicture && !pathname.startsWith('/app')) return;
  event.respondWith(
    fetch(request).then(
      (response) => {
        if (isPicture) event.waitUntil(keepPicture(pathname, response.clone()));
        return response;
      },
      async () =>
        (await caches.match(request.mode === 'navigate' ? '/app/index.html' : pathname, {
          ignoreVary: true,
        })) ?? Response.error(),
    ),
  );
});
