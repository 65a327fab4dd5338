import type { Message } from '@vitrine/domain/social/chat';
import { useState, type ReactNode } from 'react';
import { PhotoZoom } from '@/components/media/photo_zoom';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { Column, Row } from '@/components/ui/layout/layout';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Photo } from '@/components/ui/photo';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { discardMessage, retryMessage, type QueuedMessage } from '@/hooks/chat/outbox';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { shortAge } from '@/utils/age';
import { MessageCard } from './message_card';

interface BubbleProps {
  mine: boolean;
  text?: string;
  imageUrl?: string | null;
  card?: ReactNode;
  status: string;
}

function Bubble({ mine, text, imageUrl, card, status }: BubbleProps): ReactNode {
  const styles = useStyles();
  const [zoomed, setZoomed] = useState(false);
  return (
    <Column gap="xs" style={[styles.bubble, mine && styles.mine]}>
      {card}
      {imageUrl ? (
        <Tappable label="Zoom in on the photo" onPress={() => setZoomed(true)}>
          <Photo url={imageUrl} size="medium" style={styles.photo} />
        </Tappable>
      ) : null}
      {text ? (
        <Text selectable color={mine ? 'background' : 'text'} style={[styles.words, mine && styles.myWords]}>
          {text}
        </Text>
      ) : null}
      <Text size="caption" color="muted">
        {status}
      </Text>
      {zoomed && imageUrl ? <PhotoZoom urls={[imageUrl]} first={0} onClose={() => setZoomed(false)} /> : null}
    </Column>
  );
}

export function SentMessage({ message }: { message: Message }): ReactNode {
  const styles = useStyles();
  const { id, senderId, text, imageUrl, cardKind, card, sentAt } = message;
  const mine = useMe().id === senderId;
  const safety = useSafetyActions({ targetKind: 'message', targetId: id, userId: senderId });
  return (
    <Row gap="none" style={[styles.line, mine && styles.myLine]}>
      <Bubble
        {...{ mine, text, imageUrl }}
        card={cardKind && <MessageCard kind={cardKind} card={card} />}
        status={shortAge(sentAt)}
      />
      {!mine && <MoreButton label="Message options" title="Message" color="muted" actions={safety} />}
    </Row>
  );
}

export function UnsentMessage({ queued }: { queued: QueuedMessage }): ReactNode {
  const styles = useStyles();
  const userId = useMe().id;
  const { text, imageUrl, listingId, itemId, collectionId } = queued.message;
  const withCard = (listingId ?? itemId ?? collectionId) ? ', with a card' : '';
  return (
    <Column gap="xs" style={styles.mine}>
      <Bubble
        mine
        text={text}
        imageUrl={imageUrl}
        status={(queued.refusal ? 'Not sent' : 'Pending') + withCard}
      />
      <ErrorText message={queued.refusal} />
      {queued.refusal && (
        <Row>
          <Button variant="quiet" label="Retry" onPress={() => retryMessage(userId, queued)} />
          <Button variant="quiet" label="Delete" onPress={() => discardMessage(userId, queued)} />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  line: { alignItems: 'flex-start' },
  myLine: { justifyContent: 'flex-end' },
  bubble: { maxWidth: '82%', alignItems: 'flex-start' },
  mine: { alignItems: 'flex-end' },
  words: {
    maxWidth: '100%',
    overflow: 'hidden',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: space.md,
    backgroundColor: colors.field,
  },
  myWords: { backgroundColor: colors.text },
  photo: { width: 220, height: 220, backgroundColor: colors.mount },
}));
