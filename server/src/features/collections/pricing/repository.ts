import type { Priced } from '@vitrine/domain/collections/price_rules';
import { sql, type Expression } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { among } from '../bulk/selection_repository.ts';

export interface PricedItem extends Priced {
  id: string;
  title: string;
  listing: (NonNullable<Priced['listing']> & { id: string }) | null;
}

/** A listing that an accepted offer took over counts too, since it returns if the deal lapses. */
const HELD_BY_LISTINGS = sql`holds join listings on listings.id = case holds.holder_kind when 'listing' then holds.holder_id else (
  select line.listing_id from orders join order_lines line on line.order_id = orders.id
  where orders.offer_id = holds.holder_id and line.item_id = holds.item_id) end`;

/** Until the commit, no checkout can start at the old price. */
export async function lockListingsOf(db: Db, itemIds: readonly string[]): Promise<void> {
  await sql`select from ${HELD_BY_LISTINGS} where holds.item_id = any(${itemIds}::uuid[])
    order by listings.id for update of listings`.execute(db);
}

export async function readPrices(db: Db, which: Expression<unknown> | string[]): Promise<PricedItem[]> {
  const { rows } = await sql<PricedItem>`
    select id, title, asking_price_cents as asking_cents, value_key as value_cents, private ->> 'currency' as value_currency,
      quantity > 0 and (select mode = 'for_sale' from collections where id = items.collection_id) as for_sale,
      case when held_pieces > 0 then (
        select json_build_object('id', listings.id, 'priceCents', price_cents, 'shippingCents', shipping_cents,
          'currency', currency, 'beingPurchased', being_purchased)
        from ${HELD_BY_LISTINGS} where holds.item_id = items.id order by holds.holder_kind, listings.id limit 1
      ) end as listing
    from items where ${Array.isArray(which) ? among(which) : sql`items.id in ${which}`} order by id`.execute(
    db,
  );
  return rows;
}
