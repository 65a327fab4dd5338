import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useMe } from '@/hooks/accounts/use_session';
import { usePostsOf } from '@/hooks/posts/use_posts';
import { useNavigate } from '@/hooks/use_navigate';
import { PostCard } from './post_card';

interface Props {
  userId: string;
  header: ReactElement;
  as?: 'visitor';
}

export function ProfilePosts({ userId, header, as }: Props): ReactNode {
  const { navigate } = useNavigate();
  const isMine = useMe().id === userId && !as;
  const message = isMine
    ? 'Show your followers a new pickup.'
    : 'Follow them to see their first post on Home.';
  return (
    <PagedList
      query={usePostsOf(userId, as)}
      header={header}
      render={(post) => <PostCard post={post} />}
      empty={
        <EmptyState icon="post-outline" title="No posts yet" message={message}>
          {isMine && (
            <Button needsNetwork icon="plus" label="New post" onPress={() => navigate('PostComposer', {})} />
          )}
        </EmptyState>
      }
    />
  );
}
