import type { Readable } from 'node:stream';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys look like `<folder>/<name>`. A file is durable once `put` resolves, and is never seen half written. */
export interface FileStore {
  put(key: string, content: Buffer | Readable): Promise<void>;
  /** Undefined when there is no such file, as for `size`. */
  read(key: string): Promise<Buffer | undefined>;
  size(key: string): Promise<number | undefined>;
  stream(key: string, range?: ByteRange): Promise<Readable>;
  remove(key: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** All of them, or those in one folder. */
  keys(folder?: string): AsyncIterable<string>;
}
