import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { Post } from '@vitrine/domain/social/posts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CommentQuote } from '@/components/comments/comment_quote';
import { Tappable } from '@/components/ui/controls/tappable';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useLike, withLike } from '@/hooks/posts/use_posts';
import { useViewAs } from '@/hooks/sharing/use_view_as';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { lineControl } from '@/theme/line_control';
import { space } from '@/theme/theme';

function LikeButton({ post }: { post: Post }): ReactNode {
  const [liked, setLiked] = useLike(post);
  const { likeCount } = withLike(post, liked);
  return (
    <Tappable
      label={`${liked ? 'Unlike' : 'Like'}, ${countOf(likeCount, 'like')}`}
      disabled={!useOnline()}
      onPress={() => setLiked(!liked)}
      style={lineControl}
    >
      <Icon name={liked ? 'heart' : 'heart-outline'} color="heart" />
      <Text color="onCard">{formatCount(likeCount)}</Text>
    </Tappable>
  );
}

export function PostFooter({ post }: { post: Post }): ReactNode {
  const { id, commentCount, latestComment, taggedCollection: collection } = post;
  const navigation = useNavigate();
  const viewAs = useViewAs();
  const openComments = (): void => navigation.push('Comments', { subject: 'post', id, ...viewAs });
  return (
    <View style={styles.footer}>
      <Row gap="lg">
        <LikeButton post={post} />
        <Tappable label={countOf(commentCount, 'comment')} style={lineControl} onPress={openComments}>
          <Icon name="comment-outline" size={22} color="onCard" />
          <Text color="onCard">{formatCount(commentCount)}</Text>
        </Tappable>
        {collection && (
          <Tappable
            label={null}
            onPress={() => navigation.navigate('Collection', { id: collection.id, ...viewAs })}
            style={[lineControl, styles.collection]}
          >
            <Text size="small" weight="italic" color="onCard" numberOfLines={1} style={styles.collection}>
              {collection.name}
            </Text>
            <Icon name="chevron-right" size={20} color="gold" />
          </Tappable>
        )}
      </Row>
      {latestComment && (
        <Tappable label={null} style={[lineControl, styles.quote]} onPress={openComments}>
          <CommentQuote comment={latestComment} color="onCard" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.md },
  collection: { flexShrink: 1, marginLeft: 'auto' },
  quote: { paddingBottom: space.md },
});
