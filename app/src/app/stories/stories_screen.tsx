import { useState, type ReactNode } from 'react';
import { StoryViewer } from '@/components/stories/story_viewer';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { unexpired, useStoriesOf } from '@/hooks/stories/use_stories';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

export default function StoriesScreen({ params }: ScreenProps<'Stories'>): ReactNode {
  const navigation = useNavigate();
  const query = useStoriesOf(params.userId);
  const [chosenId, setChosenId] = useState<string>();
  const group = shownData(query);
  const stories = group ? unexpired(group) : [];
  const story =
    stories.find(({ id }) => id === chosenId) ?? stories.find(({ seenByMe }) => !seenByMe) ?? stories[0];
  if (!group || !story) {
    return (
      <Screen editor title="Story">
        <Loaded query={query} skeleton="page">
          {() => (
            <EmptyState
              icon="clock-outline"
              title="No stories now"
              message="A story lasts 24 hours. Look again later."
            />
          )}
        </Loaded>
      </Screen>
    );
  }
  // Held, so that the viewer stays put once this one counts as seen.
  if (story.id !== chosenId) setChosenId(story.id);
  const index = stories.indexOf(story);
  const [previous, next] = [stories[index - 1], stories[index + 1]];
  return (
    <StoryViewer
      key={story.id}
      author={group.author}
      story={story}
      place={`${index + 1} of ${stories.length}`}
      onPrevious={previous && (() => setChosenId(previous.id))}
      onNext={() => (next ? setChosenId(next.id) : navigation.popTo('Tabs'))}
    />
  );
}
