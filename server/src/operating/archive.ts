import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { json, text } from 'node:stream/consumers';
import { finished, pipeline } from 'node:stream/promises';
import tar from 'tar-stream';
import { z } from 'zod';
import { StartupError } from '#platform/startup/startup_error.ts';
import { encrypted, plainBytesOf, type Bytes } from './encryption.ts';

export const FORMAT_VERSION = 2;
export const MANIFEST = 'vitrine-backup.json';
export const FILES = 'files/';
export const tableEntry = (table: string): string => `tables/${table}.tsv.gz`;

/** The last entry, as `sha256sum -c` reads it. */
const CHECKSUMS = 'SHA256SUMS';

export const Manifest = z.object({
  formatVersion: z.literal([1, FORMAT_VERSION]),
  createdAt: z.string(),
  deployment: z.boolean(),
  /** Where its server kept files. Format 1 does not say. */
  store: z.record(z.string(), z.string().optional()).optional(),
  migrations: z.array(z.string()),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()) })),
  sequences: z.array(z.object({ name: z.string(), lastValue: z.string() })),
  jobs: z.array(z.object({ id: z.string(), name: z.string(), payload: z.unknown() })),
});
export type Manifest = z.output<typeof Manifest>;

export interface Entry {
  name: string;
  size: number;
  content: AsyncIterable<Buffer> | Iterable<Buffer>;
}

export function entryOf(name: string, bytes: Buffer): Entry {
  return { name, size: bytes.length, content: [bytes] };
}

/** Passes an entry's bytes through, and then adds its line to `lines`. */
async function* summed({ name, content }: Entry, lines: string[]): AsyncIterable<Buffer> {
  const digest = createHash('sha256');
  for await (const chunk of content) {
    digest.update(chunk);
    yield chunk;
  }
  lines.push(`${digest.digest('hex')}  ${name}\n`);
}

export async function writeArchive(
  entries: AsyncIterable<Entry>,
  target: NodeJS.WritableStream,
  passphrase?: string,
): Promise<void> {
  const pack = tar.pack();
  const add = ({ name, size }: Entry, content: Entry['content']): Promise<void> =>
    pipeline(content, pack.entry({ name, size, mode: 0o600 }));
  async function fill(): Promise<void> {
    const lines: string[] = [];
    for await (const entry of entries) await add(entry, summed(entry, lines));
    const checksums = entryOf(CHECKSUMS, Buffer.from(lines.join('')));
    await add(checksums, checksums.content);
    pack.finalize();
  }
  const bytes = passphrase ? encrypted(pack as Bytes, passphrase) : (pack as Bytes);
  await Promise.all([pipeline(bytes, target), fill().catch((error: Error) => pack.destroy(error))]);
}

/** Each entry's content must be read before the next is asked for. */
export async function* readArchive(file: string, passphrase?: string): AsyncIterable<Entry> {
  const extract = tar.extract();
  // A failure reaches the reader through `extract`.
  pipeline(Readable.from(plainBytesOf(file, passphrase), { objectMode: false }), extract).catch(
    () => undefined,
  );
  for await (const content of extract) {
    yield {
      name: content.header.name,
      size: content.header.size ?? 0,
      content: content as AsyncIterable<Buffer>,
    };
    content.resume();
  }
}

/** A store's keys are made of ids and plain names, so nothing else can lead out of its folder. */
const ENTRY_NAME = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

async function readManifest(content: Entry['content'], file: string): Promise<Manifest> {
  const written = await json(Readable.from(content));
  const { formatVersion } = z.object({ formatVersion: z.int() }).parse(written);
  if (formatVersion > FORMAT_VERSION) {
    throw new StartupError(
      `${file} has format version ${formatVersion}, and this release reads up to ${FORMAT_VERSION}. Upgrade Vitrine.`,
    );
  }
  return Manifest.parse(written);
}

async function readChecked(file: string, passphrase?: string): Promise<Manifest | undefined> {
  const lines: string[] = [];
  let manifest: Manifest | undefined;
  let whole = false;
  for await (const entry of readArchive(file, passphrase)) {
    if (whole || !ENTRY_NAME.test(entry.name) || (entry.name === MANIFEST) === Boolean(manifest))
      return undefined;
    if (entry.name === MANIFEST) manifest = await readManifest(summed(entry, lines), file);
    else if (entry.name === CHECKSUMS) whole = (await text(Readable.from(entry.content))) === lines.join('');
    else await finished(Readable.from(summed(entry, lines)).resume());
  }
  return whole ? manifest : undefined;
}

/** Reads the whole archive, and refuses it unless every entry is as it was written. */
export async function checkArchive(file: string, passphrase?: string): Promise<Manifest> {
  const manifest = await readChecked(file, passphrase).catch((error: NodeJS.ErrnoException) => {
    if (error instanceof StartupError) throw error;
    if (error.syscall) throw new StartupError(`${file} cannot be read (${error.code}).`);
  });
  if (!manifest)
    throw new StartupError(`${file} is damaged, or is not a Vitrine backup. Nothing was restored.`);
  return manifest;
}
