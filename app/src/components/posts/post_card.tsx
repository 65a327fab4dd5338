import type { Post } from '@vitrine/domain/social/posts';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { CARD_RADIUS, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { PickupsPanel } from './pickups_panel';
import { PostFooter } from './post_footer';
import { PostHeader } from './post_header';
import { PostPanel } from './post_panel';

interface Props {
  post: Post;
  /** All of its pickups are listed beneath it, so it shows none itself. */
  piecesFollow?: boolean;
  onDeleted?(): void;
}

export function PostCard({ post, piecesFollow, onDeleted }: Props): ReactNode {
  const styles = useStyles();
  const { id, caption, pickups } = post;
  return (
    <View role="article" style={styles.card}>
      <PostHeader post={post} onDeleted={onDeleted} />
      {caption ? (
        <Text selectable color="onCard" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      {/* Lists recycle cards, and the next post must not inherit this one's page, playback or like. */}
      <Fragment key={id}>
        {pickups && !piecesFollow && <PickupsPanel post={post} pickups={pickups} />}
        <PostPanel post={post} />
        <PostFooter post={post} />
      </Fragment>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: space.md, borderRadius: CARD_RADIUS, backgroundColor: colors.card },
  caption: { paddingHorizontal: space.md, paddingBottom: space.md },
}));
