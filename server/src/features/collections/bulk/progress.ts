import { bulkProgressed } from '@vitrine/domain/collections/bulk';
import type { Context } from '#platform/context.ts';
import { emit, userRoom } from '#platform/realtime/realtime.ts';
import { ownerOfItem } from './rewrite_repository.ts';

/** Tells the items' owner how far a long change has got. It promises nothing, so it does not wait for the commit. */
export async function reportProgress(
  ctx: Context,
  itemId: string,
  done: number,
  total: number,
): Promise<void> {
  await emit(ctx.pending?.outside ?? ctx, userRoom(await ownerOfItem(ctx.db, itemId)), bulkProgressed, {
    done,
    total,
  });
}
