import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { conditionLabel } from '@vitrine/domain/collections/played_conditions';
import { LISTING_TYPE_LABELS, type Listing } from '@vitrine/domain/market/listings';
import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useListingAction } from '@/components/listings/listing_action';
import { ListingHeaderActions } from '@/components/listings/listing_header_actions';
import { MarkBadge } from '@/components/collections/mark_badge';
import { ListingPrice } from '@/components/listings/listing_price';
import { PhotoCarousel } from '@/components/media/photo_viewer';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/controls/button';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column, Row } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useListing } from '@/hooks/listings/use_listings';
import { useLiveListing } from '@/hooks/listings/use_live_listing';
import { useNavigate } from '@/hooks/use_navigate';
import { narrow } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';
import { PieceFactRows } from '@/components/listings/piece_facts';
import { OfferButton } from '@/components/offers/offer_button';
import { MoreFromSeller, ShipsTo } from '@/components/listings/about_seller';
import { ReputationLine } from '@/components/reviews/reputation_line';

function ListingDetail({ loaded }: { loaded: Listing }): ReactNode {
  const navigation = useNavigate();
  const listing = useLiveListing(loaded);
  const { id, seller, currency, shippingCents, reserveCents, condition } = listing;
  const isSeller = useMe().id === seller.id;
  return (
    <Screen
      title={LISTING_TYPE_LABELS[listing.type]}
      actions={<ListingHeaderActions listing={listing} />}
      footer={useListingAction(listing)}
    >
      <ScrollView>
        <PhotoCarousel
          urls={listing.photoUrls}
          placeholders={listing.placeholders}
          category={listing.category}
        />
        <Column padded style={narrow}>
          <Column gap="none">
            <Text role="heading" aria-level={2} size="title" weight="bold">
              {listing.title}
            </Text>
            <Text size="small" color="muted">
              {[
                CATEGORY_LABELS[listing.category],
                condition && conditionLabel(condition, listing),
                listing.year,
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Column>
          {listing.mark && (
            <Row>
              <MarkBadge mark={listing.mark} />
            </Row>
          )}
          <ListingPrice listing={listing} />
          <Column gap="none">
            <Row>
              <Column grow>
                <ListRow
                  label={seller.handle}
                  labelLines={1}
                  hint="Seller"
                  leading={<Avatar user={seller} />}
                  style={styles.seller}
                  onPress={() => navigation.navigate('User', { id: seller.id })}
                />
              </Column>
              {!isSeller && (
                <Button
                  compact
                  variant="secondary"
                  label="Message seller"
                  onPress={() => navigation.navigate('NewMessage', { userId: seller.id, listingId: id })}
                />
              )}
            </Row>
            <ReputationLine userId={seller.id} />
          </Column>
          {!isSeller && listing.type === 'buy_now' && listing.status === 'active' && (
            <OfferButton ownerId={seller.id} itemIds={[listing.itemId]} />
          )}
          <Column gap="none">
            <FactRow
              label="Shipping"
              value={shippingCents > 0 ? formatMoney(shippingCents, currency) : 'Free'}
            />
            <ShipsTo sellerId={seller.id} />
            <FactRow
              label="Reserve (only you see it)"
              value={reserveCents && formatMoney(reserveCents, currency)}
            />
            <PieceFactRows piece={listing} />
          </Column>
          {listing.notes ? <Text selectable>{listing.notes}</Text> : null}
          {!isSeller && <MoreFromSeller listing={listing} />}
        </Column>
      </ScrollView>
    </Screen>
  );
}

export default function ListingScreen({ params }: ScreenProps<'Listing'>): ReactNode {
  const query = useListing(params.id);
  const listing = shownData(query);
  if (listing) return <ListingDetail loaded={listing} />;
  return (
    <Screen title="Listing">
      <Loaded query={query} skeleton="page">
        {() => null}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ seller: { borderBottomWidth: 0 } });
