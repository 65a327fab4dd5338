import { addingRoutes, type SuggestedField } from '@vitrine/domain/collections/adding/adding';
import { collectionRoutes, type Collection } from '@vitrine/domain/collections/collections';
import { useMe } from '@/hooks/accounts/use_session';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { useApiMutation, useApiQuery, type ApiMutation } from '@/hooks/use_api';

export function useCreateCollection(): ApiMutation<typeof collectionRoutes.create> {
  return useApiMutation(collectionRoutes.create);
}

/** From the list of one's own, which is on the device even where the collection was never opened. */
export function useOwnCollection(id: string | undefined): Collection | undefined {
  return useCollectionsOf(useMe().id).data?.find((collection) => collection.id === id);
}

/** Fetched whole and narrowed on the device, so that typing waits for nothing and works offline. */
export function useEarlierValues(field: SuggestedField | null): string[] {
  return useApiQuery(addingRoutes.earlierValues, field && { params: { field } }).data?.values ?? [];
}
