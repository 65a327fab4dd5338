import { sql, type SelectQueryBuilder } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { personVisible } from '#features/people/public.ts';
import { followedBy } from '#features/posts/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import { notSetAside } from '#platform/database/due_sql.ts';

export type LiveRow = Tables['lives'] & { host: UserSummaryRow; viewerCount: number };

export const viewerCount = sql<number>`(select count(*) from live_viewers where live_id = lives.id)`;

function visibleLives(db: Db, viewerId: string | null): SelectQueryBuilder<Tables, 'lives', LiveRow> {
  return db
    .selectFrom('lives')
    .selectAll('lives')
    .select([userSummary('lives.hostId').as('host'), viewerCount.as('viewerCount')])
    .where(personVisible(viewerId, 'lives.hostId'));
}

export function findLive(db: Db, viewerId: string | null, id: string): Promise<LiveRow | undefined> {
  return visibleLives(db, viewerId).where('lives.id', '=', id).executeTakeFirst();
}

export function listFollowedLives(
  db: Db,
  viewerId: string,
  { after, take }: Slice<string>,
): Promise<LiveRow[]> {
  const latestFirst = visibleLives(db, viewerId)
    .where('status', '=', 'live')
    .where(followedBy(viewerId, 'lives.hostId'))
    .orderBy('lives.id', 'desc')
    .limit(take);
  return (after ? latestFirst.where('lives.id', '<', after) : latestFirst).execute();
}

export async function insertLive(db: Db, live: Tables['lives']): Promise<void> {
  await db.insertInto('lives').values(live).execute();
}

export async function runningLiveOf(db: Db, hostId: string): Promise<string | undefined> {
  return (
    await db
      .selectFrom('lives')
      .select('id')
      .where((eb) => eb.and({ hostId, status: 'live' }))
      .executeTakeFirst()
  )?.id;
}

export function lockAbandoned(db: Db, now: Date, setAside: string[]): Promise<{ id: string }[]> {
  return db
    .selectFrom('lives')
    .select('id')
    .where('status', '=', 'live')
    .where('absentAt', '<=', now)
    .where(notSetAside('id', setAside))
    .limit(100)
    .forUpdate()
    .skipLocked()
    .execute();
}

export function updateLive(
  db: Db,
  id: string,
  changes: Partial<Tables['lives']>,
): Promise<{ hostId: string } | undefined> {
  return db.updateTable('lives').set(changes).where('id', '=', id).returning('hostId').executeTakeFirst();
}

export async function deleteLive(db: Db, id: string): Promise<void> {
  await db.deleteFrom('lives').where('id', '=', id).execute();
}

export async function listFollowerIds(db: Db, hostId: string): Promise<string[]> {
  const rows = await db.selectFrom('follows').select('followerId').where('followeeId', '=', hostId).execute();
  return rows.map((row) => row.followerId);
}

export async function listRunningIds(db: Db, ids: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('lives')
    .select('id')
    .where('id', 'in', ids)
    .where('status', '=', 'live')
    .execute();
  return rows.map((row) => row.id);
}
