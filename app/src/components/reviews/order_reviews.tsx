import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { useOrderReviews } from '@/hooks/reviews/use_reviews';
import { ReviewCard } from './review_card';
import { ReviewForm } from './review_form';

/** For an order that was delivered or refunded. */
export function OrderReviews({ orderId }: { orderId: string }): ReactNode {
  const { openUntil, reviews = [] } = useOrderReviews(orderId).data ?? {};
  const [writing, setWriting] = useState(false);
  if (!openUntil && reviews.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle>Reviews</SectionTitle>
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {openUntil && (
        <>
          <Button
            needsNetwork
            variant="secondary"
            icon="star-outline"
            label="Write a review"
            onPress={() => setWriting(true)}
          />
          <Text size="small" color="muted">
            You can until {format(openUntil, 'd MMM yyyy')}.
          </Text>
        </>
      )}
      <Sheet open={writing} title="Review this deal" onClose={() => setWriting(false)}>
        <ReviewForm orderId={orderId} onSent={() => setWriting(false)} />
      </Sheet>
    </Column>
  );
}
