import { MODE_LABELS } from '@vitrine/domain/collections/collections';
import { formatCount } from '@vitrine/domain/core/wording';
import type { Pickups, Post } from '@vitrine/domain/social/posts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Tappable } from '@/components/ui/controls/tappable';
import { Row } from '@/components/ui/layout/layout';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { announceError } from '@/hooks/feedback';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useDeletePost } from '@/hooks/posts/use_posts';
import { useOpenProfile } from '@/hooks/sharing/use_view_as';
import { useNavigate } from '@/hooks/use_navigate';
import { lineControl } from '@/theme/line_control';
import { space, TOUCH_TARGET } from '@/theme/theme';
import { shortAge } from '@/utils/age';

function Addition({ pickups: { count, name, mode } }: { pickups: Pickups }): ReactNode {
  return (
    <Text size="small" color="onCard" numberOfLines={2}>
      added {formatCount(count)} to{' '}
      <Text size="small" weight="bold" color="onCard">
        {name}
      </Text>
      {mode === 'for_sale' && ` · ${MODE_LABELS.for_sale}`}
    </Text>
  );
}

export function PostHeader({ post, onDeleted }: { post: Post; onDeleted?(): void }): ReactNode {
  const { id, author, pickups } = post;
  const navigation = useNavigate();
  const openProfile = useOpenProfile();
  const deletePost = useDeletePost(post);
  const safety = useSafetyActions({ targetKind: 'post', targetId: id, userId: author.id });
  const isMine = useMe().id === author.id;
  return (
    <Row gap="none" style={styles.header}>
      <Tappable label="Profile of the author" style={lineControl} onPress={() => openProfile(author.id)}>
        <Avatar user={author} size={36} />
      </Tappable>
      <Tappable
        label={null}
        style={styles.byline}
        onPress={() =>
          pickups ? navigation.push('Collection', { id: pickups.collectionId }) : openProfile(author.id)
        }
      >
        <Text weight="bold" color="gold" numberOfLines={1}>
          {author.handle}
        </Text>
        {pickups && <Addition pickups={pickups} />}
      </Tappable>
      <Text size="small" color="onCard">
        {shortAge(post.createdAt)}
      </Text>
      <MoreButton
        label="Post options"
        title={pickups ? 'Pickups' : 'Post'}
        color="onCard"
        actions={[
          isMine && {
            label: pickups ? 'Delete this card' : 'Delete post',
            icon: 'trash-can-outline',
            danger: true,
            needsNetwork: true,
            onPress: () => void deletePost().then((deleted) => deleted && onDeleted?.(), announceError),
          },
          ...safety,
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.md, paddingVertical: space.sm },
  byline: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', paddingRight: space.sm },
});
