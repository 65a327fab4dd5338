import type { Post } from '@vitrine/domain/social/posts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemTile } from '@/components/collections/item_tile';
import { PostCard } from '@/components/posts/post_card';
import { Loaded } from '@/components/ui/feedback/loaded';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { usePickedUp, usePost } from '@/hooks/posts/use_posts';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

function AllPickups({ post, card }: { post: Post; card: ReactElement }): ReactNode {
  const navigation = useNavigate();
  return (
    <PagedList
      query={usePickedUp(post.id)}
      columns={3}
      header={<View style={styles.card}>{card}</View>}
      render={(item) => <ItemTile item={item} onPress={() => navigation.push('Item', { id: item.id })} />}
      empty={null}
    />
  );
}

export default function PostScreen({ params }: ScreenProps<'Post'>): ReactNode {
  const navigation = useNavigate();
  const query = usePost(params.id);
  return (
    <Screen title={query.data?.pickups ? 'Pickups' : 'Post'}>
      <Loaded query={query} skeleton="page">
        {(post) => {
          const card = <PostCard piecesFollow post={post} onDeleted={() => navigation.popTo('Tabs')} />;
          return post.pickups ? <AllPickups post={post} card={card} /> : <Scroll>{card}</Scroll>;
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.lg } });
