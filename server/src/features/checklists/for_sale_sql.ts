import { sql, type RawBuilder } from 'kysely';
import { collectionVisible, itemInStock } from '#features/collections/public.ts';

/** The active listing of a row of `items`, as `listing`. */
export const joinListing = sql`left join lateral (
  select id, type, present_cents from listings where items.held_pieces > 0 and item_id = items.id and status = 'active' limit 1
) listing on true`;

export const salePrice = sql<number | null>`coalesce(listing.present_cents, items.asking_price_cents)`;

/** Whether the viewer could get a row of `items`, joined with its `listing`: it is For Sale, and not all promised. */
export function onSaleTo(viewerId: string | null): RawBuilder<boolean> {
  return sql`(${itemInStock} and (items.quantity > items.held_pieces or listing.id is not null) and (
    select collections.mode = 'for_sale' and ${collectionVisible({ viewerId, listed: true })}
    from collections where collections.id = items.collection_id))`;
}

/**
 * A query for what others sell of one piece, as `item_id, seller_id, cents, buy_now_id`. `piece` and `set` name the rows
 * that have its keys. It reads only items with those keys, so its cost does not grow with the market.
 */
export function offersOf(
  viewerId: string | null,
  piece: string,
  set: string,
  fits: RawBuilder<boolean>,
): RawBuilder<unknown> {
  const [keys, number] = [sql.ref(`${set}.setKeys`), sql.ref(`${piece}.pieceNumber`)];
  const numbered = sql`(${keys} <> '{}' and ${number} <> '')`;
  const named = sql`items.piece_name = ${sql.ref(`${piece}.pieceName`)}`;
  const found = (byIndex: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select items.id as item_id, items.owner_id as seller_id, ${salePrice} as cents,
      case when listing.type = 'buy_now' then listing.id end as buy_now_id
    from items ${joinListing}
    where ${byIndex} and items.owner_id is distinct from ${viewerId} and ${fits} and ${onSaleTo(viewerId)} offset 0)`;
  return sql`
    ${found(sql`${numbered} and items.piece_set = any(${keys}) and items.piece_set <> '' and items.piece_number = ${number}`)}
    union all ${found(sql`${numbered} and ${sql.ref(`${piece}.byName`)} and ${named} and items.piece_number = ''`)}
    union all ${found(sql`not ${numbered} and ${named}`)}`;
}
