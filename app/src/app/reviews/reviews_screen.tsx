import { countOf } from '@vitrine/domain/core/wording';
import { recordOf, type Reputation } from '@vitrine/domain/market/reviews';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ReviewCard } from '@/components/reviews/review_card';
import { Stars } from '@/components/reviews/stars';
import { Segments } from '@/components/ui/controls/segments';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { shownData } from '@/components/ui/feedback/loaded';
import { Column, Row } from '@/components/ui/layout/layout';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useReputation, useReviewsOf } from '@/hooks/reviews/use_reviews';
import { space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

const KINDS = [
  { value: false, label: 'Paid orders' },
  { value: true, label: 'Swaps' },
];

function Summary({ reputation, swap }: { reputation: Reputation; swap: boolean }): ReactNode {
  const [rating, count] = swap
    ? [reputation.swapRating, reputation.swapRatingCount]
    : [reputation.rating, reputation.ratingCount];
  return (
    <Column gap="xs" style={styles.summary}>
      {rating !== null && (
        <Row>
          <Text size="display" weight="bold">
            {rating.toFixed(1)}
          </Text>
          <Stars rating={rating} />
          <Text color="muted">from {countOf(count, 'collector')}</Text>
        </Row>
      )}
      <Text size="small" color="muted">
        {recordOf(reputation).join(' · ')}
      </Text>
    </Column>
  );
}

export default function ReviewsScreen({ params }: ScreenProps<'Reviews'>): ReactNode {
  const reputation = shownData(useReputation(params.id));
  const [chosen, choose] = useState<boolean>();
  const swap = chosen ?? (reputation?.ratingCount === 0 && reputation.swapRatingCount > 0);
  return (
    <Screen title="Reviews">
      <Segments choices={KINDS} value={swap} onChange={choose} />
      <PagedList
        query={useReviewsOf(params.id, swap)}
        header={reputation && <Summary reputation={reputation} swap={swap} />}
        render={(review) => <ReviewCard review={review} />}
        empty={
          <EmptyState
            icon="star-outline"
            title="No reviews yet"
            message={`Each side can review ${swap ? 'a swap' : 'an order'} once it is delivered.`}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: space.lg, paddingBottom: space.sm } });
