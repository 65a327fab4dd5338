import { FEE_PERCENT, platformFee, sellerProceeds } from '@vitrine/domain/market/market_rules';
import { formatMoney, parseAmount } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import type { TypedTerms } from '@/hooks/listings/listing_form';

/** What the seller would be paid on the terms as they are typed. An auction's is the least that can win. */
export function Proceeds({ typed, currency }: { typed: Partial<TypedTerms>; currency: string }): ReactNode {
  function centsOf(text = ''): number {
    const amount = parseAmount(text, currency);
    return 'cents' in amount ? amount.cents : 0;
  }
  const isAuction = typed.type === 'auction';
  const itemCents = isAuction
    ? Math.max(centsOf(typed.startBidCents), centsOf(typed.reserveCents))
    : centsOf(typed.priceCents);
  const sale = { itemCents, shippingCents: centsOf(typed.shippingCents), feeCents: platformFee(itemCents) };
  return (
    <Column gap="sm">
      <FactRow
        strong
        label={isAuction ? 'If it sells, you get at least' : 'You get'}
        value={itemCents > 0 ? formatMoney(sellerProceeds(sale), currency) : null}
      />
      <Text size="small" color="muted">
        Amounts are in {currency}. The fee is {FEE_PERCENT}% of the price, and none of the shipping.
      </Text>
    </Column>
  );
}
