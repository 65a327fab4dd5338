import { isDeepStrictEqual } from 'node:util';
import type { SaleFacts } from '@vitrine/domain/collections/sales';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { mediaLink, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { StoredCollection } from '../repository.ts';
import {
  FACT_SQL_TYPES,
  ITEM_FACTS,
  type IdentifiedFacts,
  type ItemFacts,
  type NewFacts,
  type OwnedItem,
} from '@vitrine/domain/collections/item_facts';

const PAGE = 250;
const FACT_COLUMNS = sql.join(ITEM_FACTS.map((fact) => sql.ref(fact)));
const GIVEN_FACTS = sql.raw(ITEM_FACTS.map((fact) => `given."${fact}"`).join());
const GIVEN_TYPES = sql.raw(ITEM_FACTS.map((fact) => `"${fact}" ${FACT_SQL_TYPES[fact]}`).join());

function given(items: readonly IdentifiedFacts[]): RawBuilder<unknown> {
  return sql`json_to_recordset(${JSON.stringify(items)}) as given (
    id uuid, "collectionId" uuid, "photoIds" uuid[], "fieldOrder" text[], ${GIVEN_TYPES}
  )`;
}

export function listOwnCollections(db: Db, ownerId: string): Promise<StoredCollection[]> {
  return db
    .selectFrom('collections')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('trashedAt', 'is', null)
    .orderBy('position')
    .orderBy('id')
    .execute();
}

/** A collection's items in the order of adding, a page at a time. Sold-out ones are included. It checks no access. */
export async function* pagesOfItems(
  db: Db,
  collectionId: string,
): AsyncGenerator<(OwnedItem & { updatedAt: Date; photo: MediaLink | null })[]> {
  const query = db
    .selectFrom('items')
    .select([...ITEM_FACTS, 'id', 'collectionId', 'photoIds', 'heldPieces', 'updatedAt'])
    .select(mediaLink('firstPhotoId').as('photo'))
    .crossJoinLateral(sql`(select photo_ids[1] as first_photo_id)`.as('first'))
    .where('collectionId', '=', collectionId)
    .where('trashedAt', 'is', null)
    .orderBy('id')
    .limit(PAGE);
  for (let page = await query.execute(); ;) {
    const last = page.at(-1);
    if (last) yield page;
    if (!last || page.length < PAGE) return;
    page = await query.where('id', '>', last.id).execute();
  }
}

export async function listOwnFieldNames(db: Db, collectionIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from items, jsonb_object_keys(private -> 'fields') as name
    where collection_id = any(${collectionIds}) and trashed_at is null
    group by name order by max(array_position(field_order, name)), name`.execute(db);
  return rows.map(({ name }) => name);
}

/** The sales and trades that were recorded by hand. */
export function listSalesIn(db: Db, collectionIds: string[]): Promise<(SaleFacts & { itemId: string })[]> {
  return db
    .selectFrom('itemSales as sale')
    .innerJoin('items', 'items.id', 'sale.itemId')
    .select(['itemId', 'kind', 'sale.quantity', 'soldOn', 'priceCents', 'currency', 'note'])
    .where(sql<boolean>`collection_id = any(${collectionIds})`)
    .where('trashedAt', 'is', null)
    .orderBy('sale.id')
    .execute();
}

/**
 * `beside` is another write for the same statement. `beforeTriggers` is evaluated once the rows and their index entries
 * are stored, which is most of the work, and before any trigger locks the collection.
 */
export async function insertItems(
  db: Db,
  ownerId: string,
  items: readonly NewFacts[],
  now: Date,
  {
    beside = sql`select`,
    beforeTriggers = sql`true`,
  }: { beside?: RawBuilder<unknown>; beforeTriggers?: RawBuilder<unknown> } = {},
): Promise<void> {
  await sql`
    with added as (
      insert into items (id, owner_id, collection_id, photo_ids, field_order, created_at, updated_at, ${FACT_COLUMNS})
      select id, ${ownerId}, "collectionId", coalesce("photoIds", '{}'), "fieldOrder", ${now}, ${now}, ${GIVEN_FACTS}
      from ${given(items.map((item) => ({ ...item, fieldOrder: Object.keys(item.private.fields ?? {}) })))}
      returning 1
    ), beside as (${beside})
    select ${beforeTriggers} from (select count(*) from added) items_stored, (select count(*) from beside) others_stored`.execute(
    db,
  );
}

/**
 * Until it has counted a new collection, PostgreSQL takes it for a few rows and reads them all for each page.
 * Only what lists are planned by is sampled, which is quick and leaves autovacuum due for the rest.
 */
export async function refreshItemStatistics(db: Db): Promise<void> {
  await sql`analyze (skip_locked) items (
    id, owner_id, collection_id, trashed_at, quantity, search_text, private_text
  )`.execute(db);
}

export type LockedFacts = IdentifiedFacts & { heldPieces: number; updatedAt: Date };

/** Those of the items that are not in the trash. */
export function lockFacts(db: Db, ownerId: string, ids: string[]): Promise<LockedFacts[]> {
  return db
    .selectFrom('items')
    .select([...ITEM_FACTS, 'id', 'heldPieces', 'updatedAt'])
    .where(sql<boolean>`id = any(${ids})`)
    .where('ownerId', '=', ownerId)
    .where('trashedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Only the facts that differ are named, since PostgreSQL works out again every key that rests on a named one. */
export async function updateFacts(
  db: Db,
  steps: readonly { before: ItemFacts; after: IdentifiedFacts }[],
  now: Date,
): Promise<void> {
  const assignments = ITEM_FACTS.filter((fact) =>
    steps.some(({ before, after }) => !isDeepStrictEqual(before[fact], after[fact])),
  ).map((fact) => sql`${sql.ref(fact)} = given.${sql.raw(`"${fact}"`)}`);
  await sql`update items set ${sql.join([sql`updated_at = ${now}`, ...assignments])}
    from ${given(steps.map(({ after }) => after))} where items.id = given.id`.execute(db);
}

export function lockLiveItems(
  db: Db,
  ownerId: string,
  ids: string[],
): Promise<{ id: string; collectionId: string; title: string; heldPieces: number }[]> {
  return db
    .selectFrom('items')
    .select(['id', 'collectionId', 'title', 'heldPieces'])
    .where(sql<boolean>`id = any(${ids})`)
    .where('ownerId', '=', ownerId)
    .where('trashedAt', 'is', null)
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function countLiveItems(db: Db, collectionId: string): Promise<number> {
  const { count } = await db
    .selectFrom('items')
    .select(sql<number>`count(*)`.as('count'))
    .where('collectionId', '=', collectionId)
    .where('trashedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

export async function markTrashed(db: Db, ids: string[], now: Date): Promise<void> {
  await db
    .updateTable('items')
    .set({ trashedAt: now })
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

/** For a row of `items` under this name: the pieces that sales and trades have taken from it. */
export function piecesSoldOf(item: string): RawBuilder<number> {
  const id = sql.ref(`${item}.id`);
  return sql`((select coalesce(sum(quantity), 0) from item_sales where item_id = ${id}) + (
    select coalesce(sum(line.quantity), 0) from order_lines line join orders on orders.id = order_id
    where line.item_id = ${id} and line.refund_cents is null and (status in ('paid', 'disputed', 'delivered') or tracking is not null)))`;
}
