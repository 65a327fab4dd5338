import { formatMoney } from '@vitrine/domain/core/money';
import type { Stats } from '@vitrine/domain/collections/stats';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { raised } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

function Figure({ count, noun }: { count: number; noun: string }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="none" style={styles.figure}>
      <Text size="display" weight="bold" color="gold">
        {formatCount(count)}
      </Text>
      <Text size="small" color="onCard">
        {count === 1 ? noun : `${noun}s`}
      </Text>
    </Column>
  );
}

export function StatsSummary({ name, stats }: { name: string; stats: Stats }): ReactNode {
  const styles = useStyles();
  const { items, pieces, soldElsewhere: sold } = stats;
  const takings = Object.entries(sold.priceCents).map(([currency, cents]) => formatMoney(cents, currency));
  return (
    <Column padded style={styles.card}>
      <Row>
        <Text role="heading" aria-level={2} size="title" weight="bold" color="onCard" style={styles.name}>
          {name}
        </Text>
        <Icon name="lock" size={18} color="gold" label="Only you see this" />
      </Row>
      <Row wrap>
        <Figure count={items} noun="item" />
        <Figure count={pieces} noun="piece" />
        <Figure count={stats.spares} noun="spare" />
      </Row>
      {sold.pieces > 0 && (
        <Text size="small" color="onCard">
          {countOf(sold.pieces, 'piece')} sold or traded elsewhere
          {takings.length > 0 && `, for ${takings.join(' and ')}`}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { ...raised(colors.trim), backgroundColor: colors.card },
  name: { flex: 1, minWidth: 0 },
  figure: { flexGrow: 1 },
}));
