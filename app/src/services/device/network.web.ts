// NetInfo's web build listens to `navigator.connection`, which misses some changes that these events report.
export function watchConnection(report: (online: boolean) => void): () => void {
  const listening = new AbortController();
  for (const change of ['online', 'offline'])
    addEventListener(change, () => report(navigator.onLine), listening);
  report(navigator.onLine);
  return () => listening.abort();
}
