import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CommentComposer, LiveStage } from '@/components/live/live_stage';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Screen } from '@/components/ui/layout/screen';
import { useMe } from '@/hooks/accounts/use_session';
import { shareLive } from '@/hooks/live/share_live';
import { useHosting } from '@/hooks/live/use_hosting';
import { useLiveSession, useRemovalNotice } from '@/hooks/live/use_live_session';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

export default function LiveScreen({ params: { id } }: ScreenProps<'Live'>): ReactNode {
  const navigation = useNavigate();
  const myId = useMe().id;
  const query = useLiveSession(id);
  const live = shownData(query);
  const isHost = live?.hostId === myId;
  const hosting = useHosting(id, isHost ? live : undefined);
  const onAir = isHost ? hosting.onAir : live?.status === 'live';
  const removal = useRemovalNotice(id);
  const safety = useSafetyActions({ targetKind: 'live', targetId: id, userId: live?.hostId ?? myId });

  if (removal) {
    return (
      <Screen editor title="Live">
        <EmptyState icon="shield-alert-outline" title="You are off the air" message={removal} />
      </Screen>
    );
  }
  const actions = live && (
    <>
      {onAir && (
        <IconButton icon="share-variant-outline" label="Share this live" onPress={() => shareLive(live)} />
      )}
      {isHost ? (
        <Button
          compact
          variant="danger"
          label="End"
          busy={hosting.ending}
          onPress={hosting.end}
          style={styles.end}
        />
      ) : (
        <MoreButton label="Live options" title="Live" actions={safety} />
      )}
    </>
  );
  return (
    <Screen
      editor
      title={isHost ? 'Your live' : (live?.host.handle ?? 'Live')}
      pageTitle={live?.title || undefined}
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
