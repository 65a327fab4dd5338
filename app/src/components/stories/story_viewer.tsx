import { useIsFocused } from '@react-navigation/native';
import type { UserSummary } from '@vitrine/domain/core/accounts';
import type { Story } from '@vitrine/domain/social/stories';
import { useEffect, useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column } from '@/components/ui/layout/layout';
import { Menu } from '@/components/ui/overlays/menu';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { announce, announceError } from '@/hooks/feedback';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useDeleteStory, useMarkSeen } from '@/hooks/stories/use_stories';
import { confirm } from '@/hooks/use_confirm';
import { shortAge } from '@/utils/age';
import { StoryPicture } from './story_picture';
import { TimedBar } from './timed_bar';

const PHOTO_SECONDS = 7;

interface Props {
  author: UserSummary;
  story: Story;
  /** Such as "2 of 3". */
  place: string;
  onPrevious?(): void;
  onNext(): void;
}

export function StoryViewer({ author, story, place, onPrevious, onNext }: Props): ReactNode {
  const { id } = story;
  const [paused, setPaused] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  const inFront = useIsFocused();
  const isMine = useMe().id === author.id;
  const safety = useSafetyActions({ targetKind: 'story', targetId: id, userId: author.id });
  const deletion = useDeleteStory();
  const { mutate: markSeen } = useMarkSeen();
  useEffect(() => markSeen({ params: { id } }), [id, markSeen]);

  async function remove(): Promise<void> {
    if (
      !(await confirm({
        title: 'Delete this story?',
        message: 'This cannot be undone.',
        action: 'Delete',
        danger: true,
      }))
    )
      return;
    await deletion.mutateAsync({ params: { id } });
    announce('Story deleted.');
    onNext();
  }

  function openMenu(): void {
    setPaused(true);
    setMenuOpen(true);
  }

  const footer = (
    <>
      <IconButton
        icon="chevron-left"
        repeatable
        label="Previous story"
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Column grow gap="xs">
        <Text size="small" centered>
          {place} · {shortAge(story.createdAt)}
        </Text>
        {story.kind === 'photo' && (
          <TimedBar label="Time shown" seconds={PHOTO_SECONDS} paused={paused || !inFront} onFull={onNext} />
        )}
      </Column>
      {story.kind === 'photo' && (
        <IconButton
          icon={paused ? 'play' : 'pause'}
          label={paused ? 'Resume' : 'Pause'}
          onPress={() => setPaused(!paused)}
        />
      )}
      <IconButton icon="chevron-right" repeatable label="Next story" onPress={onNext} />
    </>
  );
  return (
    <Screen
      editor
      title={author.handle}
      footer={footer}
      actions={<IconButton icon="dots-vertical" label="Story options" onPress={openMenu} />}
    >
      <StoryPicture {...story} onEnd={paused ? undefined : onNext} />
      <Menu
        open={menuOpen}
        title="Story"
        onClose={() => setMenuOpen(false)}
        actions={[
          isMine && {
            label: 'Delete story',
            icon: 'trash-can-outline',
            danger: true,
            needsNetwork: true,
            onPress: () => void remove().catch(announceError),
          },
          ...safety,
        ]}
      />
    </Screen>
  );
}
