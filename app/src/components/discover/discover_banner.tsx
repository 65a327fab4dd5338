import type { Category } from '@vitrine/domain/core/categories';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { SearchBox } from '@/components/ui/forms/search_box';
import { Text } from '@/components/ui/text';
import { KIND_ICONS } from '@/const/kind_icons';
import { useMe } from '@/hooks/accounts/use_session';
import { BORDER, raised, space } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';

function KindCard({ category }: { category: Category }): ReactNode {
  const { kindColors } = useTheme();
  const styles = useStyles();
  const { fill, edge } = kindColors[category];
  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <View style={[styles.art, { backgroundColor: edge }]}>
        <Icon name={KIND_ICONS[category]} size={28} color="onCard" />
      </View>
      <View style={[styles.line, { backgroundColor: edge }]} />
      <View style={[styles.line, styles.shortLine, { backgroundColor: edge }]} />
    </View>
  );
}

export function DiscoverBanner({
  value,
  onChange,
}: {
  value: string;
  onChange(text: string): void;
}): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { interests } = useMe();
  return (
    <Column padded style={styles.banner}>
      <Row aria-hidden style={styles.cards}>
        {interests.slice(0, 2).map((category) => (
          <KindCard key={category} category={category} />
        ))}
      </Row>
      <Text size="display" weight="bold" color="onCard">
        {'See what\n'}
        <Text size="display" weight="bold" color="gold">
          collectors
        </Text>{' '}
        keep
      </Text>
      <SearchBox
        label="People, collections, listings, #tags"
        value={value}
        onChange={onChange}
        style={raised(colors.trim)}
      />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { backgroundColor: colors.card, overflow: 'hidden' },
  cards: { position: 'absolute', top: 2, right: -space.md, transform: [{ rotate: '10deg' }] },
  card: { width: 60, height: 84, gap: space.xs, padding: 6, borderWidth: BORDER, borderColor: colors.trim },
  art: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  line: { height: 3 },
  shortLine: { width: '60%' },
}));
