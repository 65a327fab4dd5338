import { bulkRoutes } from '@vitrine/domain/collections/bulk';
import type { Item } from '@vitrine/domain/collections/items';
import { use } from 'react';
import { announceError } from '@/hooks/feedback';
import { useApiMutation } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import { useAnnounceDone } from '../arranging/use_bulk';
import { Beside } from '../desk/beside';

/** Moves the item on screen to the trash, leaves it, and offers Undo. */
export function useTrashItem({ id, collectionId }: Item): () => void {
  const navigation = useNavigate();
  const beside = use(Beside);
  const bulk = useApiMutation(bulkRoutes.apply);
  const announceDone = useAnnounceDone();

  async function trash(): Promise<void> {
    announceDone(await bulk.mutateAsync({ body: { action: 'trash', ids: [id] } }));
    if (beside) return beside.open(undefined);
    if (!navigation.isFocused()) return;
    // With only the tabs beneath it, its collection shows best what happened.
    if (navigation.getState().routes.length > 2) navigation.goBack();
    else navigation.replace('Collection', { id: collectionId });
  }

  return () => void trash().catch(announceError);
}
