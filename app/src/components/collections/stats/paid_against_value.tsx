import { formatMoney } from '@vitrine/domain/core/money';
import { currenciesOf, currencyLabel } from '@vitrine/domain/collections/stat_charts';
import type { Stats } from '@vitrine/domain/collections/stats';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/use_theme';
import { Bar } from './bar';

function Gain({ cents, currency }: { cents: number; currency: string }): ReactNode {
  const color = cents < 0 ? 'danger' : 'success';
  return (
    <Row gap="xs">
      <Icon name={cents < 0 ? 'trending-down' : 'trending-up'} size={20} color={color} />
      <Text size="small" weight="bold" color={color}>
        {cents < 0 ? 'Down' : 'Up'} {formatMoney(Math.abs(cents), currency)}
      </Text>
    </Row>
  );
}

function coverage({ items, itemsWith: { paid, value, both } }: Stats): string {
  if (paid + value === 0) return 'Note a price paid and a value when you edit an item, and they add up here.';
  if (both === items) return 'Every item has a price paid and a value.';
  const compared = both > 0 ? ` Gain or loss counts the ${formatCount(both)} with both.` : '';
  return `A price paid is noted for ${formatCount(paid)} of ${countOf(items, 'item')}, and a value for ${formatCount(value)}.${compared}`;
}

export function PaidAgainstValue({ stats }: { stats: Stats }): ReactNode {
  const { colors } = useTheme();
  const currencies = currenciesOf(stats);
  return (
    <Column role="group" aria-label="Paid against value" gap="sm">
      <SectionTitle>Paid against value</SectionTitle>
      {currencies.map((currency) => {
        const { paidCents, valueCents, gainCents } = stats;
        const [paid, value, gain] = [paidCents[currency], valueCents[currency], gainCents[currency]];
        const compared = stats.comparedPaidCents[currency] ?? 0;
        const longest = Math.max(paid ?? 0, value ?? 0, 1);
        const bar = (label: string, cents: number | undefined, fill: string): ReactNode => (
          <Bar
            label={currencies.length > 1 ? `${label}, ${currencyLabel(currency)}` : label}
            figure={cents === undefined ? 'Not noted' : formatMoney(cents, currency)}
            share={(cents ?? 0) / longest}
            fill={fill}
          />
        );
        return (
          <Column key={currency} gap="none">
            {bar('Paid', paid, colors.text)}
            {bar('Value', value, colors.gold)}
            {gain !== undefined && (compared !== paid || compared + gain !== value) && (
              <Text size="small">
                {`Items with both: paid ${formatMoney(compared, currency)}, value ${formatMoney(compared + gain, currency)}`}
              </Text>
            )}
            {gain ? <Gain cents={gain} currency={currency} /> : null}
          </Column>
        );
      })}
      <Text size="small" color="muted">
        {coverage(stats)}
      </Text>
    </Column>
  );
}
