import type { Listing } from '@vitrine/domain/market/listings';
import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/layout/fact_row';
import { TitledShelf } from '@/components/ui/layout/titled_shelf';
import { useListings } from '@/hooks/listings/use_listings';
import { useReputation } from '@/hooks/reviews/use_reviews';
import { ListingTile } from './listing_tile';

export function ShipsTo({ sellerId }: { sellerId: string }): ReactNode {
  return <FactRow strong label="Ships only to" value={useReputation(sellerId).data?.shipsTo.join(', ')} />;
}

export function MoreFromSeller({ listing }: { listing: Listing }): ReactNode {
  const {
    data = [],
    hasNextPage,
    isFetching,
    fetchNextPage,
  } = useListings({ sellerId: listing.sellerId, limit: 12 });
  return (
    <TitledShelf
      title="More from this seller"
      entries={data.filter(({ id }) => id !== listing.id)}
      render={(other) => <ListingTile listing={other} />}
      onEndReached={() => void (hasNextPage && !isFetching && fetchNextPage())}
    />
  );
}
