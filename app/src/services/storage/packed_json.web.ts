import { nextTask } from '@/utils/next_task';

const through = (stream: GenericTransformStream, content: BlobPart): Response =>
  new Response(new Blob([content]).stream().pipeThrough(stream));

/** A browser deflates by itself, which keeps a library off the first screen. */
export async function packJson(value: unknown): Promise<string> {
  const text = JSON.stringify(value);
  await nextTask();
  const deflated = await through(new CompressionStream('deflate-raw'), text).arrayBuffer();
  return btoa(Array.from(new Uint8Array(deflated), (byte) => String.fromCharCode(byte)).join(''));
}

export async function unpackJson(packed: string): Promise<unknown> {
  const deflated = Uint8Array.from(atob(packed), (character) => character.charCodeAt(0));
  return through(new DecompressionStream('deflate-raw'), deflated).json();
}
