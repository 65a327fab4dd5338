import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useMe } from '@/hooks/accounts/use_session';
import { useListings } from '@/hooks/listings/use_listings';
import { useNavigate } from '@/hooks/use_navigate';
import { ListingTile } from './listing_tile';

interface Props {
  userId: string;
  header: ReactElement;
  as?: 'visitor';
}

export function ProfileListings({ userId, header, as }: Props): ReactNode {
  const navigation = useNavigate();
  const isMine = useMe().id === userId && !as;
  return (
    <PagedList
      query={useListings({ sellerId: userId, as })}
      columns={2}
      header={header}
      render={(listing) => <ListingTile listing={listing} />}
      empty={
        <EmptyState
          icon="gavel"
          title="No listings yet"
          message={
            isMine
              ? 'Sell a piece from a For Sale collection.'
              : 'This collector has nothing in the marketplace now.'
          }
        >
          {isMine && (
            <Button
              label="New listing"
              needsNetwork
              onPress={() => navigation.navigate('ListingEditor', {})}
            />
          )}
        </EmptyState>
      }
    />
  );
}
