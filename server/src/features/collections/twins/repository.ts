import { sql, type RawBuilder } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { StoredItem } from '../items/repository.ts';
import type { Join } from './tables.ts';

const COMPARED = [
  'id',
  'collectionId',
  'title',
  'category',
  'year',
  'details',
  'condition',
  'grade',
  'quantity',
  'heldPieces',
  'tags',
  'photoIds',
  'askingPriceCents',
] as const;

export interface Lookalike extends Pick<StoredItem, (typeof COMPARED)[number]> {
  rootId: string;
  forSale: boolean;
  /** Shared by those that agree in all that SQL compares. */
  groupId: string;
}

const ROOT = sql`coalesce(item_splits.root_id, items.id)`;

async function lookalikes(
  db: Db,
  among: RawBuilder<unknown>,
  alsoSharing: RawBuilder<unknown>,
): Promise<Lookalike[]> {
  const { rows } = await sql<Lookalike>`
    select ${sql.join(COMPARED.map((column) => sql.ref(`items.${column}`)))}, root_id, group_id,
      (select mode = 'for_sale' from collections where id = items.collection_id) as for_sale
    from (
      select items.id, ${ROOT} as root_id, count(*) over alike as members, first_value(items.id) over alike as group_id
      from items left join item_splits on item_splits.item_id = items.id
      where ${among} and trashed_at is null and quantity > 0
      window alike as (partition by piece_name, piece_number, ${alsoSharing},
        collection_id, category, condition, grade, year, barcode, notes, private)
    ) grouped join items using (id) where members > 1 order by id`.execute(db);
  return rows;
}

export function lookalikesIn(db: Db, collectionId: string): Promise<Lookalike[]> {
  return lookalikes(db, sql`collection_id = ${collectionId}`, sql`owner_id`);
}

/** Among these items and all that were split from the same ones. */
export function lookalikesOfKin(db: Db, ids: readonly string[]): Promise<Lookalike[]> {
  const kin = sql`array(
    with roots as (
      select root_id from item_splits where item_id = any(${ids}::uuid[])
      union select root_id from item_splits where root_id = any(${ids}::uuid[])
    )
    select root_id from roots union select item_id from item_splits join roots using (root_id))`;
  return lookalikes(db, sql`items.id = any(${kin})`, ROOT);
}

/** The emptied items count as having left the trash at `expiredAt`, which hides them from every read. */
export async function writeJoins(
  db: Db,
  joins: readonly Join[],
  { actionId, now, expiredAt }: { actionId: string | null; now: Date; expiredAt: Date },
): Promise<void> {
  await sql`
    with joined as (
      insert into item_joins (id, item_id, root_id, pieces, gained, action_id)
      select *, ${actionId} from json_to_recordset(${JSON.stringify(joins)})
        as given (id uuid, "itemId" uuid, "rootId" uuid, pieces integer, gained json)
      returning *
    ), emptied as (
      update items set quantity = 0, trashed_at = ${expiredAt} where id = any(array(select id from joined))
    )
    update items set quantity = quantity + gain.pieces, updated_at = ${now},
      tags = tags || array(select json_array_elements_text(gained -> 'tags') from unnest(gains) gained),
      photo_ids = photo_ids || array(select json_array_elements_text(gained -> 'photoIds')::uuid from unnest(gains) gained),
      asking_price_cents = coalesce(asking_price_cents, gain.price)
    from (
      select item_id, sum(pieces) as pieces, array_agg(gained) as gains, max((gained ->> 'askingPriceCents')::bigint) as price
      from joined group by item_id
    ) gain where items.id = gain.item_id`.execute(db);
}

export interface StandingJoin extends Join {
  /** What the twin can give back: it keeps one piece, and those that are held. */
  free: number;
}

export async function joinsOfAction(db: Db, actionId: string): Promise<StandingJoin[]> {
  const { rows } = await sql<StandingJoin>`
    select joined.*, case when twin.trashed_at is null then twin.quantity - greatest(twin.held_pieces, 1) else 0 end as free
    from item_joins joined join items twin on twin.id = joined.item_id join items emptied on emptied.id = joined.id
    where action_id = ${actionId} order by joined.id`.execute(db);
  return rows;
}

/** Each comes back beside its twin, wherever that is by now, so that nobody new sees it. */
export async function writePartings(db: Db, joins: readonly Join[], now: Date): Promise<void> {
  const without = (
    column: string,
    gain: string,
  ): RawBuilder<unknown> => sql`case when held_pieces > 0 then ${sql.ref(column)} else
    array(select entry from unnest(${sql.ref(column)}) entry where not jsonb_path_query_array(gains, ${`$[*].${gain}[*]`}) ? entry::text) end`;
  await sql`
    with parted as (
      select * from json_to_recordset(${JSON.stringify(joins)}) as given (id uuid, "itemId" uuid, pieces integer, gained jsonb)
    ), forgotten as (
      delete from item_joins where id = any(array(select id from parted))
    ), back as (
      update items set quantity = parted.pieces, trashed_at = null,
        collection_id = (select collection_id from items twin where twin.id = parted."itemId")
      from parted where items.id = parted.id
    )
    update items set quantity = quantity - loss.pieces, updated_at = ${now},
      tags = ${without('tags', 'tags')}, photo_ids = ${without('photoIds', 'photoIds')},
      asking_price_cents = nullif(asking_price_cents, loss.price)
    from (
      select "itemId", sum(pieces) as pieces, jsonb_agg(gained) as gains, max((gained ->> 'askingPriceCents')::bigint) as price
      from parted group by 1
    ) loss where items.id = loss."itemId"`.execute(db);
}

/** For a row of `items`: its pieces are in its twin. */
export const wentIntoTwin = sql<boolean>`exists (select from item_joins where item_joins.id = items.id)`;

/** The emptied items that went into these, or that no Undo can bring back any more. */
export async function lockEmptied(
  db: Db,
  which: { into: readonly string[] } | { expiredBy: Date },
): Promise<{ id: string; ownerId: string }[]> {
  const chosen =
    'into' in which
      ? sql`item_id = any(${which.into}::uuid[])`
      : sql`trashed_at <= ${which.expiredBy} and action_id is null limit 1000`;
  const { rows } = await sql<{ id: string; ownerId: string }>`
    select id, owner_id from items join item_joins using (id) where ${chosen} for update of items skip locked`.execute(
    db,
  );
  return rows;
}
