import { identityOf, type Described } from '@vitrine/domain/collections/identity';
import { nameKey } from '@vitrine/domain/collections/identity_keys';
import type { WantTerms } from '@vitrine/domain/market/wants';
import { sql, type Selectable } from 'kysely';
import { checklistsFor, entryInList } from '#features/checklists/public.ts';
import type { Recount } from '#features/collections/public.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { isDue } from '#platform/database/due_sql.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import type { NewWantRow } from './tables.ts';
import { goodEnough, showsWants } from './wanted_sql.ts';

const COLUMNS = [
  'id',
  'title',
  'category',
  'year',
  'details',
  'maxCents',
  'leastCondition',
  'note',
  'sortKey',
  'createdAt',
] as const;
export type WantRow = Pick<Selectable<Tables['wants']>, (typeof COLUMNS)[number]>;
export type WantKey = [sortKey: string, id: string];

async function insertKeys(db: Db, ids: string[]): Promise<void> {
  await sql`insert into want_keys (key, user_id, want_id)
    select want_key(coalesce(set_key, ''), number, piece_name), user_id, id
    from wants left join unnest(set_keys) set_key on true,
      unnest(array[piece_number] || case when by_name then array[''] end) number
    where id = any(${ids}::uuid[]) on conflict do nothing`.execute(db);
}

/** A piece that is already wanted is passed over, and one whose want has closed is wanted again. Resolves to the ids. */
export async function insertWants(
  db: Db,
  userId: string,
  wants: readonly NewWantRow[],
  now: Date,
): Promise<string[]> {
  const distinct = [...new Map(wants.map((want) => [want.identity, want])).values()];
  const { rows } = await sql<{ id: string }>`
    insert into wants (
      id, title, category, year, details, max_cents, least_condition, note, set_keys, bare_key, piece_game, piece_year,
      piece_number, piece_name, piece_variant, other_variants, piece_language, by_name, identity, user_id, created_at)
    select *, ${userId}, ${now} from json_to_recordset(${JSON.stringify(distinct)}) as given (
      id uuid, title text, category text, year integer, details jsonb, "maxCents" bigint, "leastCondition" text, note text,
      "setKeys" text[], "bareKey" text, "pieceGame" text, "pieceYear" integer, "pieceNumber" text, "pieceName" text,
      "pieceVariant" text, "otherVariants" text[], "pieceLanguage" text, "byName" boolean, identity text)
    on conflict (user_id, identity) do update set closed_at = null, closed_by = null, untold = false,
      max_cents = excluded.max_cents, least_condition = excluded.least_condition, note = excluded.note
    where wants.closed_at is not null returning id`.execute(db);
  const ids = rows.map(({ id }) => id);
  await insertKeys(db, ids);
  return ids;
}

