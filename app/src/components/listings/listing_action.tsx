import type { Listing } from '@vitrine/domain/market/listings';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { useMe } from '@/hooks/accounts/use_session';
import { useSecondsLeft } from '@/hooks/listings/server_clock';
import { useNavigate } from '@/hooks/use_navigate';
import { BidSheet } from './bid_sheet';
import { BasketButton } from './basket_button';

export function isChangeable({ status, bidCount, beingPurchased }: Listing): boolean {
  return (status === 'draft' || status === 'active') && bidCount === 0 && !beingPurchased;
}

function BidButton({ listing, endsAt }: { listing: Listing; endsAt: string }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        grow
        needsNetwork
        icon="gavel"
        label="Bid"
        disabled={useSecondsLeft(endsAt) === 0}
        onPress={() => setOpen(true)}
      />
      {open && <BidSheet listing={listing} onClose={() => setOpen(false)} />}
    </>
  );
}

/** What this viewer can do next, or null. */
export function useListingAction(listing: Listing): ReactNode {
  const { navigate } = useNavigate();
  const { id, status, orderId, endsAt } = listing;
  const isSeller = useMe().id === listing.sellerId;
  const checkOut = (): void => navigate('Checkout', { listingId: id });
  if (orderId && !isSeller && (status === 'active' || status === 'ended_sold'))
    return (
      <Button
        grow
        needsNetwork
        icon="cart"
        label={status === 'active' ? 'Continue checkout' : 'Pay now'}
        onPress={checkOut}
      />
    );
  if (listing.beingPurchased) return <Button grow disabled icon="lock-clock" label="Being purchased" />;
  if (isSeller && (status === 'ended_unsold' || status === 'cancelled'))
    return (
      <Button grow needsNetwork label="List again" onPress={() => navigate('ListingEditor', { again: id })} />
    );
  if (orderId) return <Button grow label="View order" onPress={() => navigate('Order', { id: orderId })} />;
  if (isSeller && isChangeable(listing))
    return (
      <Button
        grow
        needsNetwork
        icon="pencil"
        label={status === 'draft' ? 'Edit and publish' : 'Edit listing'}
        onPress={() => navigate('ListingEditor', { id })}
      />
    );
  if (isSeller || status !== 'active') return null;
  return endsAt ? (
    <BidButton listing={listing} endsAt={endsAt} />
  ) : (
    <>
      <BasketButton listing={listing} />
      <Button grow needsNetwork icon="cart" label="Buy" onPress={checkOut} />
    </>
  );
}
