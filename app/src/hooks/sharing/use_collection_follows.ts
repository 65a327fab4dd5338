import { collectionRoutes, type Collection } from '@vitrine/domain/collections/collections';
import { sharingRoutes, type FollowedCollection } from '@vitrine/domain/social/sharing';
import { useEffect } from 'react';
import { useInstantChoice } from '@/hooks/people/use_instant_choice';
import { useApiMutation, useApiPages, useRefresh, type PagedQuery } from '@/hooks/use_api';
import { call } from '@/services/api/http';

/** A hidden collection that was opened by its follow alone still brings its key in its link. */
const keyIn = ({ shareUrl }: Collection): string | undefined => shareUrl?.split('?key=')[1];

export function useCollectionFollow(
  collection: Collection,
  linkKey = keyIn(collection),
): [following: boolean, toggle: () => void] {
  const { id, followedByMe } = collection;
  const refresh = useRefresh();
  const [following, choose] = useInstantChoice(`follow ${id}`, followedByMe, async (follow) => {
    await call(follow ? sharingRoutes.follow : sharingRoutes.unfollow, {
      params: { id },
      query: { key: linkKey },
    });
    await refresh(collectionRoutes.get, sharingRoutes.followed);
  });
  return [following, () => choose(!following)];
}

export function useRecordVisit({ id, followedByMe }: Collection, key?: string): void {
  const { mutate } = useApiMutation(sharingRoutes.visit, [sharingRoutes.followed]);
  useEffect(() => {
    if (followedByMe) mutate({ params: { id }, query: { key } });
  }, [mutate, id, key, followedByMe]);
}

export function useFollowedCollections(): PagedQuery<FollowedCollection> {
  return useApiPages(sharingRoutes.followed, {});
}
