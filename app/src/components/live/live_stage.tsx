import { LIVE_LIMITS, type LiveSession } from '@vitrine/domain/social/live';
import { formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ComposerRow } from '@/components/chat/composer_row';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useFallback } from '@/hooks/live/use_go_live';
import { commentOnLive } from '@/hooks/live/use_live_session';
import { hasWebRtc } from '@/hooks/live/use_live_stream';
import { useOnline } from '@/hooks/use_online';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { LiveComments } from './live_comments';
import { LivePicture } from './live_picture';
import { LiveUnavailable } from './live_unavailable';
import { TestClip } from './test_clip';

export function LiveStage({ live, isHost }: { live: LiveSession; isHost: boolean }): ReactNode {
  const styles = useStyles();
  const [attempt, setAttempt] = useState(0);
  const fallback = useFallback() === 'test_clip' ? <TestClip /> : <LiveUnavailable />;
  return (
    <View style={styles.stage}>
      {live.source === 'camera' && hasWebRtc() ? (
        <LivePicture key={attempt} liveId={live.id} isHost={isHost} onRetry={() => setAttempt(attempt + 1)} />
      ) : (
        fallback
      )}
      <Column gap="sm" style={styles.top}>
        <Row>
          <Badge strong icon="broadcast" label="LIVE" />
          <Badge icon="eye-outline" label={`${formatCount(live.viewerCount)} watching`} />
          {isHost && <Badge label={`Peak ${formatCount(live.viewerPeak)}`} />}
        </Row>
        {live.title ? (
          <Text size="small" weight="bold" color="onCard" numberOfLines={2} style={styles.title}>
            {live.title}
          </Text>
        ) : null}
      </Column>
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

const useStyles = createStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'center' },
  top: { position: 'absolute', top: space.md, left: space.md, right: space.md, alignItems: 'flex-start' },
  title: { paddingHorizontal: space.sm, paddingVertical: space.xs, backgroundColor: colors.card },
}));
