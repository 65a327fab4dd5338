import type { LiveComment } from '@vitrine/domain/social/live';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Row } from '@/components/ui/layout/layout';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Text } from '@/components/ui/text';
import { useLiveComments } from '@/hooks/live/use_live_session';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

function Comment({ author, text, onBlocked }: LiveComment & { onBlocked(): void }): ReactNode {
  const styles = useStyles();
  // Comments are not stored, so a report is about their author.
  const safety = useSafetyActions({
    targetKind: 'user',
    targetId: author.id,
    userId: author.id,
    quote: text,
    onBlocked,
  });
  return (
    <Row gap="none" style={styles.comment}>
      <Text size="small" color="onCard" style={styles.words}>
        <Text size="small" weight="bold" color="gold">
          {author.handle}
        </Text>{' '}
        {text}
      </Text>
      {safety.length > 0 && (
        <MoreButton
          label={`Options for ${author.handle}`}
          title={author.handle}
          color="onCard"
          actions={safety}
        />
      )}
    </Row>
  );
}

export function LiveComments({ liveId }: { liveId: string }): ReactNode {
  const styles = useStyles();
  const [blockedIds, setBlockedIds] = useState<string[]>([]);
  const comments = useLiveComments(liveId).filter(({ author }) => !blockedIds.includes(author.id));
  return (
    <FlatList
      inverted
      data={comments}
      renderItem={({ item }) => (
        <Comment {...item} onBlocked={() => setBlockedIds((ids) => [...ids, item.author.id])} />
      )}
      style={styles.overlay}
      contentContainerStyle={styles.comments}
    />
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '40%' },
  comments: { gap: space.xs, padding: space.md },
  comment: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: space.md,
    backgroundColor: colors.card,
  },
  words: { flexShrink: 1, minWidth: 0, paddingVertical: space.sm, paddingHorizontal: space.md },
}));
