import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Entry } from './archive.ts';

/**
 * Compresses an entry into `folder`, because tar wants a size before the bytes. Its key stays in memory, so that a
 * backup that is killed leaves nothing readable there.
 */
export async function spool(folder: string, name: string, content: Readable): Promise<() => Entry> {
  const cipher = ['aes-256-ctr', randomBytes(32), randomBytes(16)] as const;
  const file = createWriteStream(path.join(folder, path.basename(name)));
  await pipeline(content, createGzip({ level: 3 }), createCipheriv(...cipher), file);
  return () => ({
    name,
    size: file.bytesWritten,
    content: createReadStream(file.path).compose(createDecipheriv(...cipher)),
  });
}
