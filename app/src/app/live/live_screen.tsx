import { usePreventRemove } from '@react-navigation/native';
import { countOf } from '@vitrine/domain/core/wording';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CommentComposer, LiveStage } from '@/components/live/live_stage';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Screen } from '@/components/ui/layout/screen';
import { useMe } from '@/hooks/accounts/use_session';
import { announce, announceError } from '@/hooks/feedback';
import { useEndLive, useLiveSession } from '@/hooks/live/use_live_session';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { confirm } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

export default function LiveScreen({ params: { id } }: ScreenProps<'Live'>): ReactNode {
  const navigation = useNavigate();
  const myId = useMe().id;
  const query = useLiveSession(id);
  const ending = useEndLive();
  const live = shownData(query);
  const isHost = live?.hostId === myId;
  // A host who cannot reach the server still leaves, and the live then ends by itself.
  const onAir = live?.status === 'live' && !ending.isError;
  const safety = useSafetyActions({ targetKind: 'live', targetId: id, userId: live?.hostId ?? myId });
  const end = (): void => ending.mutate({ params: { id } }, { onError: announceError });

  usePreventRemove(isHost && onAir, async () => {
    if (
      await confirm({
        title: 'End your live?',
        message: 'Leaving ends it for everyone.',
        action: 'End live',
        cancel: 'Stay',
      })
    )
      end();
  });

  const finalPeak = isHost && !onAir ? live.viewerPeak : undefined;
  useEffect(() => {
    if (finalPeak === undefined) return;
    announce(`Your live has ended. Its peak was ${countOf(finalPeak, 'viewer')}.`);
    navigation.popTo('Tabs', { screen: 'Profile' });
  }, [finalPeak, navigation]);

  const actions = isHost ? (
    <Button compact variant="danger" label="End" busy={ending.isPending} onPress={end} style={styles.end} />
  ) : (
    live && <MoreButton label="Live options" title="Live" actions={safety} />
  );
  return (
    <Screen
      editor
      title={live ? [isHost ? 'You' : live.host.handle, live.title].filter(Boolean).join(': ') : 'Live'}
      actions={actions}
      footer={onAir && <CommentComposer liveId={id} />}
    >
      <Loaded query={query} skeleton="page">
        {(live) =>
          onAir ? (
            <LiveStage live={live} isHost={isHost} />
          ) : (
            <EmptyState
              icon="broadcast-off"
              title="This live has ended"
              message={`See what else ${live.host.handle} keeps.`}
            >
              <Button
                label="Open their profile"
                onPress={() => navigation.replace('User', { id: live.hostId })}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ end: { marginHorizontal: space.sm } });
