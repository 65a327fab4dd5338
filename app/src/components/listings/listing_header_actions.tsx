import { listingRoutes, type Listing } from '@vitrine/domain/market/listings';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/controls/icon_button';
import { MoreButton } from '@/components/ui/overlays/menu';
import { useMe } from '@/hooks/accounts/use_session';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useListingMark, useMarketMutation } from '@/hooks/listings/use_listings';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { confirm } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { isChangeable } from './listing_action';

export function ListingHeaderActions({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigate();
  const offline = !useOnline();
  const { id, sellerId } = listing;
  const isSeller = useMe().id === sellerId;
  const isDraft = listing.status === 'draft';
  const [saved, toggleSaved] = useListingMark(listing, 'saved');
  const [watching, toggleWatching] = useListingMark(listing, 'watching');
  const safety = useSafetyActions({ targetKind: 'listing', targetId: id, userId: sellerId });
  const cancel = useMarketMutation(listingRoutes.cancel);
  const cancelLabel = isDraft ? 'Delete draft' : 'Cancel listing';

  async function askToCancel(): Promise<void> {
    const question = {
      title: `${cancelLabel}?`,
      message: 'The item stays in your collection.',
      action: cancelLabel,
      cancel: 'Keep it',
      danger: true,
    };
    if (!(await confirm(question))) return;
    await cancel.mutateAsync({ params: { id } });
    announceSaved(isDraft ? 'Draft deleted.' : 'Listing cancelled.');
    if (isDraft) navigation.popTo('Tabs');
  }

  return (
    <>
      {!isSeller && (
        <>
          <IconButton
            icon={watching ? 'eye' : 'eye-outline'}
            label={watching ? 'Stop watching' : 'Watch'}
            disabled={offline}
            onPress={toggleWatching}
          />
          <IconButton
            icon={saved ? 'heart' : 'heart-outline'}
            color={saved ? 'danger' : 'text'}
            label={saved ? 'Remove from saved' : 'Save'}
            disabled={offline}
            onPress={toggleSaved}
          />
        </>
      )}
      <MoreButton
        title={listing.title}
        actions={[
          !isDraft && {
            label: 'Send in a chat',
            icon: 'send-outline',
            onPress: () => navigation.navigate('NewMessage', { listingId: id }),
          },
          isSeller && {
            label: 'View item',
            icon: 'cards-outline',
            onPress: () => navigation.navigate('Item', { id: listing.itemId }),
          },
          isSeller &&
            isChangeable(listing) && {
              label: cancelLabel,
              icon: 'close-circle-outline',
              danger: true,
              needsNetwork: true,
              onPress: () => void askToCancel().catch(announceError),
            },
          ...safety,
        ]}
      />
    </>
  );
}
