import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import type { Change } from '../bulk/facts.ts';

export type StoredAction = Selectable<Tables['bulkActions']>;

export async function insertAction(
  db: Db,
  action: Insertable<Tables['bulkActions']>,
  batches: readonly Change[][],
): Promise<void> {
  await db.insertInto('bulkActions').values(action).execute();
  for (const [position, changes] of batches.entries()) {
    await db
      .insertInto('bulkBatches')
      .values({ actionId: action.id, position, changes: JSON.stringify(changes) })
      .execute();
  }
}

export function lockAction(
  db: Db,
  ownerId: string,
  id: string,
  since: Date,
): Promise<StoredAction | undefined> {
  return db
    .selectFrom('bulkActions')
    .selectAll()
    .where((eb) => eb.and({ id, ownerId }))
    .where('createdAt', '>', since)
    .forUpdate()
    .executeTakeFirst();
}

/** Marks the action as undone, and hands over what it changed. */
export async function takeChanges(db: Db, id: string): Promise<Change[]> {
  await db.updateTable('bulkActions').set({ undone: true }).where('id', '=', id).execute();
  const batches = await db
    .deleteFrom('bulkBatches')
    .where('actionId', '=', id)
    .returning('changes')
    .execute();
  return batches.flatMap((batch) => batch.changes);
}

export function listActions(
  db: Db,
  ownerId: string,
  since: Date,
  { after, take }: Slice<string>,
): Promise<Pick<StoredAction, 'id' | 'description' | 'undone' | 'createdAt'>[]> {
  const query = db
    .selectFrom('bulkActions')
    .select(['id', 'description', 'undone', 'createdAt'])
    .where('ownerId', '=', ownerId)
    .where('createdAt', '>', since)
    .orderBy('id', 'desc')
    .limit(take);
  return (after ? query.where('id', '<', after) : query).execute();
}

/** Takes erased items out of the journal, and with the last of its items an action, so that no Undo is offered. */
export async function forgetItems(db: Db, ownerId: string, ids: readonly string[]): Promise<void> {
  await sql`
    with erased as materialized (select unnest(${ids}::text[]) as id), rest as (
      select action_id, position, coalesce(json_agg(change) filter (where erased.id is null), '[]') as changes
      from bulk_actions join bulk_batches on action_id = bulk_actions.id, json_array_elements(changes) as change
      left join erased on erased.id = change ->> 'id'
      where owner_id = ${ownerId} group by action_id, position having count(erased.id) > 0
    )
    update bulk_batches batch set changes = rest.changes from rest
    where batch.action_id = rest.action_id and batch.position = rest.position`.execute(db);
  await sql`
    delete from bulk_actions
    where owner_id = ${ownerId} and not undone and pockets is null and merge::text = 'null'
      and not exists (select from bulk_batches where action_id = bulk_actions.id and changes::text <> '[]')
      and not exists (select from item_joins where action_id = bulk_actions.id and item_id <> all(${ids}::uuid[]))`.execute(
    db,
  );
}
