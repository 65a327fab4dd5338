import { listingRoutes, type ListingQuery } from '@vitrine/domain/market/listings';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListingTile } from '@/components/listings/listing_tile';
import { TabPage } from '@/components/navigation/tab_page';
import { SellingOff } from '@/components/payouts/selling_off';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, type Choice } from '@/components/ui/controls/chip';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useListings } from '@/hooks/listings/use_listings';
import { usePaymentSetup } from '@/hooks/payouts/use_payouts';
import { useRefreshOnFocus } from '@/hooks/use_refresh_on_focus';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';
import { MarketFilterBar, type MarketFilters } from '@/components/listings/market_filters';
import { isFiltered } from '@/components/ui/controls/filter_bar';
import { SearchBox } from '@/components/ui/forms/search_box';
import { useDebounced } from '@/hooks/use_debounced';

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

const SHOWN = [listingRoutes.list];

export default function MarketplaceScreen(): ReactNode {
  const navigation = useNavigate();
  const [sort, setSort] = useState(ENDING_SOON.value);
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<MarketFilters>({});
  const search = { ...filters, q: useDebounced(typed.trim()) || undefined };
  const listings = useListings({ ...search, ...sort }, true);
  const clear = (): void => {
    setTyped('');
    setFilters({});
  };
  const isOff = usePaymentSetup().data?.processor === 'off';
  useRefreshOnFocus(SHOWN);
  // Pressing Price again turns it round.
  const choose = (chosen: Sort['value']): void =>
    setSort(chosen === sort && chosen.sort === 'price' ? (sort.order ? LOWEST : HIGHEST).value : chosen);
  return (
    <TabPage name="Marketplace">
      <PagedList
        query={listings}
        columns={2}
        header={
          <View style={styles.header}>
            <SearchBox label="Search listings" value={typed} onChange={setTyped} />
            <View style={styles.filters}>
              <MarketFilterBar filters={filters} onChange={setFilters} />
            </View>
            <ChipChoice
              label="Sort by"
              labelHidden
              choices={[ENDING_SOON, NEWEST, sort === HIGHEST.value ? HIGHEST : LOWEST]}
              value={sort}
              onChange={choose}
            />
          </View>
        }
        render={(listing) => <ListingTile listing={listing} />}
        empty={
          isOff ? (
            <SellingOff />
          ) : isFiltered(search) ? (
            <EmptyState icon="magnify" title="No listing matches" message="Try fewer words or filters.">
              <Button variant="secondary" label="Show all listings" onPress={clear} />
            </EmptyState>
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

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.xs },
  filters: { marginHorizontal: -space.lg, marginBottom: -space.sm },
});
