import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Id, IdParams, pageOf, PageQuery, Timestamp } from '../core/common.ts';
import { Attachment, MediaKind, MediaUrl } from '../core/media.ts';
import { defineRoutes } from '../core/route.ts';

export const STORY_HOURS = 24;
export const STORY_VIDEO_SECONDS = 15;

export const Story = Attachment.omit({ url: true }).extend({
  id: Id,
  authorId: Id,
  mediaUrl: z.string(),
  seenByMe: z.boolean(),
  createdAt: Timestamp,
  expiresAt: Timestamp,
});
export type Story = z.infer<typeof Story>;

/** One person's stories, oldest first. */
export const StoryGroup = z.object({ author: UserSummary, stories: z.array(Story) });
export type StoryGroup = z.infer<typeof StoryGroup>;

export const NewStory = z.object({ mediaUrl: MediaUrl, kind: MediaKind });
export type NewStory = z.output<typeof NewStory>;

export const storyRoutes = defineRoutes('stories', {
  create: {
    method: 'POST',
    path: '/stories',
    summary: 'Share a story for 24 hours',
    access: 'member',
    body: NewStory,
    response: Story,
    status: 201,
  },
  tray: {
    method: 'GET',
    path: '/stories',
    summary: 'The stories of the caller and of the people they follow, by author, latest first',
    access: 'member',
    query: PageQuery,
    response: pageOf(StoryGroup),
  },
  ofUser: {
    method: 'GET',
    path: '/users/:id/stories',
    summary: "A collector's stories",
    access: 'member',
    params: IdParams,
    response: StoryGroup,
  },
  markSeen: {
    method: 'PUT',
    path: '/stories/:id/seen',
    summary: 'Mark a story as seen',
    access: 'member',
    params: IdParams,
  },
  delete: {
    method: 'DELETE',
    path: '/stories/:id',
    summary: 'Delete a story',
    access: 'member',
    params: IdParams,
  },
});
