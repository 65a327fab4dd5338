import type { ReactNode } from 'react';
import { FirstCollection } from '@/components/collections/first_collection';
import { HomeSuggestions } from '@/components/discover/home_suggestions';
import { TabPage } from '@/components/navigation/tab_page';
import { PostCard } from '@/components/posts/post_card';
import { StoryTray } from '@/components/stories/story_tray';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useFeed } from '@/hooks/posts/use_posts';
import { useRefresh } from '@/hooks/use_api';

/** Suggestions stay beneath a feed that is shorter, so that a first post or follow does not end them. */
const FEW_POSTS = 5;

export default function HomeScreen(): ReactNode {
  const feed = useFeed();
  const refresh = useRefresh();
  const refetch: typeof feed.refetch = () => {
    void refresh('stories', 'live');
    return feed.refetch();
  };
  const lastOfFew = feed.data && feed.data.length < FEW_POSTS && feed.data.at(-1);
  return (
    <TabPage name="Home">
      <PagedList
        query={{ ...feed, refetch }}
        header={<StoryTray />}
        render={(post) => (
          <>
            <PostCard post={post} />
            {post === lastOfFew && <HomeSuggestions />}
          </>
        )}
        empty={
          <>
            <EmptyState
              icon="account-multiple-plus-outline"
              title="Your feed is empty"
              message="Follow collectors to see their new pieces, posts, stories and lives here."
            >
              <FirstCollection />
            </EmptyState>
            <HomeSuggestions />
          </>
        }
      />
    </TabPage>
  );
}
