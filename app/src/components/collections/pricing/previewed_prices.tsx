import type { PriceException, PricePreview } from '@vitrine/domain/collections/pricing';
import { formatMoney } from '@vitrine/domain/core/money';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const SHOWN_AT_FIRST = 4;

const EXCEPTIONS: Record<PriceException, string> = {
  not_for_sale: 'Left out, as not for sale',
  no_price: 'Left out, with no price to start from',
  no_value: 'Left out, with no value noted',
  other_currency: 'Left out, as in another currency',
  too_high: 'Left out, as above the highest price',
  being_purchased: 'Being purchased, so the listing keeps its price',
  auction: 'At auction, which stays as it is',
  listing_minimum: 'Raised to the lowest price that a listing can have',
};

export function PreviewedPrices({
  preview,
  currency,
}: {
  preview: PricePreview;
  currency: string;
}): ReactNode {
  const styles = useStyles();
  const [more, setMore] = useState(false);
  const { count, listings, items, exceptions } = preview;
  const line = (
    key: string,
    label: string,
    prices: { beforeCents: number | null; afterCents: number },
  ): ReactNode => (
    <Row key={key}>
      <Text size="small" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Text size="small" color="muted">
        {prices.beforeCents === null ? 'No price' : formatMoney(prices.beforeCents, currency)} →
      </Text>
      <Text size="small" weight="bold">
        {formatMoney(prices.afterCents, currency)}
      </Text>
    </Row>
  );
  return (
    <Column role="group" aria-label="Preview" aria-live="polite" gap="xs" style={styles.preview}>
      <Text weight="bold">
        {count === 0
          ? 'No price would change'
          : `${countOf(count, 'price')} would change${listings > 0 ? `, with ${countOf(listings, 'Buy Now listing')}` : ''}`}
      </Text>
      {items.slice(0, more ? undefined : SHOWN_AT_FIRST).map((item) => line(item.id, item.title, item))}
      {!more && items.length > SHOWN_AT_FIRST && (
        <Button
          compact
          variant="quiet"
          label={`Show ${items.length - SHOWN_AT_FIRST} more`}
          onPress={() => setMore(true)}
        />
      )}
      {count > 1 && (
        <Column style={styles.total}>{line('total', `All ${formatCount(count)} together`, preview)}</Column>
      )}
      {exceptions.map(({ reason, count, titles }) => (
        <Text key={reason} size="small" color="muted">
          {`${EXCEPTIONS[reason]}: ${titles.join(', ')}${count > titles.length ? ` and ${formatCount(count - titles.length)} more` : ''}.`}
        </Text>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { padding: space.md, backgroundColor: colors.field },
  label: { flex: 1, minWidth: 0 },
  total: { paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.line },
}));
