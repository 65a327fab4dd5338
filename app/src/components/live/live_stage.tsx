import { LIVE_LIMITS, type LiveSession } from '@vitrine/domain/social/live';
import { formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ComposerRow } from '@/components/chat/composer_row';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout/layout';
import { useFallback } from '@/hooks/live/use_go_live';
import { commentOnLive } from '@/hooks/live/use_live_session';
import { hasWebRtc } from '@/hooks/live/use_live_stream';
import { useOnline } from '@/hooks/use_online';
import { space } from '@/theme/theme';
import { LiveComments } from './live_comments';
import { LivePicture } from './live_picture';
import { LiveUnavailable } from './live_unavailable';
import { TestClip } from './test_clip';

export function LiveStage({ live, isHost }: { live: LiveSession; isHost: boolean }): ReactNode {
  const [attempt, setAttempt] = useState(0);
  const fallback = useFallback() === 'test_clip' ? <TestClip /> : <LiveUnavailable />;
  return (
    <View style={styles.stage}>
      {live.source === 'camera' && hasWebRtc() ? (
        <LivePicture key={attempt} liveId={live.id} isHost={isHost} onRetry={() => setAttempt(attempt + 1)} />
      ) : (
        fallback
      )}
      <Row style={styles.badges}>
        <Badge strong icon="broadcast" label="LIVE" />
        <Badge icon="eye-outline" label={`${formatCount(live.viewerCount)} watching`} />
        {isHost && <Badge label={`Peak ${formatCount(live.viewerPeak)}`} />}
      </Row>
      <LiveComments liveId={live.id} />
    </View>
  );
}

export function CommentComposer({ liveId }: { liveId: string }): ReactNode {
  return (
    <ComposerRow
      label="Comment"
      maxLength={LIVE_LIMITS.chat}
      disabled={!useOnline()}
      onSend={(text) => commentOnLive(liveId, text)}
    />
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center' },
  badges: { position: 'absolute', top: space.md, left: space.md },
});
