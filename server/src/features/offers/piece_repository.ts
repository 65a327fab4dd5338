import type { PieceFacts } from '@vitrine/domain/collections/item_facts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { itemInStock, textMatch } from '#features/collections/public.ts';
import { pieceFacts, type StoredListing } from '#features/listings/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { mediaLinks, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';

export interface PieceRow {
  itemId: string;
  ownerId: string;
  facts: PieceFacts;
  photoIds: string[];
  photos: MediaLink[];
  quantity: number;
  heldPieces: number;
  askingCents: number | null;
  wanted: boolean;
  listing: Pick<StoredListing, 'id' | 'type' | 'beingPurchased' | 'shippingCents'> | null;
}

const NOT_ASKED = sql<boolean>`false`;

const ofHoldingListing = <Value>(value: RawBuilder<Value>): RawBuilder<Value | null> => sql`(
  select ${value} from holds join listings on listings.id = holds.holder_id
  where holds.item_id = items.id and holds.holder_kind = 'listing')`;

/** Items in For Sale collections, which are always public. The caller checks that their owner is visible. */
function piecesForSale(
  db: Db,
  wanted: RawBuilder<boolean>,
): SelectQueryBuilder<Tables, 'items' | 'collections', PieceRow> {
  return db
    .selectFrom('items')
    .innerJoin('collections', 'collections.id', 'items.collectionId')
    .select(['items.id as itemId', 'items.ownerId', 'items.photoIds', 'items.quantity', 'items.heldPieces'])
    .select([
      pieceFacts.as('facts'),
      mediaLinks('items.photoIds').as('photos'),
      wanted.as('wanted'),
      sql<
        number | null
      >`coalesce(${ofHoldingListing(sql`listings.price_cents`)}, items.asking_price_cents)`.as('askingCents'),
      ofHoldingListing(
        sql<
          PieceRow['listing']
        >`json_build_object('id', listings.id, 'type', type, 'beingPurchased', being_purchased, 'shippingCents', shipping_cents)`,
      ).as('listing'),
    ])
    .where('collections.mode', '=', 'for_sale')
    .where('collections.trashedAt', 'is', null)
    .where(itemInStock);
}

/** By item, leaving out what is no longer for sale. */
export async function findPieces(
  db: Db,
  named: { itemId: string }[],
  wanted: RawBuilder<boolean> = NOT_ASKED,
): Promise<Map<string, PieceRow>> {
  const rows = await piecesForSale(db, wanted)
    .where(sql<boolean>`items.id = any(${named.map(({ itemId }) => itemId)})`)
    .execute();
  return new Map(rows.map((row) => [row.itemId, row]));
}

export type PieceKey = [wanted: boolean, itemId: string];

/** The wanted ones, and then the rest, each newest first. */
export async function pageOfPieces(
  db: Db,
  { ownerId, wanted, q }: { ownerId: string; wanted: RawBuilder<boolean>; q?: string },
  { after, take }: Slice<PieceKey>,
): Promise<PieceRow[]> {
  const rows: PieceRow[] = [];
  for (const part of after?.[0] === false ? [false] : [true, false]) {
    let query = piecesForSale(db, sql.lit(part))
      .where('items.ownerId', '=', ownerId)
      .where(part ? wanted : sql<boolean>`not ${wanted}`);
    if (after?.[0] === part) query = query.where('items.id', '<', after[1]);
    if (q) query = query.where(textMatch('items.searchText', q, { typos: false, ofItem: true }));
    rows.push(
      ...(await query
        .orderBy('items.id', 'desc')
        .limit(take - rows.length)
        .execute()),
    );
  }
  return rows;
}

/** The shipping fee of the seller's latest listing of each kind, the latest first. */
export async function latestFees(
  db: Db,
  sellerId: string,
): Promise<{ category: string; shippingCents: number }[]> {
  const { rows } = await sql<{ category: string; shippingCents: number }>`
    select category, (array_agg(shipping_cents order by created_at desc))[1] as shipping_cents from (
      select items.category, shipping_cents, listings.created_at from listings join items on items.id = item_id
      where seller_id = ${sellerId} and status <> 'draft' order by listings.created_at desc limit 200
    ) latest group by category order by max(created_at) desc`.execute(db);
  return rows;
}

/** In the order that checkout and listing take: listings, items, and then their collections. */
export async function lockPieces(db: Db, itemIds: string[]): Promise<void> {
  const listings = sql`select from listings where item_id = any(${itemIds}) and status = 'active' order by id for update`;
  await listings.execute(db);
  await sql`select from items where id = any(${itemIds}) order by id for update`.execute(db);
  await sql`select from collections where id in (select collection_id from items where id = any(${itemIds}))
    order by id for no key update`.execute(db);
  // For any that was made while this waited for its item.
  await listings.execute(db);
}
