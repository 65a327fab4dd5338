import type { ViewQuery } from '@vitrine/domain/collections/collections';
import { favouriteRoutes } from '@vitrine/domain/collections/favourites';
import type { Item } from '@vitrine/domain/collections/items';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation, useApiQuery } from '@/hooks/use_api';
import { useCollection } from './use_collections';

const NONE: Item[] = [];

export function useFavourites(id: string, as?: ViewQuery['as']): Item[] {
  return useApiQuery(favouriteRoutes.ofUser, { params: { id }, query: { as } }).data?.items ?? NONE;
}

/** For one's own item. */
export function useFavourite({
  id,
  ownerId,
  collectionId,
}: Item): [isFavourite: boolean, toggle: () => void] {
  const isFavourite = useFavourites(ownerId).some((item) => item.id === id);
  const isPublic = useCollection(collectionId).data?.visibility === 'community';
  const add = useApiMutation(favouriteRoutes.add, [favouriteRoutes.ofUser]);
  const remove = useApiMutation(favouriteRoutes.remove, [favouriteRoutes.ofUser]);
  const added = isPublic
    ? 'Added to the top of your profile'
    : 'Added. Others will see it only if its collection is made Public.';
  const [request, done] = isFavourite ? [remove, 'Removed from your favourites'] : [add, added];
  return [
    isFavourite,
    () => void request.mutateAsync({ params: { id } }).then(() => announceSaved(done), announceError),
  ];
}
