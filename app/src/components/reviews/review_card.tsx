import type { Review } from '@vitrine/domain/market/reviews';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column, Row } from '@/components/ui/layout/layout';
import { MoreButton, type MenuAction } from '@/components/ui/overlays/menu';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { ReplyForm } from './review_form';
import { Stars } from './stars';

export function ReviewCard({ review }: { review: Review }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  const myId = useMe().id;
  const [replying, setReplying] = useState(false);
  const { id, author, authorSide, swap, text, reply } = review;
  const report = (label: string, targetKind: 'review' | 'review_reply'): MenuAction => ({
    label,
    icon: 'flag-outline',
    needsNetwork: true,
    onPress: () => navigation.navigate('Report', { targetKind, targetId: id }),
  });
  const actions = [
    author?.id !== myId && report('Report the review', 'review'),
    reply !== null && review.subjectId !== myId && report('Report the reply', 'review_reply'),
  ];
  const who = author?.id === myId ? 'You' : author ? `@${author.handle}` : 'A collector';
  const did = swap ? 'swapped' : authorSide === 'buyer' ? 'bought' : 'sold';
  return (
    <Column gap="xs" style={styles.card}>
      <Row spread style={styles.heading}>
        <Column gap="none" grow>
          <Stars rating={review.rating} />
          <Text
            size="small"
            color="muted"
          >{`${who} ${did} · ${format(review.createdAt, 'd MMM yyyy')}`}</Text>
        </Column>
        {review.canReply && (
          <Button compact needsNetwork variant="quiet" label="Reply" onPress={() => setReplying(true)} />
        )}
        {actions.some(Boolean) && (
          <MoreButton label="More about this review" title="Review" actions={actions} />
        )}
      </Row>
      {text !== '' && <Text selectable>{text}</Text>}
      {reply !== null && (
        <Column gap="none" style={styles.reply}>
          <Text size="caption" weight="bold" color="muted">
            Reply
          </Text>
          <Text selectable size="small">
            {reply}
          </Text>
        </Column>
      )}
      <Sheet open={replying} title="Reply to this review" onClose={() => setReplying(false)}>
        <ReplyForm reviewId={id} onSent={() => setReplying(false)} />
      </Sheet>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  heading: { minHeight: TOUCH_TARGET },
  reply: { marginTop: space.xs, paddingLeft: space.md, borderLeftWidth: BORDER, borderColor: colors.trim },
}));
