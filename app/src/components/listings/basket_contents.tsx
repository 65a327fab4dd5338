import { formatMoney } from '@vitrine/domain/core/money';
import { countOf } from '@vitrine/domain/core/wording';
import type { Basket } from '@vitrine/domain/market/baskets';
import type { Listing } from '@vitrine/domain/market/listings';
import { presentPrice } from '@vitrine/domain/market/market_rules';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/controls/icon_button';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useBasketChange } from '@/hooks/listings/use_basket';
import { PieceRow } from './piece_row';

function BasketRow({ listing, gone }: { listing: Listing; gone?: boolean }): ReactNode {
  const { change } = useBasketChange(listing.sellerId);
  const note = gone && (
    <Text size="small" color="danger">
      {listing.beingPurchased ? 'Being purchased by someone else' : 'No longer for sale'}
    </Text>
  );
  return (
    <PieceRow piece={listing} note={note}>
      {!gone && <Text weight="bold">{formatMoney(presentPrice(listing), listing.currency)}</Text>}
      <IconButton
        icon="close"
        label={`Remove ${listing.title}`}
        onPress={() => change({ remove: [listing.id] })}
      />
    </PieceRow>
  );
}

export function BasketContents({ basket }: { basket: Basket }): ReactNode {
  const money = (cents: number): string => formatMoney(cents, basket.currency);
  return (
    <Column gap="none">
      {basket.gone.map((listing) => (
        <BasketRow key={listing.id} gone listing={listing} />
      ))}
      {basket.listings.map((listing) => (
        <BasketRow key={listing.id} listing={listing} />
      ))}
      <FactRow label={countOf(basket.count, 'piece')} value={money(basket.itemCents)} />
      <FactRow label="Postage, once" value={money(basket.shippingCents)} />
      <FactRow strong label="Total" value={money(basket.totalCents)} />
    </Column>
  );
}
