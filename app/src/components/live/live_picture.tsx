import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PermissionDenied } from '@/components/media/permission_denied';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Text } from '@/components/ui/text';
import { useLiveStream } from '@/hooks/live/use_live_stream';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { messageOf } from '@/utils/request_error';
import { StreamView } from './stream_view';

interface Props {
  liveId: string;
  isHost: boolean;
  onRetry(): void;
}

export function LivePicture({ liveId, isHost, onRetry }: Props): ReactNode {
  const styles = useStyles();
  const inFront = useIsFocused();
  const { stream, connected, error } = useLiveStream(liveId, isHost);
  if (error && /NotAllowed|Security/.test((error as Error).name))
    return <PermissionDenied permission="camera" onRetry={onRetry} />;
  if (error) {
    return (
      <EmptyState icon="alert-circle-outline" title="The video stopped" message={messageOf(error)}>
        <Button variant="secondary" icon="refresh" label="Retry" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      {stream && <StreamView stream={stream} muted={isHost || !inFront} isOwn={isHost} />}
      {!connected && (
        <Text role="status" weight="semibold" color="onCard" style={styles.status}>
          Connecting…
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.black },
  status: { padding: space.sm, backgroundColor: colors.card },
}));
