import { sql, type SelectQueryBuilder } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { attachment, type AttachmentRow } from '#features/media/public.ts';
import { personVisible } from '#features/people/public.ts';
import { followedBy } from '#features/posts/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';
import { notSetAside } from '#platform/database/due_sql.ts';

export type StoryRow = Tables['stories'] & { media: AttachmentRow; seenByMe: boolean };

export interface AuthorRow {
  /** Their latest story. */
  id: string;
  author: UserSummaryRow;
}

function currentStories(db: Db, viewerId: string, now: Date): SelectQueryBuilder<Tables, 'stories', object> {
  return db
    .selectFrom('stories')
    .where('expiresAt', '>', now)
    .where(personVisible(viewerId, 'stories.authorId'));
}

/** Oldest first. */
export function listStories(
  db: Db,
  viewerId: string,
  now: Date,
  by: 'id' | 'authorId',
  ids: string[],
): Promise<StoryRow[]> {
  return currentStories(db, viewerId, now)
    .selectAll('stories')
    .select([
      attachment('stories.mediaId').as('media'),
      sql<boolean>`exists (select from story_views where story_id = stories.id and user_id = ${viewerId})`.as(
        'seenByMe',
      ),
    ])
    .where(sql<boolean>`${sql.ref(by)} = any(${ids}::uuid[])`)
    .orderBy('id')
    .execute();
}

export function listTrayAuthors(
  db: Db,
  viewerId: string,
  now: Date,
  { after, take }: Slice<string>,
): Promise<AuthorRow[]> {
  const latest = currentStories(db, viewerId, now)
    .where(sql<boolean>`(author_id = ${viewerId} or ${followedBy(viewerId, 'stories.authorId')})`)
    .distinctOn('authorId')
    .select(['id', 'authorId'])
    .orderBy('authorId')
    .orderBy('id', 'desc');
  const latestFirst = db
    .selectFrom(latest.as('latest'))
    .select(['id', userSummary('latest.authorId').as('author')])
    .orderBy('id', 'desc')
    .limit(take);
  return (after ? latestFirst.where('id', '<', after) : latestFirst).execute();
}

export async function insertStory(db: Db, story: Tables['stories']): Promise<void> {
  await db.insertInto('stories').values(story).execute();
}

/** Does nothing for a story that was deleted meanwhile. */
export async function insertView(db: Db, { storyId, userId }: Tables['storyViews']): Promise<void> {
  await sql`insert into story_views (story_id, user_id)
    select id, ${userId} from stories where id = ${storyId} for key share on conflict do nothing`.execute(db);
}

export function lockExpired(db: Db, now: Date, setAside: string[]): Promise<{ id: string }[]> {
  return db
    .selectFrom('stories')
    .select('id')
    .where('expiresAt', '<=', now)
    .where(notSetAside('id', setAside))
    .limit(100)
    .forUpdate()
    .skipLocked()
    .execute();
}

export function deleteStory(db: Db, id: string): Promise<Tables['stories'] | undefined> {
  return db.deleteFrom('stories').where('id', '=', id).returningAll().executeTakeFirst();
}
