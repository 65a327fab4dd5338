import { sql } from 'kysely';
import type { Peer } from '#adapters/live_relay.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { viewerCount } from './repository.ts';

/** False for someone who was watching already. */
export async function upsertViewer(db: Db, viewer: Tables['liveViewers']): Promise<boolean> {
  const { isNew } = await db
    .insertInto('liveViewers')
    .values(viewer)
    .onConflict((conflict) =>
      conflict.columns(['liveId', 'userId']).doUpdateSet({ absentAt: viewer.absentAt }),
    )
    .returning(sql<boolean>`xmax = 0`.as('isNew'))
    .executeTakeFirstOrThrow();
  return isNew;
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
