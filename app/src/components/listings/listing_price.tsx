import { LISTING_STATUS_LABELS, type Listing } from '@vitrine/domain/market/listings';
import { presentPrice } from '@vitrine/domain/market/market_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { Countdown } from './countdown';

/** How the viewer's own bid stands, if they made one. */
export function standingOf({
  status,
  myBidCents,
  currentBidCents,
  orderId,
  reserveMet,
}: Listing): { text: string; isGood: boolean } | null {
  if (myBidCents === null) return null;
  if (status === 'ended_unsold' && reserveMet && myBidCents === currentBidCents)
    return { text: 'Your win lapsed', isGood: false };
  if (status !== 'active')
    return orderId ? { text: 'You won', isGood: true } : { text: 'Not won', isGood: false };
  return myBidCents === currentBidCents
    ? { text: 'You are the top bidder', isGood: true }
    : { text: 'You were outbid', isGood: false };
}

export function ListingPrice({ listing }: { listing: Listing }): ReactNode {
  const { status, endsAt, bidCount, hasReserve, reserveMet } = listing;
  const standing = standingOf(listing);
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Row style={styles.price}>
          <Text size="display" weight="bold" aria-live="polite">
            {formatMoney(presentPrice(listing), listing.currency)}
          </Text>
          {listing.type === 'auction' && (
            <Text size="small" color="muted">
              {bidCount > 0 ? countOf(bidCount, 'bid') : 'No bids yet'}
            </Text>
          )}
        </Row>
        <Column gap="none" style={styles.state}>
          {status === 'active' ? (
            endsAt && <Countdown until={endsAt} />
          ) : (
            <Badge label={LISTING_STATUS_LABELS[status]} />
          )}
          {listing.type === 'auction' && (
            <Text size="small" color="muted">
              {hasReserve ? (reserveMet ? 'Reserve met' : 'Reserve not met') : 'No reserve'}
            </Text>
          )}
        </Column>
      </Row>
      {standing && (
        <Text weight="bold" color={standing.isGood ? 'success' : 'danger'}>
          {standing.text}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ price: { alignItems: 'baseline' }, state: { alignItems: 'flex-end' } });
