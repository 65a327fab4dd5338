import { z } from 'zod';
import { ViewQuery } from '../collections/collections.ts';
import { UserSummary } from '../core/accounts.ts';
import { Id, IdParams, pageOf, PageQuery, requiredText, Timestamp } from '../core/common.ts';
import type { SubjectKind } from '../core/notification_kinds.ts';
import { defineRoutes } from '../core/route.ts';

export const COMMENT_LIMITS = { text: 1000, mentions: 10, perHour: 120 } as const;

/** Not the middle of an email address or a URL, and not the start of a longer word. */
const MENTION = /((?<![\p{L}\p{N}_@/])@\w{3,20}(?![\p{L}\p{N}_@]))/u;

/** The text in order, cut around its mentions. Handles are in lower case. */
export function splitMentions(text: string): { text: string; handle?: string }[] {
  return text
    .split(MENTION)
    .map((part, index) => ({ text: part, handle: index % 2 ? part.slice(1).toLowerCase() : undefined }));
}

export function mentionedHandles(text: string): string[] {
  return [...new Set(splitMentions(text).flatMap(({ handle }) => handle ?? []))];
}

export const Comment = z.object({
  id: Id,
  authorId: Id,
  author: UserSummary,
  /** The comment that opens its thread, if it is a reply. */
  parentId: Id.nullable(),
  text: z.string(),
  /** Those named in the text whom the viewer may see. */
  mentions: z.array(UserSummary.pick({ id: true, handle: true })),
  createdAt: Timestamp,
});
export type Comment = z.infer<typeof Comment>;

export const NewComment = z.object({
  text: requiredText(COMMENT_LIMITS.text, 'Write something first.').refine(
    (text) => mentionedHandles(text).length <= COMMENT_LIMITS.mentions,
    `Mention at most ${COMMENT_LIMITS.mentions} people.`,
  ),
  /** The comment that it answers. An answer to a reply joins the same thread. */
  parentId: Id.nullish(),
});
export type NewComment = z.output<typeof NewComment>;

export const CommentPreview = z.object({
  commentCount: z.int(),
  /** The start of the newest one that is not a reply. */
  latestComment: z.object({ handle: z.string(), text: z.string() }).nullable(),
});
export type CommentPreview = z.infer<typeof CommentPreview>;

export const CommentSummary = CommentPreview.extend({
  ownerId: Id,
  title: z.string(),
  photoUrl: z.string().nullable(),
  /** Closing a collection's comments closes those of its items and pickups too. */
  closed: z.enum(['here', 'with_collection']).nullable(),
});
export type CommentSummary = z.infer<typeof CommentSummary>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The routes' types are inferred from their schemas.
function routesOn(subject: SubjectKind) {
  const path = `/${subject}s/:id/comments`;
  const read = { method: 'GET', access: subject === 'post' ? 'member' : 'anyone', params: IdParams } as const;
  const write = { access: 'member', params: IdParams } as const;
  return defineRoutes('comments', {
    list: {
      ...read,
      path,
      summary: `The ${subject}'s comments, oldest first, each followed by its replies`,
      query: PageQuery.extend(ViewQuery.shape),
      response: pageOf(Comment),
    },
    summary: {
      ...read,
      path: `${path}/summary`,
      summary: `How many comments the ${subject} has, and whether it takes more`,
      query: ViewQuery,
      response: CommentSummary,
    },
    create: {
      ...write,
      method: 'POST',
      path,
      summary: `Comment on the ${subject}`,
      query: ViewQuery.pick({ key: true }),
      body: NewComment,
      response: Comment,
      status: 201,
    },
    close: {
      ...write,
      method: 'PUT',
      path: `${path}/closed`,
      summary: `Stop new comments on your ${subject}`,
    },
    reopen: {
      ...write,
      method: 'DELETE',
      path: `${path}/closed`,
      summary: `Allow comments on your ${subject} again`,
    },
  });
}

export const commentRoutes = {
  item: routesOn('item'),
  collection: routesOn('collection'),
  post: routesOn('post'),
  ...defineRoutes('comments', {
    delete: {
      method: 'DELETE',
      path: '/comments/:id',
      summary: 'Delete a comment that you wrote or that is on something of yours, with its replies',
      access: 'member',
      params: IdParams,
    },
  }),
};
