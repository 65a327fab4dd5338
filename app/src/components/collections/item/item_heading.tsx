import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { conditionLabel } from '@vitrine/domain/collections/played_conditions';
import type { Item } from '@vitrine/domain/collections/items';
import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useCurrency } from '@/hooks/use_server_info';
import { space } from '@/theme/theme';

const PRICE_LABELS = { auction: 'at auction', buy_now: 'Buy Now', unlisted: 'asking price' };

function Price({ item: { quantity, listing, askingPriceCents } }: { item: Item }): ReactNode {
  const currency = useCurrency();
  const cents = listing?.priceCents ?? askingPriceCents;
  if (quantity > 0 && cents === null) return null;
  return (
    <Row style={styles.price}>
      {cents === null || quantity === 0 ? (
        <Badge strong label="Sold out" />
      ) : (
        <>
          <Text size="title" weight="bold">
            {formatMoney(cents, currency)}
          </Text>
          <Text size="small" color="muted">
            {PRICE_LABELS[listing?.type ?? 'unlisted']}
          </Text>
        </>
      )}
    </Row>
  );
}

export function ItemHeading({ item }: { item: Item }): ReactNode {
  const { title, category, condition, year } = item;
  return (
    <Column gap="none">
      <Text selectable role="heading" aria-level={2} size="display" weight="bold" centered>
        {title}
      </Text>
      <Text size="small" color="muted" centered>
        {[CATEGORY_LABELS[category], condition && conditionLabel(condition, item), year]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Price item={item} />
    </Column>
  );
}

const styles = StyleSheet.create({
  price: { alignItems: 'baseline', justifyContent: 'center', marginTop: space.sm },
});
