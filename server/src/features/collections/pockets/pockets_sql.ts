import { sql, type RawBuilder } from 'kysely';

/** The pocket of a row of `items`. */
export const itemPocket = sql<number | null>`(select pocket from pockets where pockets.item_id = items.id)`;

/** How many pockets a row of `collections` uses, gaps included. */
export const pocketCount = sql<number>`(
  select coalesce(max(pocket) + 1, 0) from pockets where pockets.collection_id = collections.id)`;

/** For the `returning` of an insert into `items`. Without it, a trigger gives the pocket after the statement. */
export function takePocket(asked: number | null): RawBuilder<number> {
  return sql`take_pocket(items.id, items.collection_id, ${asked})`;
}
