import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import { piecesSoldOf } from '../importing/repository.ts';
import { NOTED_DAY } from './recording_repository.ts';

export interface LaterPieces {
  itemId: string;
  /** Without it, today. */
  on?: string;
  pieces: number;
}

export async function insertLaterPieces(db: Db, lots: readonly LaterPieces[], now: Date): Promise<void> {
  if (lots.length === 0) return;
  await sql`insert into later_pieces (item_id, as_of, pieces, noted_at)
    select *, ${now} from json_to_recordset(${JSON.stringify(lots)}) as given ("itemId" uuid, "on" date, pieces integer)`.execute(
    db,
  );
}

/** The last to come are the first to go. With `toId`, they keep their day in that item. */
export async function takeLaterPieces(
  db: Db,
  takings: readonly { fromId: string; toId?: string; pieces: number }[],
): Promise<void> {
  if (takings.length === 0) return;
  await sql`
    with lots as (
      select item_id, position, noted_at, as_of, lot.pieces, "toId",
        least(lot.pieces, taking.pieces + lot.pieces - sum(lot.pieces) over last_first) as taken
      from json_to_recordset(${JSON.stringify(takings)}) as taking ("fromId" uuid, "toId" uuid, pieces integer)
      join later_pieces lot on item_id = "fromId"
      window last_first as (partition by item_id order by ${NOTED_DAY} desc, position desc)
    ), emptied as (
      delete from later_pieces lot using lots
      where (lot.item_id, lot.position) = (lots.item_id, lots.position) and taken = lots.pieces
    ), lessened as (
      update later_pieces lot set pieces = lots.pieces - taken from lots
      where (lot.item_id, lot.position) = (lots.item_id, lots.position) and taken between 1 and lots.pieces - 1
    )
    insert into later_pieces (item_id, noted_at, as_of, pieces)
    select "toId", noted_at, as_of, taken from lots where "toId" is not null and taken > 0`.execute(db);
}

/** Pieces that go into their twin keep the day that they came. Call it before their sales follow them. */
export async function carryLaterPieces(db: Db, joinIds: readonly string[]): Promise<void> {
  await sql`
    insert into later_pieces (item_id, join_id, noted_at, as_of, pieces)
    select joined.item_id, id, lot.* from item_joins joined join items using (id), lateral (
      select created_at as noted_at, nullif(least(
          case when private ->> 'acquiredOn' >= '0001' then (private ->> 'acquiredOn')::date else created_at::date end,
          (select min(as_of) from item_values where item_id = items.id)), created_at::date) as as_of,
        joined.pieces + ${piecesSoldOf('items')} - (select coalesce(sum(pieces), 0) from later_pieces where item_id = items.id) as pieces
      union all select noted_at, as_of, pieces from later_pieces where item_id = items.id
    ) lot where id = any(${joinIds}::uuid[]) and lot.pieces > 0`.execute(db);
}

export function listLaterPiecesIn(db: Db, collectionIds: readonly string[]): Promise<LaterPieces[]> {
  return db
    .selectFrom('laterPieces')
    .innerJoin('items', 'items.id', 'itemId')
    .select(['itemId', NOTED_DAY.as('on'), 'pieces'])
    .where(sql<boolean>`collection_id = any(${collectionIds})`)
    .where('trashedAt', 'is', null)
    .orderBy('laterPieces.position')
    .execute();
}
