import type { ItemSelection, Matching, SelectionSummary } from '@vitrine/domain/collections/bulk';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { matchingItemIds } from '../finding/repository.ts';
import { isWhollySpare } from '../identity/twins_sql.ts';
import type { StoredCollection } from '../repository.ts';
import { trashedItemMatches } from '../trash/repository.ts';
import { itemVisible } from '../visibility_sql.ts';

const MAX_SUMMARY_TAGS = 60;

export const among = (ids: readonly string[]): RawBuilder<boolean> => sql`items.id = any(${ids}::uuid[])`;

type Chosen = SelectQueryBuilder<Tables, 'items', { id: string }>;

const ownItems = (db: Db, ownerId: string): Chosen =>
  db.selectFrom('items').select('id').where('ownerId', '=', ownerId);

/** Sold and trashed ones too. */
export function allItemsIn(db: Db, ownerId: string, collectionId: string): Chosen {
  return ownItems(db, ownerId).where('collectionId', '=', collectionId);
}

/** The owner's items in a selection. With `trashedSince`, a search looks in the trash, and expired items are gone. */
export function selected(
  db: Db,
  ownerId: string,
  { ids, matching = {} }: ItemSelection,
  trashedSince?: Date,
): Chosen {
  if (ids) {
    const named = ownItems(db, ownerId).where(among(ids));
    return trashedSince ? named.where(sql<boolean>`(trashed_at <= ${trashedSince}) is not true`) : named;
  }
  const { except = [], collectionId, ...filters }: Matching = matching;
  const matches = trashedSince
    ? ownItems(db, ownerId).where(trashedItemMatches(ownerId, trashedSince, { ...filters, collectionId }))
    : matchingItemIds(db, { viewerId: ownerId }, collectionId, filters);
  return matches.where(sql<boolean>`items.id <> all(${except}::uuid[])`);
}

/** One collector's bulk actions take turns, on every server, so no two of them can deadlock. */
export async function waitForTurn(db: Db, ownerId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`arranging:${ownerId}`}, 0))`.execute(db);
}

export interface LockedItems {
  /** In the order of their pockets, which a move in batches then keeps. */
  ids: string[];
  collectionIds: string[];
  trashed: number;
}

/** In id order, and before their collections, as every other writer of items does. */
export function lockItems(db: Db, items: Chosen): Promise<LockedItems> {
  const locked = items.select(['collectionId', 'trashedAt']).orderBy('id').forNoKeyUpdate();
  return db
    .selectFrom(locked.as('locked'))
    .select([
      sql<
        string[]
      >`coalesce(json_agg(id order by collection_id, (select pocket from pockets where item_id = id), id), '[]')`.as(
        'ids',
      ),
      sql<string[]>`coalesce(json_agg(distinct collection_id), '[]')`.as('collectionIds'),
      sql<number>`count(trashed_at)`.as('trashed'),
    ])
    .executeTakeFirstOrThrow();
}

/** Trashed ones too. */
export function lockCollections(
  db: Db,
  ownerId: string,
  ids: readonly string[],
): Promise<StoredCollection[]> {
  return db
    .selectFrom('collections')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function countVisibleItems(db: Db, viewerId: string, ids: readonly string[]): Promise<number> {
  const { count } = await db
    .selectFrom('items')
    .innerJoin('collections', 'collections.id', 'items.collectionId')
    .select(sql<number>`count(*)`.as('count'))
    .where(among(ids))
    .where(itemVisible({ viewerId }))
    .executeTakeFirstOrThrow();
  return count;
}

export async function whollySpareAmong(db: Db, ids: readonly string[]): Promise<Set<string>> {
  const rows = await db.selectFrom('items').select('id').where(among(ids)).where(isWhollySpare).execute();
  return new Set(rows.map(({ id }) => id));
}

export function summariseItems(db: Db, items: Chosen): Promise<SelectionSummary> {
  return db
    .with('chosen', () =>
      items
        .clearSelect()
        .select(['collectionId', 'category', 'quantity', 'tags', 'askingPriceCents'])
        .select(sql`greatest(quantity - (not ${isWhollySpare})::integer, 0)`.as('spares'))
        .where('trashedAt', 'is', null),
    )
    .selectNoFrom([
      sql<number>`(select count(*) from chosen)`.as('items'),
      sql<SelectionSummary['categories']>`array(select distinct category from chosen)`.as('categories'),
      sql<SelectionSummary['sources']>`to_json(array(select to_json(source) from (
        select id, visibility, count(*) as items, sum(quantity) as pieces,
          count(asking_price_cents) filter (where mode <> 'for_sale') as "hiddenPrices",
          count(*) filter (where spares > 0) as "withSpares", sum(spares) as spares
        from chosen join collections on id = collection_id group by id) source))`.as('sources'),
      sql<SelectionSummary['tags']>`to_json(array(select to_json(used) from (
        select tag, count(*) from chosen, unnest(tags) as tag
        group by tag order by count(*) desc, tag limit ${MAX_SUMMARY_TAGS}) used))`.as('tags'),
    ])
    .executeTakeFirstOrThrow();
}
