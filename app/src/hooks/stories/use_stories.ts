import type { UseQueryResult } from '@tanstack/react-query';
import { storyRoutes, type StoryGroup } from '@vitrine/domain/social/stories';
import { useApiMutation, useApiPages, useApiQuery, type ApiMutation, type PagedQuery } from '@/hooks/use_api';

/** What was cached may have expired since. */
export function unexpired({ stories }: StoryGroup): StoryGroup['stories'] {
  return stories.filter((story) => Date.parse(story.expiresAt) > Date.now());
}

export function useStoryTray(): PagedQuery<StoryGroup> {
  return useApiPages(storyRoutes.tray, {}, { refetchInterval: 60_000 });
}

export function useStoriesOf(id: string): UseQueryResult<StoryGroup> {
  return useApiQuery(storyRoutes.ofUser, { params: { id } }, { staleTime: 0 });
}

export function useCreateStory(): ApiMutation<typeof storyRoutes.create> {
  return useApiMutation(storyRoutes.create);
}

export function useMarkSeen(): ApiMutation<typeof storyRoutes.markSeen> {
  return useApiMutation(storyRoutes.markSeen, [storyRoutes.tray]);
}

export function useDeleteStory(): ApiMutation<typeof storyRoutes.delete> {
  return useApiMutation(storyRoutes.delete);
}
