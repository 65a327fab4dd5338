import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Hold } from './tables.ts';

type Pieces = Pick<Hold, 'itemId' | 'pieces'>;

export function holdsOn(db: Db, itemIds: string[]): Promise<Hold[]> {
  return db
    .selectFrom('holds')
    .selectAll()
    .where(sql<boolean>`item_id = any(${itemIds})`)
    .orderBy('itemId')
    .execute();
}

export async function placeHolds(db: Db, holds: Hold[]): Promise<void> {
  if (holds.length > 0) await db.insertInto('holds').values(holds).execute();
}

export function releaseHolds(db: Db, holderIds: string[]): Promise<Hold[]> {
  return db
    .deleteFrom('holds')
    .where(sql<boolean>`holder_id = any(${holderIds})`)
    .returningAll()
    .execute();
}

async function addPieces(db: Db, changes: Pieces[], sign: 1 | -1): Promise<void> {
  if (changes.length === 0) return;
  await sql`update items set quantity = quantity + change.pieces from (
      select item_id, sum(pieces) as pieces
      from unnest(${changes.map(({ itemId }) => itemId)}::uuid[], ${changes.map(({ pieces }) => sign * pieces)}::integer[]) as given (item_id, pieces)
      group by item_id
    ) change where items.id = change.item_id`.execute(db);
}

/** Ends the holds, and takes their pieces from the items. */
export async function takeHeldPieces(db: Db, holderIds: string[]): Promise<void> {
  await addPieces(db, await releaseHolds(db, holderIds), -1);
}

export function giveBackPieces(db: Db, returned: Pieces[]): Promise<void> {
  return addPieces(db, returned, 1);
}
