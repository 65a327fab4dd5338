import { LIVE_LIMITS } from '@vitrine/domain/social/live';
import { useState, type ReactNode } from 'react';
import { LiveUnavailable } from '@/components/live/live_unavailable';
import { TestClip } from '@/components/live/test_clip';
import { CameraStage } from '@/components/media/camera_stage';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { TextField } from '@/components/ui/forms/text_field';
import { useHostAbility, useStartLive } from '@/hooks/live/use_go_live';
import { askForMicrophone } from '@/hooks/media/videos';
import { useNavigate } from '@/hooks/use_navigate';
import { messageOf } from '@/utils/request_error';

export default function GoLiveScreen(): ReactNode {
  const navigation = useNavigate();
  const { query, ability } = useHostAbility();
  const start = useStartLive();
  const [title, setTitle] = useState('');
  const [cameraReady, setCameraReady] = useState(false);
  const canStream = ability === 'camera';

  async function goLive(): Promise<void> {
    if (canStream && !(await askForMicrophone())) return;
    start.mutate(
      { body: { title, canStream } },
      { onSuccess: ({ id }) => navigation.replace('Live', { id }) },
    );
  }

  // The preview lets go of the camera before WebRTC asks for it.
  const preview = !start.isPending && !start.isSuccess && (
    <CameraStage mute onCameraReady={() => setCameraReady(true)} />
  );
  const footer = query.data && ability !== 'unavailable' && (
    <Column grow>
      <TextField
        label="Title"
        placeholder="What are you showing?"
        value={title}
        maxLength={LIVE_LIMITS.title}
        error={start.error ? messageOf(start.error) : undefined}
        onChangeText={setTitle}
      />
      <Button
        needsNetwork
        icon="broadcast"
        label="Start live"
        busy={start.isPending}
        disabled={canStream && !cameraReady}
        onPress={goLive}
      />
    </Column>
  );
  return (
    <Screen editor title="Go Live" footer={footer}>
      <Loaded query={query} skeleton="page">
        {() => ({ camera: preview, test_clip: <TestClip />, unavailable: <LiveUnavailable /> })[ability]}
      </Loaded>
    </Screen>
  );
}
