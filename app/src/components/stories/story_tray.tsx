import type { UserSummary } from '@vitrine/domain/core/accounts';
import type { StoryGroup } from '@vitrine/domain/social/stories';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useFollowedLives } from '@/hooks/live/use_lives';
import { unexpired, useStoryTray } from '@/hooks/stories/use_stories';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { BORDER, space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';

interface Bubble {
  label: string;
  caption: string;
  user: Pick<UserSummary, 'handle' | 'avatarUrl'>;
  ring: 'text' | 'rule' | 'danger';
  disabled?: boolean;
  onPress(): void;
}

function TrayBubble({ caption, user, ring, ...button }: Bubble): ReactNode {
  const { colors } = useTheme();
  const isLive = ring === 'danger';
  return (
    <Tappable {...button} style={styles.bubble}>
      <View style={[styles.ring, { borderColor: colors[ring] }]}>
        <Avatar user={user} size={52} />
      </View>
      <Text
        size="caption"
        weight={isLive ? 'bold' : 'regular'}
        color={isLive ? 'danger' : 'text'}
        numberOfLines={1}
      >
        {caption}
      </Text>
    </Tappable>
  );
}

export function StoryTray(): ReactNode {
  const { navigate } = useNavigate();
  const myId = useMe().id;
  const online = useOnline();
  const lives = useFollowedLives().data ?? [];
  const tray = useStoryTray();
  const groups = (tray.data ?? []).filter((group) => unexpired(group).length > 0);
  const isMine = ({ author }: StoryGroup): boolean => author.id === myId;
  const storyBubble = ({ author, stories }: StoryGroup): Bubble => ({
    label: author.id === myId ? 'Your story' : `Story by ${author.handle}`,
    caption: author.id === myId ? 'Your story' : author.handle,
    user: author,
    ring: stories.every((story) => story.seenByMe) ? 'rule' : 'text',
    onPress: () => navigate('Stories', { userId: author.id }),
  });

  const bubbles: Bubble[] = [
    {
      label: 'You: add a story',
      caption: 'You',
      user: { handle: '+', avatarUrl: null },
      ring: 'rule',
      disabled: !online,
      onPress: () => navigate('StoryCamera'),
    },
    ...groups.filter(isMine).map(storyBubble),
    ...lives.map(({ id, host }): Bubble => ({
      label: `${host.handle} is live`,
      caption: 'LIVE',
      user: host,
      ring: 'danger',
      onPress: () => navigate('Live', { id }),
    })),
    ...groups.filter((group) => !isMine(group)).map(storyBubble),
  ];
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={bubbles}
      keyExtractor={(bubble) => bubble.label}
      renderItem={({ item }) => <TrayBubble {...item} />}
      onEndReached={() => tray.hasNextPage && void tray.fetchNextPage({ cancelRefetch: false })}
      style={styles.tray}
      contentContainerStyle={styles.bubbles}
    />
  );
}

const styles = StyleSheet.create({
  tray: { marginHorizontal: -space.lg, flexGrow: 0 },
  bubbles: { gap: space.sm, padding: space.md },
  bubble: { width: 66, alignItems: 'center', gap: BORDER },
  ring: { padding: BORDER, borderWidth: 3, borderRadius: 999 },
});
