import { Directory, File, Paths } from 'expo-file-system';

export interface PhotoCopies {
  /** Copies a file of the device, or downloads a URL. Resolves to the copy's URI. */
  keep(id: string, uri: string): Promise<string>;
  find(id: string): Promise<string | undefined>;
  drop(id: string): Promise<void>;
  clear(): Promise<void>;
}

/** The picker and the camera write to the cache, which the system may empty. It leaves documents alone. */
export function photoCopies(userId: string): PhotoCopies {
  const folder = new Directory(Paths.document, 'drafts', userId);
  const fileOf = (id: string): File => new File(folder, `${id}.jpg`);
  return {
    async keep(id, uri) {
      const file = fileOf(id);
      folder.create({ intermediates: true, idempotent: true });
      if (uri.startsWith('http')) await File.downloadFileAsync(uri, file, { idempotent: true });
      else await new File(uri).copy(file);
      return file.uri;
    },
    find: async (id) => (fileOf(id).exists ? fileOf(id).uri : undefined),
    async drop(id) {
      if (fileOf(id).exists) fileOf(id).delete();
    },
    async clear() {
      if (folder.exists) folder.delete();
    },
  };
}
