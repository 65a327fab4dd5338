import type { EntryLabel } from '@vitrine/domain/checklists/checklists';
import type { Category } from '@vitrine/domain/core/categories';
import { sql, type Updateable } from 'kysely';
import { itemInStock } from '#features/collections/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { shelvesOf } from '../checklist_sql.ts';
import type { Heading } from '../tables.ts';

/** Their makers cannot drop a revision until the caller's transaction ends. */
export async function lockChecklists(db: Db, ids: readonly string[]): Promise<void> {
  await sql`select from checklists where id = any(${ids}::uuid[]) order by id for no key update`.execute(db);
}

/** Resolves to how many sets the user then tracks. */
export async function insertTrackers(db: Db, userId: string, ids: readonly string[]): Promise<number> {
  await sql`insert into checklist_trackers (user_id, checklist_id, revision)
    select ${userId}, id, revision from checklists where id = any(${ids}::uuid[]) on conflict do nothing`.execute(
    db,
  );
  const theirs = db.selectFrom('checklistTrackers').where('userId', '=', userId);
  return (await theirs.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow()).count;
}

export async function updateTracker(
  db: Db,
  userId: string,
  checklistId: string,
  changes: Updateable<Tables['checklistTrackers']>,
): Promise<void> {
  await db
    .updateTable('checklistTrackers')
    .set(changes)
    .where((eb) => eb.and({ userId, checklistId }))
    .execute();
}

/** Resolves to the ids of the checklists. */
export async function deleteTrackers(
  db: Db,
  which: { userId: string; checklistId?: string },
): Promise<string[]> {
  const rows = await db
    .deleteFrom('checklistTrackers')
    .where((eb) => eb.and(which))
    .returning('checklistId')
    .execute();
  return rows.map(({ checklistId }) => checklistId);
}

export function findHeading(db: Db, checklistId: string, revision: number): Promise<Heading | undefined> {
  return db
    .selectFrom('checklistRevisions')
    .selectAll()
    .where((eb) => eb.and({ checklistId, revision }))
    .executeTakeFirst();
}

/** The entries that one revision has and another lacks. */
export function listEntriesOnlyIn(
  db: Db,
  checklistId: string,
  revision: number,
  other: number,
): Promise<EntryLabel[]> {
  return db
    .selectFrom('checklistEntries')
    .select(['number', 'name', 'variant'])
    .where('checklistId', '=', checklistId)
    .where(
      sql<boolean>`int4range(since, until) @> ${revision}::integer and not int4range(since, until) @> ${other}::integer`,
    )
    .orderBy('position')
    .execute();
}

export interface NamedSet {
  pieceSet: string;
  name: string;
  category: Category;
  year: number | null;
  items: number;
  numbers: number[];
}

/** The sets that a collector's items name, year by year. */
export async function listNamedSets(db: Db, ownerId: string): Promise<NamedSet[]> {
  const { rows } = await sql<NamedSet>`
    select piece_set, category, year, count(*) as items,
      min(coalesce(details ->> 'set', details ->> 'series', details ->> 'line') collate "C") as name,
      coalesce(json_agg(piece_number::integer) filter (where piece_number ~ '^[0-9]{1,4}$'), '[]') as numbers
    from items
    where owner_id = ${ownerId} and piece_set <> '' and ${itemInStock} and collection_id = any(${shelvesOf({ viewerId: ownerId }, ownerId)})
    group by piece_set, category, year`.execute(db);
  return rows;
}
