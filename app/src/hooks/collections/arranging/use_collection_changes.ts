import { bulkRoutes, type PastAction } from '@vitrine/domain/collections/bulk';
import { collectionRoutes, TRASH_DAYS, type Collection } from '@vitrine/domain/collections/collections';
import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import type { Item } from '@vitrine/domain/collections/items';
import { trashRoutes } from '@vitrine/domain/collections/trash';
import { countOf } from '@vitrine/domain/core/wording';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation, useApiPages, type ApiMutation, type PagedQuery } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';

export function useEditCollection(): ApiMutation<typeof collectionRoutes.edit> {
  return useApiMutation(collectionRoutes.edit);
}

export function useArrangeCollections(): ApiMutation<typeof collectionRoutes.arrange> {
  return useApiMutation(collectionRoutes.arrange);
}

export function useMergeCollection(): ApiMutation<typeof bulkRoutes.merge> {
  return useApiMutation(bulkRoutes.merge);
}

export function usePastActions(): PagedQuery<PastAction> {
  return useApiPages(bulkRoutes.history, {}, { staleTime: 0 });
}

export function useTogglePin({ id, pinned }: Collection): () => void {
  const edit = useEditCollection();
  const done = pinned ? 'Unpinned' : 'Pinned to the top of your profile';
  return () =>
    void edit
      .mutateAsync({ params: { id }, body: { pinned: !pinned } })
      .then(() => announceSaved(done), announceError);
}

interface Trashing {
  /** Asks first. */
  start(): Promise<void>;
  busy: boolean;
  error: Error | null;
  dismissError(): void;
}

export function useTrashCollection({ id, name, itemCount }: Collection, onDone: () => void): Trashing {
  const trash = useApiMutation(collectionRoutes.trash);
  const restore = useApiMutation(trashRoutes.restoreCollection);
  const undo = (): void =>
    void restore.mutateAsync({ params: { id } }).then(() => announceSaved(`Restored ${name}`), announceError);
  async function start(): Promise<void> {
    const what = itemCount > 0 ? `It and its ${countOf(itemCount, 'item')}` : 'It';
    const message = `${what} will be hidden at once, and can be restored from the Trash for ${TRASH_DAYS} days.`;
    if (!(await confirm({ title: `Delete ${name}?`, message, action: 'Delete', danger: true }))) return;
    const onSuccess = (): void => {
      announceSaved(`Deleted ${name}`, { label: 'Undo', onPress: undo });
      onDone();
    };
    trash.mutate({ params: { id } }, { onSuccess });
  }
  return { start, busy: trash.isPending, error: trash.error, dismissError: trash.reset };
}

export function useItemsWithPhotos(id: string, q: string): PagedQuery<Item> {
  const query = { q: q || undefined, needsPhoto: false, limit: 16 };
  return useApiPages(itemSearchRoutes.inCollection, { params: { id }, query }, { keepPrevious: true });
}
