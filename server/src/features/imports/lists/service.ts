import type { Checklist } from '@vitrine/domain/checklists/checklists';
import type { WantsFromFile } from '@vitrine/domain/checklists/files';
import { setKey } from '@vitrine/domain/collections/identity_keys';
import {
  editChecklist,
  listTrustedChecklists,
  storeChecklists,
  trackChecklists,
  type LoadedSet,
} from '#features/checklists/public.ts';
import { listOwnCollections } from '#features/collections/public.ts';
import { addWants } from '#features/wants/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import type { Upload } from '#platform/http/upload.ts';
import { inWorker } from '../workers.ts';
import { idOf, withSetNames } from './set_ids.ts';

/** A file of cards and a file of sets complete one another, whichever comes first. */
async function joinWithEarlier(ctx: Context, userId: string, sets: LoadedSet[]): Promise<LoadedSet[]> {
  const byId = new Map(sets.map((set) => [idOf(set), set]));
  const earlier = await listTrustedChecklists(
    ctx.db,
    userId,
    [...byId.keys()].map((id) => setKey(id)),
  );
  for (const { id, name, maker } of earlier) {
    const fullName = byId.get(name)?.name;
    if (fullName && fullName !== name && maker?.id === userId)
      await editChecklist(ctx, userId, id, { name: fullName });
  }
  return withSetNames(sets, earlier);
}

export async function addChecklistFile(
  ctx: Context,
  userId: string,
  file: Upload,
): Promise<{ checklists: Checklist[] }> {
  const sets = await inWorker(ctx, userId, 'readChecklistFile', {
    uploadPath: file.path,
    fileName: file.name,
  });
  return transaction(ctx, async (ctx) => {
    const checklists = await storeChecklists(ctx, userId, await joinWithEarlier(ctx, userId, sets));
    const [only, another] = checklists;
    if (!only || another || only.tracked) return { checklists };
    await trackChecklists(ctx, userId, [only.id]);
    return { checklists: [{ ...only, tracked: true, trackerCount: only.trackerCount + 1 }] };
  });
}

export async function addWantsFile(ctx: Context, userId: string, file: Upload): Promise<WantsFromFile> {
  const [largest] = (await listOwnCollections(ctx.db, userId)).toSorted((a, b) => b.itemCount - a.itemCount);
  const wants = await inWorker(ctx, userId, 'readWantsFile', {
    uploadPath: file.path,
    fileName: file.name,
    marketCurrency: ctx.config.CURRENCY,
    usualKind: largest?.itemCount ? largest.category : 'trading_cards',
  });
  return { read: wants.length, ids: await transaction(ctx, (ctx) => addWants(ctx, userId, wants)) };
}
