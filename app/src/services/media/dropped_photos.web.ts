import { isPicture, toLocalPhoto } from './browser_files';
import type { OnDrop } from './dropped_photos';

export function watchDrops(onDrop: OnDrop): () => void {
  async function receive(event: Event, transfer: DataTransfer | null): Promise<void> {
    const files = Array.from(transfer?.files ?? []);
    if (files.length === 0) return;
    event.preventDefault();
    const pictures = files.filter(isPicture);
    onDrop(await Promise.all(pictures.map(toLocalPhoto)), files.length - pictures.length);
  }
  const listening = new AbortController();
  const { signal } = listening;
  addEventListener('dragover', (event) => event.preventDefault(), { signal });
  addEventListener('drop', (event) => receive(event, event.dataTransfer), { signal });
  addEventListener(
    'paste',
    (event) => {
      // Cells copied from a spreadsheet come with a picture of themselves.
      const typing = event.target instanceof Element && event.target.matches('input, textarea');
      if (!(typing && event.clipboardData?.getData('text/plain'))) void receive(event, event.clipboardData);
    },
    { signal },
  );
  return () => listening.abort();
}
