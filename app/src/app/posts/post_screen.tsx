import type { ReactNode } from 'react';
import { PostCard } from '@/components/posts/post_card';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { usePost } from '@/hooks/posts/use_posts';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

export default function PostScreen({ params }: ScreenProps<'Post'>): ReactNode {
  const navigation = useNavigate();
  return (
    <Screen title="Post">
      <Loaded query={usePost(params.id)} skeleton="page">
        {(post) => (
          <Scroll>
            <PostCard post={post} onDeleted={() => navigation.popTo('Tabs')} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
