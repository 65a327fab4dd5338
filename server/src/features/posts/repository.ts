import type { CommentPreview } from '@vitrine/domain/social/comments';
import type { Post, TaggedItem } from '@vitrine/domain/social/posts';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { collectionVisible, itemVisible } from '#features/collections/public.ts';
import { attachments, type AttachmentRow } from '#features/media/public.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { mediaLinks, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Slice } from '#platform/http/paging.ts';
import { commentPreview } from './comment_sql.ts';
import { pickupsOfPost, type PickupsRow } from './pickup_repository.ts';
import { postVisible } from './visibility_sql.ts';

export interface PostRow extends Pick<Tables['posts'], 'id' | 'authorId' | 'caption' | 'createdAt'> {
  author: UserSummaryRow;
  media: AttachmentRow[];
  items: (Omit<TaggedItem, 'photoUrls'> & { photos: MediaLink[]; collection: Post['taggedCollection'] })[];
  collection: Post['taggedCollection'];
  pickups: PickupsRow | null;
  comments: CommentPreview;
  likeCount: number;
  likedByMe: boolean;
}

const collectionJson = sql`json_build_object('id', collections.id, 'name', collections.name, 'category', collections.category)`;

/** What is tagged is shown as `tagViewerId` may see it. */
function visiblePosts(
  db: Db,
  viewerId: string,
  tagViewerId: string | null = viewerId,
): SelectQueryBuilder<Tables, 'posts', PostRow> {
  const likes = sql`from post_likes where post_id = posts.id`;
  return db
    .selectFrom('posts')
    .select(['posts.id', 'authorId', 'caption', 'posts.createdAt'])
    .select([
      userSummary('posts.authorId').as('author'),
      attachments('posts.mediaIds').as('media'),
      sql<PostRow['items']>`to_json(array(
        select json_build_object('id', items.id, 'title', items.title, 'category', items.category, 'tags', items.tags,
          'photos', ${mediaLinks(sql`items.photo_ids[1:1]`)}, 'collection', ${collectionJson})
        from items join collections on collections.id = items.collection_id
        where items.id = any(posts.tagged_item_ids) and ${itemVisible({ viewerId: tagViewerId })}
        order by array_position(posts.tagged_item_ids, items.id)
      ))`.as('items'),
      sql<PostRow['collection']>`(
        select ${collectionJson} from collections where collections.id = posts.tagged_collection_id and ${collectionVisible({ viewerId: tagViewerId })}
      )`.as('collection'),
      pickupsOfPost(viewerId).as('pickups'),
      commentPreview(viewerId, 'post', sql.ref('posts.id')).as('comments'),
      sql<number>`(select count(*) ${likes} and ${personVisible(viewerId, 'postLikes.userId')}
        and ${personVisible(sql.ref('posts.authorId'), 'postLikes.userId')})`.as('likeCount'),
      sql<boolean>`exists (select ${likes} and user_id = ${viewerId})`.as('likedByMe'),
    ])
    .where(postVisible(viewerId));
}

export function findPosts(db: Db, viewerId: string, ids: string[]): Promise<PostRow[]> {
  return visiblePosts(db, viewerId)
    .where(sql<boolean>`posts.id = any(${ids})`)
    .orderBy('posts.id', 'desc')
    .execute();
}

/** What one author wrote, without their pickups. */
export function listPosts(
  db: Db,
  viewerId: string,
  authorId: string,
  { after, take }: Slice<string>,
  tagViewerId?: string | null,
): Promise<PostRow[]> {
  const newestFirst = visiblePosts(db, viewerId, tagViewerId)
    .where('authorId', '=', authorId)
    .where('pickupsCollectionId', 'is', null)
    .orderBy('posts.id', 'desc')
    .limit(take);
  return (after ? newestFirst.where('posts.id', '<', after) : newestFirst).execute();
}

export async function insertPost(db: Db, post: Insertable<Tables['posts']>): Promise<void> {
  await db.insertInto('posts').values(post).execute();
}

export function deletePost(
  db: Db,
  id: string,
): Promise<{ authorId: string; mediaIds: string[] } | undefined> {
  return db.deleteFrom('posts').where('id', '=', id).returning(['authorId', 'mediaIds']).executeTakeFirst();
}

/** Does nothing for a post that was deleted meanwhile. */
export async function insertLike(db: Db, { postId, userId }: Tables['postLikes']): Promise<void> {
  await sql`insert into post_likes (post_id, user_id)
    select id, ${userId} from posts where id = ${postId} for key share on conflict do nothing`.execute(db);
}

export async function deleteLike(db: Db, like: Tables['postLikes']): Promise<void> {
  await db
    .deleteFrom('postLikes')
    .where((eb) => eb.and(like))
    .execute();
}