/** The wants for entries of these checklists take on all the names of their set. */
export async function respellWants(db: Db, userId: string, checklistIds: readonly string[]): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    update wants set set_keys = list.set_keys, bare_key = list.bare_key from ${checklistsFor(userId)}
    where list.id = any(${checklistIds}::uuid[]) and wants.user_id = ${userId} and wants.category = list.category
      and wants.set_keys[1] = any(list.set_keys) and wants.set_keys <> list.set_keys
      and wants.set_keys[1] is distinct from list.bare_key and coalesce(wants.piece_year = list.piece_year, true)
      and exists (select from checklist_entries entry where ${entryInList} and entry.piece_number = wants.piece_number
        and want_names(wants, entry.piece_name) offset 0)
    returning wants.id`.execute(db);
  await insertKeys(
    db,
    rows.map(({ id }) => id),
  );
}

export async function countOpenWants(db: Db, userId: string): Promise<number> {
  const open = db.selectFrom('wants').where('userId', '=', userId).where('closedAt', 'is', null);
  return (await open.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow()).count;
}

export function listWants(
  db: Db,
  userId: string,
  state: 'open' | 'closed',
  { after, take }: Slice<WantKey>,
): Promise<WantRow[]> {
  return db
    .selectFrom('wants')
    .select(COLUMNS)
    .where('userId', '=', userId)
    .where('closedAt', state === 'open' ? 'is' : 'is not', null)
    .where(after ? sql<boolean>`(sort_key, id) > (${after[0]}, ${after[1]})` : sql<boolean>`true`)
    .orderBy('sortKey')
    .orderBy('id')
    .limit(take)
    .execute();
}

export function updateTerms(
  db: Db,
  which: { userId: string; id?: string; identity?: string },
  { maxCents, leastCondition, note }: WantTerms,
): Promise<WantRow | undefined> {
  return db
    .updateTable('wants')
    .set({ maxCents, leastCondition, note, userId: which.userId })
    .where((eb) => eb.and(which))
    .returning(COLUMNS)
    .executeTakeFirst();
}

/** Resolves to how many there were. */
export async function deleteWants(db: Db, userId: string, ids: readonly string[]): Promise<number> {
  const { numAffectedRows } =
    await sql`delete from wants where user_id = ${userId} and id = any(${ids}::uuid[])`.execute(db);
  return Number(numAffectedRows);
}

export async function reopenWants(db: Db, userId: string, ids: readonly string[]): Promise<void> {
  await sql`update wants set closed_at = null, closed_by = null, untold = false
    where user_id = ${userId} and id = any(${ids}::uuid[])`.execute(db);
}

/** A want that a raised quantity has just closed notes the count before, and reopens once the item is back at it. */
export async function followRecounts(db: Db, recounts: readonly Recount[]): Promise<void> {
  const closed = sql`json_to_recordset(${JSON.stringify(recounts)}) as recount (id uuid, "from" integer, "to" integer)
    where user_id = (select owner_id from items where id = ${recounts[0]?.id}) and closed_at is not null and closed_by = recount.id`;
  await sql`update wants set closed_above = "from" from ${closed} and closed_at = now() and "to" > "from"`.execute(
    db,
  );
  await sql`update wants set closed_at = null, closed_by = null, untold = false from ${closed} and "to" <= closed_above`.execute(
    db,
  );
}

/** Their week starts now, by the server's clock. */
export async function claimUntold(
  db: Db,
  now: Date,
): Promise<{ id: string; userId: string; title: string }[]> {
  return db
    .updateTable('wants')
    .set({ untold: false, closedAt: now })
    .where(sql<boolean>`id = any(array(select id from wants where untold for update skip locked))`)
    .returning(['id', 'userId', 'title'])
    .execute();
}

export async function deleteClosedBefore(db: Db, time: Date): Promise<number> {
  const old = db
    .deleteFrom('wants')
    .where(isDue('wants', 'closedAt', time, 2000))
    .where('untold', '=', false);
  return Number((await old.executeTakeFirstOrThrow()).numDeletedRows);
}

export function findWantMetBy(db: Db, userId: string, itemId: string): Promise<WantRow | undefined> {
  const met = sql<string>`(select want.id from items, wants_met_by(items, ${userId}) want where items.id = ${itemId} limit 1)`;
  return db.selectFrom('wants').select(COLUMNS).where('id', '=', met).executeTakeFirst();
}

/** Neither the viewer nor the item's owner. */
export async function countPublicWanters(db: Db, viewerId: string, itemId: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(distinct want.user_id) from items, wants_met_by(items, null) want
    where items.id = ${itemId} and want.user_id not in (${viewerId}, items.owner_id)
      and ${goodEnough} and ${showsWants} and ${personVisible(viewerId, 'want.userId')}`.execute(db);
  return rows[0]?.count ?? 0;
}

/** For each piece, whether it would meet one of the user's open wants. */
export async function areWanted(db: Db, userId: string, pieces: readonly Described[]): Promise<boolean[]> {
  const asItems = pieces.map(({ title = '', category, year, details = {} }) => {
    const { set, number } = identityOf({ title, details });
    return {
      title,
      category,
      year,
      details,
      piece_set: set,
      piece_number: number,
      piece_name: nameKey(title),
    };
  });
  const { rows } = await sql<{ wanted: boolean }>`
    select exists (select from jsonb_populate_record(null::items, piece) item, wants_met_by(item, ${userId})) as wanted
    from jsonb_array_elements(${JSON.stringify(asItems)}) with ordinality as given (piece, turn) order by turn`.execute(
    db,
  );
  return rows.map(({ wanted }) => wanted);
}
