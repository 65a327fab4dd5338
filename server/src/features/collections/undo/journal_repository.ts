import type { Insertable, Selectable } from 'kysely';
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
