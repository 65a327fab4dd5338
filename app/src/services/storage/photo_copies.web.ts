import { createStore, del, get, set } from 'idb-keyval';
import type { PhotoCopies } from './photo_copies';

const store = createStore('vitrine-drafts', 'photos');
const addresses = new Map<string, string>();

function addressOf(id: string, blob: Blob): string {
  const address = addresses.get(id) ?? URL.createObjectURL(blob);
  addresses.set(id, address);
  return address;
}

export function photoCopies(userId: string): PhotoCopies {
  return {
    async keep(id, uri) {
      const response = await fetch(uri);
      if (!response.ok) throw new Error('That photo could not be read.');
      const blob = await response.blob();
      await set([userId, id], blob, store);
      return addressOf(id, blob);
    },
    async find(id) {
      const blob = await get<Blob>([userId, id], store);
      return blob && addressOf(id, blob);
    },
    drop(id) {
      URL.revokeObjectURL(addresses.get(id) ?? '');
      addresses.delete(id);
      return del([userId, id], store);
    },
    // An array sorts after every text, so this spans all of the user's keys.
    clear: () =>
      store('readwrite', (photos) => void photos.delete(IDBKeyRange.bound([userId], [userId, []]))),
  };
}
