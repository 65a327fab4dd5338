import { splitMentions, type Comment } from '@vitrine/domain/social/comments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Tappable } from '@/components/ui/controls/tappable';
import { Column, Row } from '@/components/ui/layout/layout';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useDeleteComment } from '@/hooks/comments/use_comments';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useOpenProfile } from '@/hooks/sharing/use_view_as';
import { space, TOUCH_TARGET } from '@/theme/theme';
import { shortAge } from '@/utils/age';

const AVATAR = 28;
const INDENT = AVATAR + space.sm;

interface Props {
  comment: Comment;
  /** Of what it is on. */
  ownerId: string;
  onReply?(): void;
}

export function CommentRow({ comment, ownerId, onReply }: Props): ReactNode {
  const { id, author, mentions } = comment;
  const openProfile = useOpenProfile();
  const remove = useDeleteComment(comment);
  const mayDelete = [author.id, ownerId].includes(useMe().id);
  // Blocking the owner hides the whole thread; blocking anyone else leaves it open.
  const onBlocked = author.id === ownerId ? undefined : () => undefined;
  const safety = useSafetyActions({ targetKind: 'comment', targetId: id, userId: author.id, onBlocked });
  const words = splitMentions(comment.text).map(({ text, handle }, index) => {
    const person = mentions.find((mention) => mention.handle.toLowerCase() === handle);
    if (!person) return text;
    return (
      <Text key={index} role="link" weight="bold" color="accent" onPress={() => openProfile(person.id)}>
        {text}
      </Text>
    );
  });
  return (
    <Column role="article" gap="none" style={[styles.comment, comment.parentId !== null && styles.indented]}>
      <Row gap="none">
        <Tappable label={null} style={styles.author} onPress={() => openProfile(author.id)}>
          <Avatar user={author} size={AVATAR} />
          <Text size="small" weight="bold" numberOfLines={1} style={styles.handle}>
            {author.handle}
          </Text>
          <Text size="caption" color="muted">
            {author.id === ownerId && 'Owner · '}
            {shortAge(comment.createdAt)}
          </Text>
        </Tappable>
        {onReply && (
          <IconButton
            icon="reply-outline"
            color="muted"
            label={`Reply to ${author.handle}`}
            onPress={onReply}
          />
        )}
        <MoreButton
          label="Comment options"
          title="Comment"
          color="muted"
          actions={[
            mayDelete && {
              label: 'Delete comment',
              icon: 'trash-can-outline',
              danger: true,
              needsNetwork: true,
              onPress: remove,
            },
            ...safety,
          ]}
        />
      </Row>
      <Text selectable style={styles.indented}>
        {words}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  comment: { paddingTop: space.sm },
  indented: { paddingLeft: INDENT },
  author: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  handle: { flexShrink: 1 },
});
