import type { Placement } from '@vitrine/domain/collections/pocket_rules';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { PocketChange } from './tables.ts';

const LAST_INTEGER = 2 ** 31 - 1;

const filled = (collectionId: string): RawBuilder<unknown> =>
  sql`select item_id, pocket from pockets where collection_id = ${collectionId} and pocket is not null`;

/** In order, with both ends. */
export async function placedBetween(
  db: Db,
  collectionId: string,
  first = 0,
  last = LAST_INTEGER,
): Promise<Placement[]> {
  const query = sql<Placement>`${filled(collectionId)} and pocket between ${first} and ${last} order by pocket`;
  return (await query.execute(db)).rows;
}

/** Where these moves' items are now, and what is in the pockets that they name. */
export async function placedAround(
  db: Db,
  collectionId: string,
  moves: readonly Placement[],
): Promise<Placement[]> {
  // The offset makes it look items up by id, even where statistics take the collection for a small one.
  const { rows } = await sql<Placement>`
    select item_id, pocket from (select * from pockets where item_id = any(${moves.map(({ itemId }) => itemId)}::uuid[]) offset 0) named
    where collection_id = ${collectionId} and pocket is not null
    union ${filled(collectionId)} and pocket = any(${moves.map(({ pocket }) => pocket)}::integer[])`.execute(
    db,
  );
  return rows;
}

export async function writePockets(db: Db, changes: readonly PocketChange[]): Promise<void> {
  await sql`update pockets set pocket = next.pocket
    from unnest(${changes.map(([itemId]) => itemId)}::uuid[], ${changes.map(([, , after]) => after)}::integer[]) as next (item_id, pocket)
    where pockets.item_id = next.item_id`.execute(db);
}

/** What is in a run of pockets, with the nearest item beyond each end. */
export async function idsAround(
  db: Db,
  collectionId: string,
  first: number,
  last: number,
): Promise<string[]> {
  const { rows } = await sql<Placement>`
    (${filled(collectionId)} and pocket < ${first} order by pocket desc limit 1)
    union all (${filled(collectionId)} and pocket between ${first} and ${last})
    union all (${filled(collectionId)} and pocket > ${last} order by pocket limit 1)`.execute(db);
  return rows.map(({ itemId }) => itemId);
}
