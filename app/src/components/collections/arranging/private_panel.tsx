import type { PrivateFacts } from '@vitrine/domain/items';
import { formatMoney } from '@vitrine/domain/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FactRow } from '@/components/ui/fact_row';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useCurrency } from '@/hooks/use_server_info';
import { BORDER, colors } from '@/theme/theme';

export function PrivatePanel({ facts }: { facts: PrivateFacts }): ReactNode {
  const currency = useCurrency();
  const money = (cents?: number): string | null =>
    cents === undefined ? null : formatMoney(cents, facts.currency ?? currency);
  if (Object.keys(facts).length === 0) return null;
  return (
    <Column padded gap="none" style={styles.panel}>
      <Text weight="bold">Only you see this</Text>
      <FactRow label="Paid" value={money(facts.pricePaidCents)} />
      <FactRow label="Value" value={money(facts.valueCents)} />
      <FactRow label="Acquired" value={facts.acquiredOn} />
      <FactRow label="Location" value={facts.location} />
      <FactRow label="Certificate" value={facts.certificate} />
      <FactRow label="Note" value={facts.note} />
      {Object.entries(facts.fields ?? {}).map(([label, value]) => (
        <FactRow key={label} label={label} value={value} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: BORDER, borderStyle: 'dashed', borderColor: colors.ink },
});
