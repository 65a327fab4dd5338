import type { FollowSide } from '@vitrine/domain/social/people';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { UserRow, UserSummaryRow } from '#features/accounts/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { mediaLink } from '#platform/database/media_links_sql.ts';
import type { Slice } from '#platform/http/paging.ts';
import { personVisible } from './visibility_sql.ts';

export type PersonRow = UserRow & { followerCount: number; followingCount: number; followedByMe: boolean };

/** Everyone whom the viewer may see, with what `personView` needs. */
export function visiblePeople(
  db: Db,
  viewerId: string | null,
): SelectQueryBuilder<Tables, 'users', PersonRow> {
  return db
    .selectFrom('users')
    .selectAll('users')
    .select([
      mediaLink('users.avatarId').as('avatar'),
      sql<number>`(select count(*) from follows where followee_id = users.id and ${personVisible(null, 'followerId')})`.as(
        'followerCount',
      ),
      sql<number>`(select count(*) from follows where follower_id = users.id and ${personVisible(null, 'followeeId')})`.as(
        'followingCount',
      ),
      sql<boolean>`exists (select from follows where follower_id = ${viewerId} and followee_id = users.id)`.as(
        'followedByMe',
      ),
    ])
    .where(personVisible(viewerId, 'users.id'));
}

export function findPerson(db: Db, viewerId: string | null, id: string): Promise<PersonRow | undefined> {
  return visiblePeople(db, viewerId).where('users.id', '=', id).executeTakeFirst();
}

export async function isPersonVisible(db: Db, viewerId: string | null, id: string): Promise<boolean> {
  const row = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .where(personVisible(viewerId, 'users.id'))
    .executeTakeFirst();
  return row !== undefined;
}

export function listFollows(
  db: Db,
  viewerId: string | null,
  userId: string,
  side: FollowSide,
  { after, take }: Slice<string>,
): Promise<PersonRow[]> {
  const [own, other] =
    side === 'followers'
      ? (['link.followeeId', 'link.followerId'] as const)
      : (['link.followerId', 'link.followeeId'] as const);
  return visiblePeople(db, viewerId)
    .innerJoin('follows as link', other, 'users.id')
    .where(own, '=', userId)
    .$if(after !== undefined, (query) => query.where(other, '<', after ?? ''))
    .orderBy(other, 'desc')
    .limit(take)
    .execute();
}

/** Makes a follow and a block between the same two people take turns. */
export async function lockPair(db: Db, one: string, other: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${[one, other].sort().join()}, 0))`.execute(db);
}

/** False when it was there already. */
export async function insertFollow(db: Db, follow: Tables['follows']): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('follows')
    .values(follow)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

export async function deleteFollow(db: Db, followerId: string, followeeId: string): Promise<void> {
  await db
    .deleteFrom('follows')
    .where((eb) => eb.and({ followerId, followeeId }))
    .execute();
}

/** Does nothing for an id that is nobody's, so that a block reveals nothing. */
export async function insertBlock(
  db: Db,
  { blockerId, blockedId, createdAt }: Tables['blocks'],
): Promise<void> {
  await sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    select ${blockerId}, id, ${createdAt} from users where id = ${blockedId} on conflict do nothing`.execute(
    db,
  );
}

export async function deleteBlock(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();
}

/** Handles only: a block hides the rest of a profile, also from the one who made it. */
export function listBlocked(
  db: Db,
  blockerId: string,
  { after, take }: Slice<string>,
): Promise<UserSummaryRow[]> {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.handle', 'users.handle as displayName', sql<null>`null`.as('avatar')])
    .where('blockerId', '=', blockerId)
    .where(personVisible(null, 'users.id'))
    .$if(after !== undefined, (query) => query.where('blockedId', '<', after ?? ''))
    .orderBy('blockedId', 'desc')
    .limit(take)
    .execute();
}
