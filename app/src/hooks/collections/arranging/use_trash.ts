import type { UseQueryResult } from '@tanstack/react-query';
import {
  trashRoutes,
  type TrashCounts,
  type TrashEntry,
  type TrashFilters,
  type TrashKind,
} from '@vitrine/domain/collections/trash';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation, useApiPages, useApiQuery, type PagedQuery } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';

export function useTrash(kind: TrashKind | undefined, filters: TrashFilters): PagedQuery<TrashEntry> {
  return useApiPages(trashRoutes.list, kind ? { query: { ...filters, kind } } : null, { keepPrevious: true });
}

export function useTrashCounts(filters: TrashFilters): UseQueryResult<TrashCounts> {
  return useApiQuery(trashRoutes.count, { query: filters }, { keepPrevious: true });
}

export function confirmErasing(what: string): Promise<boolean> {
  return confirm({
    title: `Delete ${what} for good?`,
    message: 'Photos and details go too. This cannot be undone.',
    action: 'Delete for good',
    danger: true,
  });
}

export function useTrashedCollections(): Record<'restore' | 'erase', (entry: TrashEntry) => void> {
  const restore = useApiMutation(trashRoutes.restoreCollection);
  const erase = useApiMutation(trashRoutes.eraseCollection);
  return {
    restore: ({ id, name }) =>
      void restore
        .mutateAsync({ params: { id } })
        .then(() => announceSaved(`Restored ${name}`), announceError),
    erase: ({ id, name }) =>
      void erase
        .mutateAsync({ params: { id } })
        .then(() => announceSaved(`Deleted ${name} for good`), announceError),
  };
}
