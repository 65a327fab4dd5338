import type { ListingQuery } from '@vitrine/domain/listings';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ListingTile } from '@/components/listings/listing_tile';
import { TabPage } from '@/components/navigation/tab_page';
import { SellingOff } from '@/components/payouts/selling_off';
import { Button } from '@/components/ui/button';
import { ChipChoice, type Choice } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty_state';
import { PagedList } from '@/components/ui/paged_list';
import { useListings } from '@/hooks/listings/use_listings';
import { usePaymentSetup } from '@/hooks/payouts/use_payouts';
import { useRefetchOnFocus } from '@/hooks/listings/use_refetch_on_focus';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';

const SORTS: Choice<Partial<ListingQuery>>[] = [
  { label: 'Ending soon', value: { sort: 'ending_soon' } },
  { label: 'Newest', value: { sort: 'newest' } },
  { label: 'Lowest price', value: { sort: 'price' } },
  { label: 'Highest price', value: { sort: 'price', order: 'desc' } },
];

export default function MarketplaceScreen(): ReactNode {
  const navigation = useNavigate();
  const [sort, setSort] = useState(SORTS[0]?.value);
  const listings = useListings(sort ?? {});
  const isOff = usePaymentSetup().data?.processor === 'off';
  useRefetchOnFocus(listings.refetch);
  return (
    <TabPage name="Marketplace">
      <PagedList
        query={listings}
        columns={2}
        header={
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <ChipChoice
              label="Sort by"
              labelHidden
              choices={SORTS}
              value={sort}
              onChange={setSort}
              style={styles.sorts}
            />
          </ScrollView>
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
