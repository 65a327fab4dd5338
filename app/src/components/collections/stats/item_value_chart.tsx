import { formatDate } from '@vitrine/domain/core/dates';
import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/layout/layout';
import { useItemValues } from '@/hooks/collections/stats/use_values';
import { space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';
import { SignedAmount } from './signed_amount';
import { StepChart } from './step_chart';

/** Shown once the item has had values on two days, in its present currency. */
export function ItemValueChart({ itemId, currency }: { itemId: string; currency: string }): ReactNode {
  const { colors } = useTheme();
  const values = useItemValues(itemId).filter((value) => value.currency === currency);
  const points = [
    ...new Map(values.map(({ on, valueCents }) => [on, { on, cents: valueCents ?? 0 }])).values(),
  ];
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  return (
    <Column gap="xs" style={styles.chart}>
      <SignedAmount
        cents={last.cents - first.cents}
        currency={currency}
        suffix={`since ${formatDate(first.on)}`}
      />
      <StepChart
        label={`Its value went from ${formatMoney(first.cents, currency)} to ${formatMoney(last.cents, currency)}.`}
        lines={[{ color: colors.accent, points }]}
        currency={currency}
        height={56}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ chart: { paddingVertical: space.sm } });
