import type { Collection } from '@vitrine/domain/collections/collections';
import type { ItemCount } from '@vitrine/domain/collections/item_search';
import { formatMoney } from '@vitrine/domain/core/money';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useMatchCount, type Browse } from '@/hooks/collections/browsing/use_browse';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

/** The value where any is recorded, else what was paid. Currencies stand side by side. */
function totalText({ totals = [] }: ItemCount): string {
  const valued = totals.some((total) => total.valueCents > 0);
  const amounts = totals.flatMap(({ currency, paidCents, valueCents }) => {
    const cents = valued ? valueCents : paidCents;
    return cents > 0 ? [formatMoney(cents, currency).replace(/\.00$/, '')] : [];
  });
  return amounts.length > 0 ? `${valued ? '' : 'Paid '}${amounts.join(' + ')}` : '';
}

export function CountPill({ browse, collection }: { browse: Browse; collection?: Collection }): ReactNode {
  const styles = useStyles();
  const counted = useMatchCount(browse).data;
  const whole = collection && { items: collection.itemCount, pieces: collection.pieceCount };
  const matches = browse.narrowed ? counted : undefined;
  const count = browse.narrowed ? (matches ?? whole) : (whole ?? counted);
  const total = counted && totalText(counted);
  const found = count && (matches ? countOf(count.items, 'match', 'matches') : countOf(count.items, 'item'));
  return (
    <Row spread style={styles.pill}>
      <Text role="status" size="small" color="gold" numberOfLines={1}>
        {count ? `${found} · ${countOf(count.pieces, 'piece')}` : 'Items'}
      </Text>
      {total ? (
        <Row gap="xs" style={styles.total}>
          <Icon name="lock" size={14} color="gold" label="Only you see this" />
          <Text size="small" color="gold" numberOfLines={1} style={styles.amount}>
            {total}
          </Text>
        </Row>
      ) : null}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: 999,
    backgroundColor: colors.card,
  },
  total: { flex: 1, justifyContent: 'flex-end' },
  amount: { flexShrink: 1 },
}));
