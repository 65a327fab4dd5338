import { collectionRoutes, type Collection } from '@vitrine/domain/collections/collections';
import { sharingRoutes, type FollowedCollection } from '@vitrine/domain/social/sharing';
import { useEffect } from 'react';
import { announce, announceError } from '@/hooks/feedback';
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
  async function save(follow: boolean): Promise<void> {
    await call(follow ? sharingRoutes.follow : sharingRoutes.unfollow, {
      params: { id },
      query: { key: linkKey },
    });
    // The follow may have been the only way in, and this is the last moment at which the key is at hand.
    if (!follow && collection.visibility === 'link')
      announce('Unfollowed. You will need its link to get back in.', {
        label: 'Undo',
        onPress: () => void save(true).catch(announceError),
      });
    await refresh(collectionRoutes.get, sharingRoutes.followed);
  }
  const [following, choose] = useInstantChoice(`follow ${id}`, followedByMe, save);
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
