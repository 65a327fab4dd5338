import type {
  Collection,
  CollectionChanges,
  Mode,
  NewCollection,
  Visibility,
} from '@vitrine/domain/collections/collections';
import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import { mediaIdOf } from '@vitrine/domain/core/media';
import { z } from 'zod';
import { claimPhotoId } from '#features/media/public.ts';
import { requireVisiblePerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { isUniqueViolation } from '#platform/database/connection.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { newId, randomToken } from '#platform/ids.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { lockOwnCollection } from './access.ts';
import { refuseIfHeld } from './holds.ts';
import * as collections from './repository.ts';
import type { Scope } from './scope.ts';
import { collectionView } from './views.ts';

const newLinkKey = (): string => randomToken(16);

function requirePublicForSale(mode: Mode, visibility: Visibility): void {
  if (mode === 'for_sale' && visibility !== 'community') {
    throw conflict(
      'for_sale_needs_public',
      'A For Sale collection must be Public, so that buyers can see it.',
    );
  }
}

function explainTakenName(error: unknown): never {
  if (!isUniqueViolation(error, 'collections_name_key')) throw error;
  const message = 'You already have a collection with this name.';
  throw conflict('name_taken', message, { fields: { name: message } });
}

/** A cover is an upload, or a photo of one of the items, which for a bought item its seller uploaded. */
async function claimCover(
  ctx: Context,
  { id, ownerId, coverId }: collections.StoredCollection,
  url: string | null | undefined,
): Promise<string | null | undefined> {
  const photoId = url && mediaIdOf(url);
  const isHeld = photoId && (photoId === coverId || (await collections.showsPhoto(ctx.db, id, photoId)));
  return claimPhotoId(ctx, ownerId, url, { alreadyHeld: isHeld ? [photoId] : [] });
}

export async function getCollection(ctx: Context, scope: Scope, id: string): Promise<Collection> {
  return collectionView(ctx, found(await collections.findCollection(ctx.db, scope, id), 'collection'));
}

export async function listCollectionsOf(
  ctx: Context,
  scope: Scope,
  ownerId: string,
  query: PageQuery,
): Promise<Page<Collection>> {
  await requireVisiblePerson(ctx, scope.viewerId, ownerId);
  return pageByKey(query, {
    key: z.tuple([z.boolean(), z.int32(), z.int32(), Id]),
    fetch: (slice) => collections.listCollectionsOf(ctx.db, scope, ownerId, slice),
    keyOf: (row): collections.ShelfKey => [!row.pinned, row.shelf, row.position, row.id],
    view: (row) => collectionView(ctx, row),
  });
}

export async function createCollection(
  ctx: Context,
  ownerId: string,
  input: NewCollection,
): Promise<Collection> {
  const { coverUrl, category, visibility = 'community', ...facts } = input;
  requirePublicForSale(facts.mode, visibility);
  const id = newId();
  const coverId = await claimPhotoId(ctx, ownerId, coverUrl);
  await collections
    .insertCollection(ctx.db, {
      ...facts,
      id,
      ownerId,
      visibility,
      coverId,
      chosenCategory: category,
      linkKey: newLinkKey(),
      createdAt: ctx.clock.now(),
    })
    .catch(explainTakenName);
  return getCollection(ctx, { viewerId: ownerId }, id);
}

export function editCollection(
  ctx: Context,
  ownerId: string,
  id: string,
  { coverUrl, category, ...changes }: CollectionChanges,
): Promise<Collection> {
  return transaction(ctx, async (ctx) => {
    const current = await lockOwnCollection(ctx, ownerId, id);
    const { mode = current.mode, visibility = current.visibility } = changes;
    requirePublicForSale(mode, visibility);
    if (changes.mode === 'display_only')
      await refuseIfHeld(ctx.db, await collections.listHeldItems(ctx.db, id), 'switch to Display Only');
    const coverId = await claimCover(ctx, current, coverUrl);
    // Whoever had the link does not come back in when the collection is next shared by link.
    const linkKey = visibility === current.visibility ? undefined : newLinkKey();
    await collections
      .updateCollection(ctx.db, id, { ...changes, coverId, linkKey, chosenCategory: category })
      .catch(explainTakenName);
    return getCollection(ctx, { viewerId: ownerId }, id);
  });
}

export function renewLink(ctx: Context, ownerId: string, id: string): Promise<Collection> {
  return transaction(ctx, async (ctx) => {
    await lockOwnCollection(ctx, ownerId, id);
    await collections.updateCollection(ctx.db, id, { linkKey: newLinkKey() });
    return getCollection(ctx, { viewerId: ownerId }, id);
  });
}

export function trashCollection(ctx: Context, ownerId: string, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    await lockOwnCollection(ctx, ownerId, id);
    await refuseIfHeld(ctx.db, await collections.listHeldItems(ctx.db, id), 'delete this collection');
    await collections.updateCollection(ctx.db, id, { trashedAt: ctx.clock.now() });
  });
}
