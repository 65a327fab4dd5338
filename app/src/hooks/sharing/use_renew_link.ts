import { collectionRoutes, type Collection } from '@vitrine/domain/collections/collections';
import { useMe } from '@/hooks/accounts/use_session';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation, useRefresh } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';

/** Asks first. It is there only for the owner of a link-only collection. */
export function useRenewLink(collection: Collection | undefined): (() => void) | undefined {
  const renewal = useApiMutation(collectionRoutes.renewLink, []);
  const refresh = useRefresh();
  if (useMe().id !== collection?.ownerId || collection.visibility !== 'link') return undefined;

  async function renew(id: string): Promise<void> {
    const agreed = await confirm({
      title: 'Renew the link?',
      message: 'The old link and its QR codes stop working at once, and followers will need the new one.',
      action: 'Renew',
      danger: true,
    });
    if (!agreed) return;
    await renewal.mutateAsync({ params: { id } });
    // Said only once the sheet holds the new link, so that nobody copies the old one.
    await refresh('collections');
    announceSaved('The old link has ended. Share the new one.');
  }

  return () => void renew(collection.id).catch(announceError);
}
