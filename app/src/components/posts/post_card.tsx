import type { Post } from '@vitrine/domain/social/posts';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { announceError } from '@/hooks/feedback';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useDeletePost, useLike, withLike } from '@/hooks/posts/use_posts';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { CARD_RADIUS, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { shortAge } from '@/utils/age';
import { PostPanel } from './post_panel';

function LikeButton({ post }: { post: Post }): ReactNode {
  const styles = useStyles();
  const [liked, setLiked] = useLike(post);
  const { likeCount } = withLike(post, liked);
  return (
    <Tappable
      label={`${liked ? 'Unlike' : 'Like'}, ${countOf(likeCount, 'like')}`}
      disabled={!useOnline()}
      onPress={() => setLiked(!liked)}
      style={styles.target}
    >
      <Icon name={liked ? 'heart' : 'heart-outline'} color="heart" />
      <Text color="onCard">{formatCount(likeCount)}</Text>
    </Tappable>
  );
}

export function PostCard({ post, onDeleted }: { post: Post; onDeleted?(): void }): ReactNode {
  const styles = useStyles();
  const { id, author, caption, taggedCollection: collection } = post;
  const { navigate } = useNavigate();
  const deletePost = useDeletePost(id);
  const safety = useSafetyActions({ targetKind: 'post', targetId: id, userId: author.id });
  const isMine = useMe().id === author.id;
  return (
    <View role="article" style={styles.card}>
      <Row gap="none" style={styles.header}>
        <Tappable
          label={null}
          onPress={() => navigate('User', { id: author.id })}
          style={[styles.target, styles.shrinks]}
        >
          <Avatar user={author} size={36} />
          <Text weight="bold" color="gold" numberOfLines={1} style={styles.shrinks}>
            {author.handle}
          </Text>
        </Tappable>
        <Text size="small" color="onCard" style={styles.age}>
          {shortAge(post.createdAt)}
        </Text>
        <MoreButton
          label="Post options"
          title="Post"
          color="onCard"
          actions={[
            isMine && {
              label: 'Delete post',
              icon: 'trash-can-outline',
              danger: true,
              needsNetwork: true,
              onPress: () => void deletePost().then((deleted) => deleted && onDeleted?.(), announceError),
            },
            ...safety,
          ]}
        />
      </Row>
      {caption ? (
        <Text selectable color="onCard" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      {/* Lists recycle cards, and the next post must not inherit this one's page or playback. */}
      <PostPanel key={id} post={post} />
      <Row spread gap="lg" style={styles.footer}>
        <LikeButton key={id} post={post} />
        {collection && (
          <Tappable
            label={null}
            onPress={() => navigate('Collection', { id: collection.id })}
            style={[styles.target, styles.collection]}
          >
            <Text size="small" weight="italic" color="onCard" numberOfLines={1} style={styles.collection}>
              {collection.name}
            </Text>
            <Icon name="chevron-right" size={20} color="gold" />
          </Tappable>
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: space.md, borderRadius: CARD_RADIUS, backgroundColor: colors.card },
  header: { paddingLeft: space.md, paddingVertical: space.xs },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  age: { paddingLeft: space.sm },
  shrinks: { flex: 1 },
  collection: { flexShrink: 1 },
  caption: { paddingHorizontal: space.md, paddingBottom: space.md },
  footer: { paddingHorizontal: space.md },
}));
