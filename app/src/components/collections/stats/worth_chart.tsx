import type { WorthPoint } from '@vitrine/domain/collections/values';
import { formatDate } from '@vitrine/domain/core/dates';
import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { BORDER, space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';
import { SignedAmount } from './signed_amount';
import { StepChart } from './step_chart';

const SERIES = [
  { name: 'Cost', amount: 'paidCents', color: 'text' },
  { name: 'Value', amount: 'valueCents', color: 'trim' },
] as const;

export function WorthChart({ history, currency }: { history: WorthPoint[]; currency: string }): ReactNode {
  const { colors } = useTheme();
  const lines = SERIES.filter(({ amount }) => history.some((point) => point[amount][currency])).map(
    ({ name, amount, color }) => {
      const points = history.map((point) => ({ on: point.on, cents: point[amount][currency] ?? 0 }));
      const [then, now] = [points[0], points.at(-1)].map((point) => formatMoney(point?.cents ?? 0, currency));
      return { name, color: colors[color], points, then, now };
    },
  );
  const [first, last] = [history[0], history.at(-1)];
  if (!first || !last || lines.length === 0) return null;
  const gain = (last.gainCents[currency] ?? 0) - (first.gainCents[currency] ?? 0);
  const story = lines.map(({ name, then, now }) => `${name} went from ${then} to ${now}.`).join(' ');
  return (
    <Column gap="sm">
      <SignedAmount cents={gain} currency={currency} suffix="from price changes" />
      <StepChart
        label={`Since ${formatDate(first.on)}: ${story}`}
        lines={lines}
        currency={currency}
        height={140}
      />
      <Row wrap gap="lg">
        {lines.map(({ name, color, now }) => (
          <Row key={name} gap="xs">
            <View style={[styles.key, { backgroundColor: color }]} />
            <Text size="small">{`${name} now ${now}`}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ key: { width: space.lg, height: 2 * BORDER } });
