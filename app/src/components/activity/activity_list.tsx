import type { ActivitySegment } from '@vitrine/domain/market/activity';
import type { Listing } from '@vitrine/domain/market/listings';
import { presentPrice } from '@vitrine/domain/market/market_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import { orderStanding } from '@vitrine/domain/market/order_states';
import type { Order } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemPicture } from '@/components/collections/item_picture';
import { Countdown } from '@/components/listings/countdown';
import { standingOf } from '@/components/listings/listing_price';
import { listingCaption } from '@/components/listings/listing_tile';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Text } from '@/components/ui/text';
import { useActivity } from '@/hooks/activity/use_activity';
import { useLiveListing } from '@/hooks/listings/use_live_listing';
import { useNavigate } from '@/hooks/use_navigate';
import type { IconName } from '@/types/icon_name';
import { format } from 'date-fns/format';

const EMPTY: Record<ActivitySegment, { icon: IconName; title: string; message: string }> = {
  bids: {
    icon: 'gavel',
    title: 'No bids yet',
    message: 'Find an auction in the Marketplace and place a bid.',
  },
  purchases: {
    icon: 'cart-outline',
    title: 'No purchases yet',
    message: 'Buy or win a piece, and follow its order here.',
  },
  sold: {
    icon: 'tag-outline',
    title: 'Nothing sold yet',
    message: 'List a piece from a For Sale collection.',
  },
  saved: {
    icon: 'heart-outline',
    title: 'Nothing saved yet',
    message: 'Tap the heart on a listing to keep it here.',
  },
  watching: {
    icon: 'eye-outline',
    title: 'Nothing watched yet',
    message: 'Tap the eye on an auction to hear before it ends.',
  },
};

function ListingRow({ loaded }: { loaded: Listing }): ReactNode {
  const navigation = useNavigate();
  const listing = useLiveListing(loaded);
  const standing = standingOf(listing);
  return (
    <ListRow
      label={listing.title}
      labelLines={2}
      hint={standing?.text ?? listingCaption(listing)}
      hintColor={standing ? (standing.isGood ? 'success' : 'danger') : 'muted'}
      leading={<ItemPicture item={listing} edge={56} />}
      trailing={
        <Column gap="none" style={styles.end}>
          <Text weight="bold">{formatMoney(presentPrice(listing), listing.currency)}</Text>
          {listing.status === 'active' && listing.endsAt && (
            <Countdown until={listing.endsAt} size="caption" />
          )}
        </Column>
      }
      onPress={() => navigation.navigate('Listing', { id: listing.id })}
    />
  );
}

function OrderRow({ order, isSale }: { order: Order; isSale: boolean }): ReactNode {
  const navigation = useNavigate();
  const mustShip = isSale && order.status === 'paid' && order.chargeback !== 'open';
  const mustPay = !isSale && order.status === 'awaiting_payment' && !order.buyerReady;
  return (
    <ListRow
      label={order.title}
      labelLines={2}
      hint={`${orderStanding(order)}${mustShip ? ': ship it' : ''} · ${format(order.paidAt ?? order.createdAt, 'd MMM yyyy')}`}
      hintColor={mustShip || mustPay ? 'danger' : 'muted'}
      leading={<ItemPicture item={order} edge={56} />}
      trailing={
        <Column gap="none" style={styles.end}>
          <Text weight="bold">
            {order.totalCents > 0 ? formatMoney(order.totalCents, order.currency) : 'Trade'}
          </Text>
          {mustPay && <Countdown until={order.payDeadline} size="caption" />}
        </Column>
      }
      onPress={() => navigation.navigate('Order', { id: order.id })}
    />
  );
}

export function ActivityList({ segment }: { segment: ActivitySegment }): ReactNode {
  return (
    <PagedList
      query={useActivity(segment)}
      render={(entry) =>
        'buyerId' in entry ? (
          <OrderRow order={entry} isSale={segment === 'sold'} />
        ) : (
          <ListingRow loaded={entry} />
        )
      }
      empty={<EmptyState {...EMPTY[segment]} />}
    />
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
