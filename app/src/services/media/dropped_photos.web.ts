import type { LocalPhoto } from '@/types/local_file';
import type { OnDrop } from './dropped_photos';

/** Some systems give a HEIC no type. */
const isPicture = (file: File): boolean => file.type.startsWith('image/') || /\.hei[cf]$/i.test(file.name);

/** A picture that the browser cannot read measures 0, and is left for the server to read or refuse. */
function toLocalPhoto(file: File): Promise<LocalPhoto> {
  const uri = URL.createObjectURL(file);
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = () =>
      resolve({
        uri,
        name: file.name,
        mimeType: file.type,
        width: image.naturalWidth,
        height: image.naturalHeight,
      });
    image.src = uri;
  });
}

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
