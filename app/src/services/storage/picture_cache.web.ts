/** The service worker fills this cache. Pages served over plain HTTP have none. */
export async function clearPictureCache(): Promise<void> {
  if ('caches' in globalThis) await caches.delete('pictures');
}
