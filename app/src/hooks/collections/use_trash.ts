import { bulkRoutes } from '@vitrine/domain/bulk';
import { trashRoutes, type TrashEntry } from '@vitrine/domain/trash';
import { useApiMutation, useApiPages, type PagedQuery } from '@/hooks/use_api';

export function useTrash(): PagedQuery<TrashEntry> {
  return useApiPages(trashRoutes.list, {});
}

export function useRestore(): (entry: TrashEntry) => Promise<unknown> {
  const items = useApiMutation(bulkRoutes.apply);
  const collection = useApiMutation(trashRoutes.restoreCollection);
  return ({ id, kind }) =>
    kind === 'item'
      ? items.mutateAsync({ body: { action: 'restore', ids: [id] } })
      : collection.mutateAsync({ params: { id } });
}
