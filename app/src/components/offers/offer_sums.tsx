import { formatMoney } from '@vitrine/domain/core/money';
import { FEE_PERCENT, platformFee } from '@vitrine/domain/market/market_rules';
import type { Offer } from '@vitrine/domain/market/offers';
import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

type Props = Pick<Offer, 'get' | 'give' | 'cashCents' | 'shippingCents' | 'currency'> & {
  /** Such as " if they accept". */
  condition?: string;
};

/** What the viewer pays or is paid, for terms from their own side, and what they risk. */
export function OfferSums({
  get,
  give,
  cashCents,
  shippingCents,
  currency,
  condition = '',
}: Props): ReactNode {
  const money = (cents: number): string => formatMoney(cents, currency);
  const fee = cashCents < 0 ? platformFee(-cashCents) : 0;
  const isTrade = get.length > 0 && give.length > 0;
  return (
    <Column gap="sm">
      {cashCents !== 0 && (
        <Column gap="none">
          <FactRow label={`Fee, ${FEE_PERCENT}%`} value={fee > 0 ? money(-fee) : null} />
          <FactRow
            strong
            label={`You ${cashCents > 0 ? 'pay' : 'get'}${condition}`}
            value={money(Math.abs(cashCents) + shippingCents - fee)}
          />
        </Column>
      )}
      <Text size="small" color="muted">
        {isTrade && cashCents === 0 ? 'A swap is free, and each of you pays your own postage. ' : ''}
        Vitrine holds money until its payer has their pieces, but it cannot hold pieces.
        {isTrade ? ' What you ship goes straight to them, on trust.' : ''}
      </Text>
    </Column>
  );
}
