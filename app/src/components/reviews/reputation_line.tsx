import { countOf } from '@vitrine/domain/core/wording';
import { recordOf } from '@vitrine/domain/market/reviews';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/controls/tappable';
import { shownData } from '@/components/ui/feedback/loaded';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useReputation } from '@/hooks/reviews/use_reviews';
import { useNavigate } from '@/hooks/use_navigate';
import { space, TOUCH_TARGET } from '@/theme/theme';

/** Someone's rating and record, which opens their reviews. Its room is kept while it loads. */
export function ReputationLine({ userId }: { userId: string }): ReactNode {
  const navigation = useNavigate();
  const reputation = shownData(useReputation(userId));
  if (!reputation) return <View style={styles.line} />;
  const { rating, ratingCount, defaults } = reputation;
  return (
    <Tappable
      label={null}
      role="link"
      style={styles.line}
      onPress={() => navigation.push('Reviews', { id: userId })}
    >
      <Icon name={rating === null ? 'star-outline' : 'star'} size={18} color="accent" label="Reviews" />
      <Text size="small" color="muted" style={styles.words}>
        {rating !== null && (
          <Text size="small" weight="bold">{`${rating.toFixed(1)} (${ratingCount}) · `}</Text>
        )}
        {recordOf(reputation).join(' · ')}
        {defaults > 0 && (
          <Text size="small" weight="bold" color="danger">{` · ${countOf(defaults, 'trade')} not sent`}</Text>
        )}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
