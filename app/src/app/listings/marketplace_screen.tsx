import type { ListingQuery } from '@vitrine/domain/market/listings';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListingTile } from '@/components/listings/listing_tile';
import { TabPage } from '@/components/navigation/tab_page';
import { SellingOff } from '@/components/payouts/selling_off';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, type Choice } from '@/components/ui/controls/chip';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useListings } from '@/hooks/listings/use_listings';
import { usePaymentSetup } from '@/hooks/payouts/use_payouts';
import { useRefetchOnFocus } from '@/hooks/listings/use_refetch_on_focus';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';

type Sort = Choice<Partial<ListingQuery>>;
const ENDING_SOON: Sort = { label: 'Ending soon', value: { sort: 'ending_soon' } };
const NEWEST: Sort = { label: 'Newest', value: { sort: 'newest' } };
const LOWEST: Sort = {
  label: 'Price',
  spoken: 'Price, lowest first',
  icon: 'arrow-up',
  value: { sort: 'price' },
};
const HIGHEST: Sort = {
  label: 'Price',
  spoken: 'Price, highest first',
  icon: 'arrow-down',
  value: { sort: 'price', order: 'desc' },
};

export default function MarketplaceScreen(): ReactNode {
  const navigation = useNavigate();
  const [sort, setSort] = useState(ENDING_SOON.value);
  const listings = useListings(sort);
  const isOff = usePaymentSetup().data?.processor === 'off';
  useRefetchOnFocus(listings.refetch);
  // Pressing Price again turns it round.
  const choose = (chosen: Sort['value']): void =>
    setSort(chosen === sort && chosen.sort === 'price' ? (sort.order ? LOWEST : HIGHEST).value : chosen);
  return (
    <TabPage name="Marketplace">
      <PagedList
        query={listings}
        columns={2}
        header={
          <ChipChoice
            label="Sort by"
            labelHidden
            choices={[ENDING_SOON, NEWEST, sort === HIGHEST.value ? HIGHEST : LOWEST]}
            value={sort}
            onChange={choose}
            style={styles.sorts}
          />
        }
        render={(listing) => <ListingTile listing={listing} />}
        empty={
          isOff ? (
            <SellingOff />
          ) : (
            <EmptyState
              icon="gavel"
              title="Nothing is listed yet"
              message="Be the first: sell a piece from a For Sale collection."
            >
              <Button
                label="New listing"
                needsNetwork
                onPress={() => navigation.navigate('ListingEditor', {})}
              />
            </EmptyState>
          )
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({ sorts: { paddingVertical: space.sm } });
