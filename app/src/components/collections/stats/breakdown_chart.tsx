import type { Category } from '@vitrine/domain/core/categories';
import { barsOf, BREAKDOWN_NOUNS, footnoteOf, type Measure } from '@vitrine/domain/collections/stat_charts';
import type { Breakdown, Group } from '@vitrine/domain/collections/stats';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/use_theme';
import { Bar, StandingBar } from './bar';

const FIRST_BARS = 8;
const MORE_BARS = 50;

interface Props {
  breakdown: Breakdown;
  groups: Group[];
  measure: Measure;
  onOpen(value: string): void;
}

export function BreakdownChart({ breakdown, groups, measure, onOpen }: Props): ReactNode {
  const { colors, kindColors } = useTheme();
  const [limit, setLimit] = useState(FIRST_BARS);
  const standing = breakdown === 'year';
  const Shape = standing ? StandingBar : Bar;
  const bars = barsOf(breakdown, groups, measure).map(({ value, ...bar }) => (
    <Shape
      key={value}
      {...bar}
      fill={breakdown === 'category' ? kindColors[value as Category].fill : colors.gold}
      onPress={() => onOpen(value)}
    />
  ));
  if (bars.length === 0) return null;
  const title = `By ${BREAKDOWN_NOUNS[breakdown]}`;
  const footnote = footnoteOf(breakdown, groups, measure);
  return (
    <Column role="group" aria-label={title} gap="sm">
      <SectionTitle>{title}</SectionTitle>
      {standing ? (
        <ScrollView horizontal contentContainerStyle={styles.columns}>
          {bars}
        </ScrollView>
      ) : (
        <Column gap="none">
          {bars.slice(0, limit)}
          {bars.length > limit && (
            <Button compact variant="quiet" label="Show more" onPress={() => setLimit(limit + MORE_BARS)} />
          )}
        </Column>
      )}
      {footnote !== '' && (
        <Text size="small" color="muted">
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ columns: { flexGrow: 1 } });
