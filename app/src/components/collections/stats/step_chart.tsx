import { dayNumber } from '@vitrine/domain/collections/worth';
import { formatDate } from '@vitrine/domain/core/dates';
import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

/** The share of the width that the last amount gets, since it has lasted no time yet. */
const LAST_STEP = 0.08;

export interface StepLine {
  color: string;
  points: { on: string; cents: number }[];
}

interface Props {
  /** What the chart shows, in words. */
  label: string;
  lines: StepLine[];
  currency: string;
  height: number;
}

const percent = (share: number): `${number}%` => `${share * 100}%`;

/** Amounts that hold until they change. Each step is a box with two borders, so no drawing library is needed. */
export function StepChart({ label, lines, currency, height }: Props): ReactNode {
  const styles = useStyles();
  const all = lines.flatMap(({ points }) => points);
  const days = all.map(({ on }) => on).sort();
  const [firstDay = '', lastDay = ''] = [days[0], days.at(-1)];
  const amounts = all.map(({ cents }) => cents);
  const [low, high] = [Math.min(...amounts), Math.max(...amounts)];
  const x = (on: string): number =>
    ((1 - LAST_STEP) * (dayNumber(on) - dayNumber(firstDay))) /
    (dayNumber(lastDay) - dayNumber(firstDay) || 1);
  const y = (cents: number): number => (high === low ? 0.5 : (cents - low) / (high - low));

  const stepsOf = ({ color, points }: StepLine): ViewStyle[] =>
    points.map(({ on, cents }, index) => {
      const [before, next] = [points[index - 1]?.cents ?? cents, points[index + 1]];
      return {
        left: percent(x(on)),
        right: percent(next ? 1 - x(next.on) : 0),
        top: percent(1 - y(Math.max(before, cents))),
        bottom: percent(y(Math.min(before, cents))),
        borderColor: color,
        [cents >= before ? 'borderTopWidth' : 'borderBottomWidth']: BORDER,
      };
    });

  return (
    <Column role="img" aria-label={label} gap="xs">
      <Row gap="sm">
        <View style={[styles.plot, { height }]}>
          {lines.flatMap(stepsOf).map((step, index) => (
            <View key={index} style={[styles.step, step]} />
          ))}
        </View>
        <View style={[styles.scale, { height }]}>
          {[...new Set([high, low])].map((cents) => (
            <Text key={cents} size="caption" color="muted">
              {formatMoney(cents, currency)}
            </Text>
          ))}
        </View>
      </Row>
      <Row spread>
        {[...new Set([firstDay, lastDay])].map((day) => (
          <Text key={day} size="caption" color="muted">
            {formatDate(day)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  plot: {
    flex: 1,
    marginVertical: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  step: { position: 'absolute', marginVertical: -BORDER / 2, borderLeftWidth: BORDER },
  scale: { justifyContent: 'space-between', alignItems: 'flex-end' },
}));
