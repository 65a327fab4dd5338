import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Mode, ViewQuery } from '../collections/collections.ts';
import { Id, IdParams, pageOf, PageQuery, text, Timestamp } from '../core/common.ts';
import { Item } from '../collections/items.ts';
import { Attachment, MediaKind, MediaUrl } from '../core/media.ts';
import { defineRoutes } from '../core/route.ts';
import { CommentPreview } from './comments.ts';

export const POST_LIMITS = { caption: 500, photos: 10, taggedItems: 10, shownPickups: 12 } as const;

export const TaggedItem = Item.pick({ id: true, title: true, category: true, tags: true, photoUrls: true });
export type TaggedItem = z.infer<typeof TaggedItem>;

/** What one Public collection gained within an hour, and still shows. */
export const Pickups = z.object({
  collectionId: Id,
  name: z.string(),
  mode: Mode,
  count: z.int(),
  /** The owner's progress, counting what the viewer may see. */
  set: z.object({ id: Id, name: z.string(), owned: z.int(), total: z.int() }).optional(),
  /** Those that the viewer wants, then the newest. `/posts/:id/items` lists them all. */
  items: z.array(
    Item.pick({
      id: true,
      title: true,
      category: true,
      details: true,
      photoUrls: true,
      placeholders: true,
    }).extend({ wanted: z.boolean() }),
  ),
});
export type Pickups = z.infer<typeof Pickups>;

export const Post = z.object({
  id: Id,
  authorId: Id,
  author: UserSummary,
  caption: z.string(),
  media: z.array(Attachment),
  /** Only those that the viewer may see, as for `taggedCollection`. */
  taggedItemIds: z.array(Id),
  taggedItems: z.array(TaggedItem),
  /** The collection that was tagged, or else that of the first tagged item. */
  taggedCollection: z.object({ id: Id, name: z.string(), category: Item.shape.category }).nullable(),
  pickups: Pickups.optional(),
  ...CommentPreview.shape,
  likeCount: z.int(),
  likedByMe: z.boolean(),
  createdAt: Timestamp,
});
export type Post = z.infer<typeof Post>;

export const NewPost = z
  .object({
    caption: text(POST_LIMITS.caption).default(''),
    media: z
      .array(z.object({ url: MediaUrl, kind: MediaKind }))
      .max(POST_LIMITS.photos, `Use at most ${POST_LIMITS.photos} photos.`)
      .refine(
        (media) => media.length < 2 || media.every(({ kind }) => kind === 'photo'),
        'A post takes photos, or one video.',
      )
      .default([]),
    taggedItemIds: z
      .array(Id)
      .max(POST_LIMITS.taggedItems, `Tag at most ${POST_LIMITS.taggedItems} items.`)
      .transform((ids) => [...new Set(ids)])
      .default([]),
    taggedCollectionId: Id.nullish(),
  })
  .refine(({ caption, media }) => caption !== '' || media.length > 0, 'Add a photo, a video or a caption.');
export type NewPost = z.output<typeof NewPost>;

const onePost = { access: 'member', params: IdParams } as const;

export const postRoutes = defineRoutes('posts', {
  create: {
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post',
    access: 'member',
    body: NewPost,
    response: Post,
    status: 201,
  },
  feed: {
    method: 'GET',
    path: '/feed',
    summary: "The caller's posts, with the posts and pickups of what they follow, newest first",
    access: 'member',
    query: PageQuery,
    response: pageOf(Post),
  },
  ofUser: {
    method: 'GET',
    path: '/users/:id/posts',
    summary: "A collector's posts, newest first",
    access: 'member',
    params: IdParams,
    query: PageQuery.extend({ as: ViewQuery.shape.as }),
    response: pageOf(Post),
  },
  get: { ...onePost, method: 'GET', path: '/posts/:id', summary: 'A post', response: Post },
  pickups: {
    ...onePost,
    method: 'GET',
    path: '/posts/:id/items',
    summary: 'Every item on a pickups card, newest first',
    query: PageQuery,
    response: pageOf(Item),
  },
  delete: { ...onePost, method: 'DELETE', path: '/posts/:id', summary: 'Delete a post' },
  like: { ...onePost, method: 'PUT', path: '/posts/:id/like', summary: 'Like a post' },
  unlike: { ...onePost, method: 'DELETE', path: '/posts/:id/like', summary: 'Take back a like' },
});
