import type { Priced } from '@vitrine/domain/collections/price_rules';
import { sql, type Expression } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { among } from '../bulk/selection_repository.ts';

export interface PricedItem extends Priced {
  id: string;
  title: string;
  listing: (NonNullable<Priced['listing']> & { id: string }) | null;
}

const HELD_BY_LISTINGS = sql`holds join listings on listings.id = holds.holder_id and holds.holder_kind = 'listing'`;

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
        from ${HELD_BY_LISTINGS} where holds.item_id = items.id
      ) end as listing
    from items where ${Array.isArray(which) ? among(which) : sql`items.id in ${which}`} order by id`.execute(
    db,
  );
  return rows;
}
