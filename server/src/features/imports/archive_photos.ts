import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { inflateRaw } from 'node:zlib';
import { MAX_PHOTO_BYTES } from '@vitrine/domain/core/media';
import { fileStore } from '#adapters/file_store.ts';
import { storePhoto } from '#features/media/public.ts';
import type { Context } from '#platform/context.ts';
import { ApiError } from '#platform/http/errors.ts';
import { uploadKey } from './file_keys.ts';
import type { ZipSpan } from './files/zip.ts';

/** Stores a photo of an uploaded archive as any upload is stored. Undefined when it is missing or damaged. */
export async function storeArchivedPhoto(
  ctx: Context,
  { id, ownerId }: { id: string; ownerId: string },
  span: ZipSpan | null | undefined,
): Promise<string | undefined> {
  if (!span) return undefined;
  const packed = await buffer(
    await fileStore(ctx).stream(uploadKey(id), { start: span.start, end: span.start + span.length - 1 }),
  );
  const bytes = span.deflated
    ? await promisify(inflateRaw)(packed, { maxOutputLength: MAX_PHOTO_BYTES }).catch(() => undefined)
    : packed;
  try {
    return bytes && (await storePhoto(ctx, ownerId, bytes)).id;
  } catch (error) {
    if (error instanceof ApiError && error.body.code !== 'account_storage_full') return undefined;
    throw error;
  }
}
