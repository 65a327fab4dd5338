import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { IMPORT_LIMITS } from '@vitrine/domain/collections/imports';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { MAX_PHOTO_BYTES } from '@vitrine/domain/core/media';
import { openPromise, type Entry } from 'yauzl';
import { invalid, tooLarge, type ApiError } from '#platform/http/errors.ts';

/** Where a file's bytes lie in an archive, so that it can be read later without opening the whole. */
export interface ZipSpan {
  start: number;
  length: number;
  deflated: boolean;
}

export interface Zip extends Disposable {
  has(name: string): boolean;
  /** Of all entries, as declared. Reading an entry that declares less than it holds fails. */
  inflatedBytes: number;
  read(name: string, maxBytes: number): Promise<Buffer>;
  stream(name: string): Promise<Readable>;
  photoSpans(): Promise<Map<string, ZipSpan>>;
}

const MAX_ENTRIES = IMPORT_LIMITS.rows * (ITEM_LIMITS.photos + 1);

export function inflatesTooFar(): ApiError {
  return tooLarge('This file unpacks to more than an import can hold. Split it, and import each part.');
}

function refuse(error: Error): never {
  if (/^(invalid relative path|absolute path)/.test(error.message))
    throw invalid('unsafe_archive', 'This archive holds a path that leads outside it, so it was not opened.');
  throw invalid('damaged_archive', 'This file is damaged or was cut short. Save or download it again.');
}

export async function openZip(path: string): Promise<Zip> {
  const zip = await openPromise(path, { autoClose: false }).catch(refuse);
  const entries = new Map<string, Entry>();
  let inflatedBytes = 0;
  let listed = 0;
  try {
    for await (const entry of zip.entryCount > MAX_ENTRIES ? [] : zip.eachEntry()) {
      entries.set(entry.fileName, entry);
      inflatedBytes += entry.uncompressedSize;
      listed++;
    }
  } catch (error) {
    zip.close();
    refuse(error as Error);
  }
  if (listed < zip.entryCount || inflatedBytes > IMPORT_LIMITS.archiveBytes) {
    zip.close();
    throw inflatesTooFar();
  }
  if (entries.size < listed) {
    zip.close();
    refuse(new Error('repeated name'));
  }
  const entryNamed = (name: string): Entry => entries.get(name) ?? refuse(new Error('missing entry'));
  return {
    inflatedBytes,
    has: (name) => entries.has(name),
    async read(name, maxBytes) {
      const entry = entryNamed(name);
      if (entry.uncompressedSize > maxBytes) throw inflatesTooFar();
      return zip.openReadStreamPromise(entry).then(buffer).catch(refuse);
    },
    stream: (name) => zip.openReadStreamPromise(entryNamed(name)).catch(refuse),
    async photoSpans() {
      const spans = new Map<string, ZipSpan>();
      for (const [name, entry] of entries) {
        if (!name.startsWith('photos/') || entry.compressedSize === 0) continue;
        if (Math.max(entry.uncompressedSize, entry.compressedSize) > MAX_PHOTO_BYTES) throw inflatesTooFar();
        const { fileDataStart } = await zip
          .readLocalFileHeaderPromise(entry, { minimal: true })
          .catch(refuse);
        spans.set(name, {
          start: fileDataStart,
          length: entry.compressedSize,
          deflated: entry.compressionMethod !== 0,
        });
      }
      return spans;
    },
    [Symbol.dispose]: () => zip.close(),
  };
}
