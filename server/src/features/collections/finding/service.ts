import { MAX_BULK_IDS } from '@vitrine/domain/collections/bulk';
import { Cents, Id, type Page } from '@vitrine/domain/core/common';
import {
  INDEX_PART_SIZE,
  ORDER_PART_SIZE,
  SORTS,
  type CopyPart,
  type CopyQuery,
  type Facets,
  type IndexPart,
  type ItemCount,
  type ItemFilters,
  type ItemQuery,
  type ItemSort,
  type OrderQuery,
  type OwnItemQuery,
} from '@vitrine/domain/collections/item_search';
import type { Item } from '@vitrine/domain/collections/items';
import { countOf } from '@vitrine/domain/core/wording';
import { z } from 'zod';
import type { Context } from '#platform/context.ts';
import { forbidden, found, invalid } from '#platform/http/errors.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { requireOwnCollection } from '../access.ts';
import { shownItems } from '../items/page_repository.ts';
import { viewItems } from '../items/page_views.ts';
import { itemView } from '../items/views.ts';
import { findVisibleOwner } from '../repository.ts';
import type { DirectScope } from '../scope.ts';
import { outlineCopyPart } from './copy_repository.ts';
import { countFacets, countItems } from './count_repository.ts';
import type { Place } from './filters_sql.ts';
import { readIndexPart } from './index_repository.ts';
import type { SortKey, SortValue } from './ordering_sql.ts';
import { listKeys, matchingItemIds } from './repository.ts';

const cursorOf = (value: z.ZodType<SortValue>): z.ZodType<SortKey> => z.tuple([value, Id]);

const AmountKey = z
  .string()
  .regex(/^[A-Z]{3}\d+$/)
  .nullable();

const CURSORS: Record<ItemSort, z.ZodType<SortKey>> = {
  pocket: cursorOf(z.int32().nullable()),
  added: cursorOf(Id),
  title: cursorOf(z.string()),
  number: cursorOf(z.string().nullable()),
  year: cursorOf(z.int32().nullable()),
  quantity: cursorOf(z.int32()),
  set: cursorOf(z.string().nullable()),
  condition: cursorOf(z.int32().nullable()),
  asking: cursorOf(Cents.nullable()),
  paid: cursorOf(AmountKey),
  value: cursorOf(AmountKey),
  location: cursorOf(z.string().nullable()),
};

const ownPlace = (ownerId: string): Place => ({ ownerId, asOwner: true });

/** The access check of every search in a collection. */
async function collectionPlace(
  ctx: Context,
  scope: DirectScope,
  id: string,
  { sold, sort, wanted, lacking }: ItemFilters & { sort?: ItemSort },
): Promise<Place> {
  const { ownerId } = found(await findVisibleOwner(ctx.db, { ...scope, collectionId: id }), 'collection');
  const asOwner = ownerId === scope.viewerId;
  if (!asOwner && (sold || (sort && SORTS[sort].ownerOnly)))
    throw forbidden(
      'not_owner',
      'Only its owner can see a collection by cost, value, place or what was sold.',
    );
  return {
    ownerId,
    collectionId: id,
    asOwner,
    visitor: asOwner ? undefined : { id: scope.viewerId, wanted, lacking },
  };
}

function findIds(ctx: Context, place: Place, query: OwnItemQuery): Promise<Page<string>> {
  const { sort = 'added', order = SORTS[sort].usualOrder } = query;
  return pageByKey(query, {
    key: CURSORS[sort],
    fetch: (slice) =>
      listKeys(ctx.db, place, { ...query, sort, order, homeCurrency: ctx.config.CURRENCY }, slice),
    keyOf: (key) => key,
    view: ([, id]) => id,
  });
}

async function findItems(ctx: Context, place: Place, query: OwnItemQuery): Promise<Page<Item>> {
  const { items: ids, nextCursor } = await findIds(ctx, place, query);
  const items = await viewItems(
    ctx,
    place.ownerId,
    place.asOwner ? place.ownerId : (place.visitor?.id ?? null),
    ids,
  );
  // One may have left the collection since its key was read.
  return {
    items: items.filter((item) => !place.collectionId || item.collectionId === place.collectionId),
    nextCursor,
  };
}

export async function findInCollection(
  ctx: Context,
  scope: DirectScope,
  collectionId: string,
  query: ItemQuery,
): Promise<Page<Item>> {
  return findItems(ctx, await collectionPlace(ctx, scope, collectionId, query), query);
}

export async function countInCollection(
  ctx: Context,
  scope: DirectScope,
  id: string,
  filters: ItemFilters,
): Promise<ItemCount> {
  return countItems(ctx.db, await collectionPlace(ctx, scope, id, filters), filters);
}

export async function facetsInCollection(
  ctx: Context,
  scope: DirectScope,
  id: string,
  filters: ItemFilters,
): Promise<Facets> {
  return countFacets(ctx.db, await collectionPlace(ctx, scope, id, filters), filters);
}

export function findOwn(ctx: Context, ownerId: string, query: OwnItemQuery): Promise<Page<Item>> {
  return findItems(ctx, ownPlace(ownerId), query);
}

export async function orderOwn(
  ctx: Context,
  ownerId: string,
  { collectionId, ...query }: OrderQuery,
): Promise<Page<string>> {
  if (collectionId) await requireOwnCollection(ctx, ownerId, collectionId);
  return findIds(ctx, { ...ownPlace(ownerId), collectionId }, { ...query, limit: ORDER_PART_SIZE });
}

export function countOwn(ctx: Context, ownerId: string, filters: ItemFilters): Promise<ItemCount> {
  return countItems(ctx.db, ownPlace(ownerId), filters);
}

export function facetsOwn(ctx: Context, ownerId: string, filters: ItemFilters): Promise<Facets> {
  return countFacets(ctx.db, ownPlace(ownerId), filters);
}

export async function listOwnIds(
  ctx: Context,
  ownerId: string,
  { collectionId, ...filters }: ItemFilters & { collectionId?: string },
): Promise<{ ids: string[] }> {
  if (collectionId) await requireOwnCollection(ctx, ownerId, collectionId);
  const rows = await matchingItemIds(ctx.db, { viewerId: ownerId }, collectionId, filters)
    .limit(MAX_BULK_IDS + 1)
    .execute();
  if (rows.length > MAX_BULK_IDS)
    throw invalid(
      'too_many',
      `At most ${countOf(MAX_BULK_IDS, 'item')} can be selected. Search or filter first.`,
    );
  return { ids: rows.map((row) => row.id) };
}

export async function getIndexPart(
  ctx: Context,
  ownerId: string,
  { cursor, have }: { cursor?: string; have?: string },
): Promise<IndexPart> {
  const { lastId, ...part } = await readIndexPart(
    ctx.db,
    ownerId,
    { after: cursor, take: INDEX_PART_SIZE },
    have,
  );
  return { ...part, nextCursor: lastId };
}

export async function getCopyPart(ctx: Context, ownerId: string, query: CopyQuery): Promise<CopyPart> {
  const { ids, version, nextCursor } = await outlineCopyPart(ctx.db, ownerId, query);
  if (version === query.have) return { version, nextCursor, items: null };
  const rows = (await shownItems(ctx.db, ids)).sort((a, b) => (a.id < b.id ? -1 : 1));
  return { version, nextCursor, items: rows.map((row) => itemView(ctx, ownerId, row)) };
}
