import { sql } from 'kysely';
import type { Peer } from '#adapters/live_relay.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import { viewerCount } from './repository.ts';

/** Gives a place, or keeps it, for those who may watch a running live. Its host gets none. */
export async function seatViewers(
  db: Db,
  liveId: string,
  userIds: string[],
  absentAt: Date,
): Promise<{ userId: string; isNew: boolean }[]> {
  const { rows } = await sql<{ userId: string; isNew: boolean }>`
    with running as (select id, host_id from lives where id = ${liveId} and status = 'live' for share)
    insert into live_viewers (live_id, user_id, absent_at)
    select running.id, users.id, ${absentAt} from running, users
    where users.id = any(${userIds}::uuid[]) and users.id <> host_id and ${personVisible(sql.ref('users.id'), 'running.hostId')}
    order by users.id
    on conflict (live_id, user_id) do update set absent_at = excluded.absent_at
    returning user_id, xmax = 0 as is_new`.execute(db);
  return rows;
}

export function deleteViewers(db: Db, which: Partial<Peer>): Promise<Peer[]> {
  return db
    .deleteFrom('liveViewers')
    .where((eb) => eb.and(which))
    .returning(['liveId', 'userId'])
    .execute();
}

export function deleteAbsentViewers(db: Db, now: Date): Promise<Peer[]> {
  return db.deleteFrom('liveViewers').where('absentAt', '<=', now).returning(['liveId', 'userId']).execute();
}

export function recountViewers(
  db: Db,
  id: string,
): Promise<{ viewerCount: number; viewerPeak: number } | undefined> {
  return db
    .updateTable('lives')
    .set({ viewerPeak: sql`greatest(viewer_peak, ${viewerCount})` })
    .where('id', '=', id)
    .returning(['viewerPeak', viewerCount.as('viewerCount')])
    .executeTakeFirst();
}

/** The host and the viewers, less those who are hidden from `speakerId`. */
export async function listAudience(db: Db, liveId: string, speakerId: string | null): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from (
      select user_id as id from live_viewers where live_id = ${liveId} union select host_id from lives where id = ${liveId}
    ) present where ${personVisible(speakerId, 'present.id')}`.execute(db);
  return rows.map((row) => row.id);
}
