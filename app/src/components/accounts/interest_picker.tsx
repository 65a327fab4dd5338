import { CATEGORIES, CATEGORY_LABELS, type Category } from '@vitrine/domain/core/categories';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { KIND_ICONS } from '@/const/kind_icons';
import { raised, space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';

export function InterestPicker({
  value,
  onChange,
}: {
  value: Category[];
  onChange(value: Category[]): void;
}): ReactNode {
  const { colors, kindColors } = useTheme();
  return (
    <Row wrap gap="md" style={styles.kinds}>
      {CATEGORIES.map((category) => {
        const picked = value.includes(category);
        const { fill, edge } = kindColors[category];
        return (
          <Tappable
            key={category}
            role="checkbox"
            aria-checked={picked}
            label={CATEGORY_LABELS[category]}
            onPress={() =>
              onChange(picked ? value.filter((other) => other !== category) : [...value, category])
            }
            style={[styles.kind, raised(edge), { backgroundColor: picked ? fill : colors.background }]}
          >
            <Row spread>
              <Icon name={KIND_ICONS[category]} size={28} />
              <Icon name={picked ? 'checkbox-marked' : 'checkbox-blank-outline'} />
            </Row>
            <Text weight="bold">{CATEGORY_LABELS[category]}</Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  kinds: { alignItems: 'stretch' },
  kind: { flexGrow: 1, flexBasis: '40%', gap: space.xs, padding: space.sm },
});
