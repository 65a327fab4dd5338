import { mediaIdOf } from '@vitrine/domain/core/media';
import { fileStore } from '#adapters/file_store.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { found, invalid } from '#platform/http/errors.ts';
import { isCurrentSignature } from '#platform/http/media_urls.ts';
import { mediaFolder } from './file_keys.ts';
import { deleteDiscarded, findMedia, type MediaRow } from './repository.ts';

interface ClaimOptions {
  kinds?: MediaRow['kind'][];
  /** Ids that the thing being edited already holds, such as the seller's photos on a bought item. */
  alreadyHeld?: readonly (string | null)[];
}

/** Turns URLs in a write into media that the user may attach, in order. */
export async function claimMedia(
  ctx: Context,
  userId: string,
  urls: readonly string[],
  { kinds = ['photo'], alreadyHeld = [] }: ClaimOptions = {},
): Promise<MediaRow[]> {
  const ids = urls.map((url) => mediaIdOf(url));
  const rows = urls.length
    ? await findMedia(
        ctx.db,
        ids.filter((id) => id !== undefined),
        ctx.clock.now(),
      )
    : [];
  return ids.map((id, index) => {
    const row = rows.find((row) => row.id === id && (row.uploaderId === userId || alreadyHeld.includes(id)));
    if (!row)
      throw invalid(
        'unknown_media',
        'That file is not one of your uploads, or has expired. Upload it again.',
        { url: urls[index] },
      );
    if (!kinds.includes(row.kind)) throw invalid('wrong_media_kind', `A ${row.kind} cannot be used here.`);
    return row;
  });
}

/** For an optional field of a change: undefined leaves it alone, and null clears it. */
export async function claimPhotoId(
  ctx: Context,
  userId: string,
  url: string | null | undefined,
  options?: ClaimOptions,
): Promise<string | null | undefined> {
  return url && (await claimMedia(ctx, userId, [url], options))[0]?.id;
}

export async function findSignedMedia(ctx: Context, id: string, signature: string): Promise<MediaRow> {
  const rows = await findMedia(ctx.db, [id], ctx.clock.now());
  return found(
    rows.find((row) => isCurrentSignature(ctx, row, signature)),
    'file',
  );
}

/** The rows stay locked until their files are gone, so a crash leaves no file without a row. */
export function discardDueMedia(ctx: Context): Promise<number> {
  return transaction(ctx, async (ctx) => {
    const ids = await deleteDiscarded(ctx.db, ctx.clock.now());
    await Promise.all(ids.map((id) => fileStore(ctx).removeFolder(mediaFolder(id))));
    return ids.length;
  });
}
