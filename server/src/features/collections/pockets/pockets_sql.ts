import { sql } from 'kysely';

/** The pocket of a row of `items`. */
export const itemPocket = sql<number | null>`(select pocket from pockets where pockets.item_id = items.id)`;

/** How many pockets a row of `collections` uses, gaps included. */
export const pocketCount = sql<number>`(
  select coalesce(max(pocket) + 1, 0) from pockets where pockets.collection_id = collections.id)`;
