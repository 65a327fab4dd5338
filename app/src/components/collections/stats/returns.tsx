import type { Mover, SalesResult } from '@vitrine/domain/collections/values';
import { formatMoney } from '@vitrine/domain/core/money';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useNavigate } from '@/hooks/use_navigate';
import { SignedAmount } from './signed_amount';

export function Movers({ movers }: { movers: Mover[] }): ReactNode {
  const navigation = useNavigate();
  if (movers.length === 0) return null;
  return (
    <Column role="group" aria-label="Biggest movers" gap="none">
      <SectionTitle>Biggest movers</SectionTitle>
      {movers.map(({ id, title, currency, fromCents, toCents, changeCents }) => (
        <ListRow
          key={id}
          label={title}
          labelLines={1}
          hint={`${formatMoney(fromCents, currency)} to ${formatMoney(toCents, currency)}${changeCents === toCents - fromCents ? '' : ' each'}`}
          trailing={<SignedAmount cents={changeCents} currency={currency} />}
          onPress={() => navigation.push('Item', { id })}
        />
      ))}
    </Column>
  );
}

function coverage({ pieces, costedPieces }: SalesResult): string {
  if (costedPieces === 0) return ' Note the price that you paid to see the profit.';
  return costedPieces < pieces
    ? ` The profit counts the ${formatCount(costedPieces)} with a price paid.`
    : '';
}

export function SalesProfit({ sales }: { sales: SalesResult[] }): ReactNode {
  if (sales.length === 0) return null;
  return (
    <Column role="group" aria-label="Profit on sales" gap="sm">
      <SectionTitle>Profit on sales</SectionTitle>
      {sales.map((sold) => (
        <Column key={sold.currency} gap="none">
          {sold.costedPieces > 0 && <SignedAmount cents={sold.profitCents} currency={sold.currency} />}
          <Text size="small" color="muted">
            {`${countOf(sold.pieces, 'piece')} brought ${formatMoney(sold.receivedCents, sold.currency)} after fees and refunds.${coverage(sold)}`}
          </Text>
        </Column>
      ))}
    </Column>
  );
}
