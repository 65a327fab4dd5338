import { useQueryClient, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import type { Item } from '@vitrine/domain/collections/items';
import type { Page } from '@vitrine/domain/core/common';
import { postRoutes, type Post } from '@vitrine/domain/social/posts';
import { announce } from '@/hooks/feedback';
import { useInstantChoice } from '@/hooks/people/use_instant_choice';
import { useApiMutation, useApiPages, useApiQuery, type ApiMutation, type PagedQuery } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';
import { useRefreshOnFocus } from '@/hooks/use_refresh_on_focus';
import { call } from '@/services/api/http';

const query = { limit: 20 };
const ON_HOME = ['posts', 'stories', 'live', 'discover', 'notifications'] as const;

export function useFeed(): PagedQuery<Post> {
  useRefreshOnFocus(ON_HOME);
  return useApiPages(postRoutes.feed, { query });
}

export function usePostsOf(id: string, as?: 'visitor'): PagedQuery<Post> {
  return useApiPages(postRoutes.ofUser, { params: { id }, query: { ...query, as } });
}

export function usePost(id: string): UseQueryResult<Post> {
  return useApiQuery(postRoutes.get, { params: { id } });
}

export function usePickedUp(id: string): PagedQuery<Item> {
  return useApiPages(postRoutes.pickups, { params: { id } });
}

export function useCreatePost(): ApiMutation<typeof postRoutes.create> {
  return useApiMutation(postRoutes.create);
}

/** Asks first, and resolves to whether it was deleted. */
export function useDeletePost({ id, pickups }: Post): () => Promise<boolean> {
  const deletion = useApiMutation(postRoutes.delete);
  return async () => {
    if (
      !(await confirm({
        title: `Delete this ${pickups ? 'card' : 'post'}?`,
        message: `${pickups ? 'Its likes and comments go too. The pieces stay in your collection. ' : ''}This cannot be undone.`,
        action: 'Delete',
        danger: true,
      }))
    )
      return false;
    await deletion.mutateAsync({ params: { id } });
    announce(pickups ? 'Card deleted.' : 'Post deleted.');
    return true;
  };
}

/** A saved like changes the post in every cached list, so that none is read again. */
export function useLike({ id, likedByMe }: Post): [liked: boolean, setLiked: (liked: boolean) => void] {
  const client = useQueryClient();
  return useInstantChoice(`post ${id}`, likedByMe, async (liked) => {
    await call(liked ? postRoutes.like : postRoutes.unlike, { params: { id } });
    const change = (post: Post): Post => (post.id === id ? withLike(post, liked) : post);
    client.setQueriesData<Post | InfiniteData<Page<Post>>>({ queryKey: ['posts'] }, (data) => {
      if (!data || !('pages' in data)) return data && change(data);
      return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(change) })) };
    });
  });
}

export function withLike(post: Post, liked: boolean): Post {
  return { ...post, likedByMe: liked, likeCount: post.likeCount + Number(liked) - Number(post.likedByMe) };
}
