import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@vitrine/domain/common';
import { postRoutes, type Post } from '@vitrine/domain/posts';
import { useCallback } from 'react';
import { announce, announceError } from '@/hooks/feedback';
import { useApiMutation, useApiPages, useApiQuery, type ApiMutation, type PagedQuery } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';
import { call } from '@/services/http';

const query = { limit: 20 };

/** Home stays mounted under other screens, so it catches up whenever it comes back into view. */
export function useFeed(): PagedQuery<Post> {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      for (const area of ['posts', 'stories', 'live'])
        void client.refetchQueries({ queryKey: [area], type: 'active' }, { cancelRefetch: false });
    }, [client]),
  );
  return useApiPages(postRoutes.feed, { query });
}

export function usePostsOf(id: string): PagedQuery<Post> {
  return useApiPages(postRoutes.ofUser, { params: { id }, query });
}

export function usePost(id: string): UseQueryResult<Post> {
  return useApiQuery(postRoutes.get, { params: { id } });
}

export function useCreatePost(): ApiMutation<typeof postRoutes.create> {
  return useApiMutation(postRoutes.create);
}

/** Asks first, and resolves to whether it was deleted. */
export function useDeletePost(id: string): () => Promise<boolean> {
  const deletion = useApiMutation(postRoutes.delete);
  return async () => {
    if (
      !(await confirm({
        title: 'Delete this post?',
        message: 'This cannot be undone.',
        action: 'Delete',
        danger: true,
      }))
    )
      return false;
    await deletion.mutateAsync({ params: { id } });
    announce('Post deleted.');
    return true;
  };
}

/** The heart changes at once in every list, and changes back if the server refuses. */
export function useToggleLike(post: Post): () => void {
  const client = useQueryClient();
  function show(shown: Post): void {
    const swap = (cached: Post): Post => (cached.id === shown.id ? shown : cached);
    client.setQueriesData<Post | InfiniteData<Page<Post>>>({ queryKey: ['posts'] }, (data) => {
      if (!data || !('pages' in data)) return data && swap(data);
      return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(swap) })) };
    });
  }
  return () => {
    const likedByMe = !post.likedByMe;
    show({ ...post, likedByMe, likeCount: post.likeCount + (likedByMe ? 1 : -1) });
    call(likedByMe ? postRoutes.like : postRoutes.unlike, { params: { id: post.id } }).catch((error) => {
      show(post);
      announceError(error);
    });
  };
}
