import { LISTING_STATUS_LABELS, type Listing } from '@vitrine/domain/market/listings';
import { presentPrice } from '@vitrine/domain/market/market_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { ItemArt } from '@/components/collections/item_art';
import { MarkBadge } from '@/components/collections/mark_badge';
import { Badge } from '@/components/ui/badge';
import { PieceTile } from '@/components/ui/layout/piece_tile';
import { useLiveListing } from '@/hooks/listings/use_live_listing';
import { useNavigate } from '@/hooks/use_navigate';
import { Countdown } from './countdown';

export function listingCaption(listing: Listing): string {
  if (listing.status !== 'active') return LISTING_STATUS_LABELS[listing.status];
  if (listing.type === 'auction') return listing.bidCount > 0 ? countOf(listing.bidCount, 'bid') : 'No bids';
  return listing.beingPurchased ? 'Being purchased' : 'Buy Now';
}

export function ListingTile({ listing: loaded }: { listing: Listing }): ReactNode {
  const navigation = useNavigate();
  const listing = useLiveListing(loaded);
  const isActive = listing.status === 'active';
  return (
    <PieceTile
      testID="listing-tile"
      title={listing.title}
      caption={listingCaption(listing)}
      note={isActive && listing.endsAt && <Countdown until={listing.endsAt} size="caption" color="text" />}
      badges={
        <>
          <Badge
            strong={isActive}
            icon={listing.type === 'auction' ? 'gavel' : 'cart'}
            label={formatMoney(presentPrice(listing), listing.currency)}
          />
          <MarkBadge mark={listing.mark} />
        </>
      }
      onPress={() => navigation.push('Listing', { id: listing.id })}
    >
      <ItemArt item={listing} />
    </PieceTile>
  );
}
