import { formatDate } from '@vitrine/domain/core/dates';
import type { Item, PrivateFacts } from '@vitrine/domain/collections/items';
import { ownFieldsOf } from '@vitrine/domain/collections/own_fields';
import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useCurrency } from '@/hooks/use_server_info';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { SaleList } from './sale_list';
import { ItemValueChart } from '@/components/collections/stats/item_value_chart';

export function PrivatePanel({ item, facts }: { item: Item; facts: PrivateFacts }): ReactNode {
  const styles = useStyles();
  const { currency = '', fields = {}, ...rest } = facts;
  const usualCurrency = useCurrency();
  const each = item.quantity === 1 ? '' : ' each';
  const money = (cents?: number): string | null =>
    cents === undefined ? null : formatMoney(cents, currency || usualCurrency) + each;
  const isEmpty = Object.keys({ ...rest, ...fields }).length === 0;
  return (
    <Column role="group" aria-label="Only you see this" gap="none" style={styles.panel}>
      <Row>
        <Icon name="lock" size={18} />
        <Text weight="bold">Only you see this</Text>
      </Row>
      {isEmpty && (
        <Text size="small" color="muted">
          Edit the item to note what you paid, its value and where you keep it.
        </Text>
      )}
      <FactRow label="Paid" value={money(facts.pricePaidCents)} />
      <FactRow label="Value" value={money(facts.valueCents)} />
      {facts.valueCents !== undefined && <ItemValueChart itemId={item.id} currency={currency} />}
      <FactRow label="Acquired" value={facts.acquiredOn && formatDate(facts.acquiredOn)} />
      <FactRow label="Kept in" value={facts.location} />
      <FactRow label="Certificate" value={facts.certificate} />
      {ownFieldsOf(item).map(([label, value]) => (
        <FactRow key={label} label={label} value={value || '–'} />
      ))}
      {facts.note ? (
        <Text selectable weight="italic" style={styles.note}>
          {facts.note}
        </Text>
      ) : null}
      <SaleList itemId={item.id} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    padding: space.md,
    borderWidth: BORDER,
    borderStyle: 'dashed',
    borderColor: colors.line,
    backgroundColor: colors.field,
  },
  note: { paddingTop: space.sm },
}));
