import { STORY_VIDEO_SECONDS } from '@vitrine/domain/social/stories';
import type { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraStage } from '@/components/media/camera_stage';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column } from '@/components/ui/layout/layout';
import { Screen } from '@/components/ui/layout/screen';
import { announceError } from '@/hooks/feedback';
import type { DraftMedia } from '@/hooks/media/use_media_upload';
import { askForMicrophone, recordVideo } from '@/hooks/media/videos';
import { TimedBar } from './timed_bar';

const MODES = choicesOf({ picture: 'Photo', video: `Video, up to ${STORY_VIDEO_SECONDS} s` });

export function StoryCapture({ onCapture }: { onCapture(media: DraftMedia): void }): ReactNode {
  const camera = useRef<CameraView>(null);
  const frame = useRef<ComponentRef<typeof View>>(null);
  const [ready, setReady] = useState(false);
  const [mode, setMode] = useState<'picture' | 'video'>('picture');
  const [front, setFront] = useState(false);
  const [recording, setRecording] = useState<AbortController>();
  useEffect(() => () => recording?.abort(), [recording]);

  async function photograph(): Promise<void> {
    const shot = await camera.current?.takePictureAsync({ quality: 0.9, imageType: 'jpg' });
    if (shot)
      onCapture({
        kind: 'photo',
        uri: shot.uri,
        file: { ...shot, name: 'photo.jpg', mimeType: 'image/jpeg' },
      });
  }

  async function record(): Promise<void> {
    if (!camera.current) return;
    const stop = new AbortController();
    setRecording(stop);
    const source = { camera: camera.current, frame: frame.current };
    const file = await recordVideo(source, STORY_VIDEO_SECONDS, stop.signal).finally(() =>
      setRecording(undefined),
    );
    if (file) onCapture({ kind: 'video', uri: file.uri, file });
  }

  async function chooseMode(next: typeof mode): Promise<void> {
    if (next === 'picture' || (await askForMicrophone())) setMode(next);
  }

  const footer = (
    <Column grow gap="sm">
      {recording ? (
        <>
          <TimedBar label="Recording" seconds={STORY_VIDEO_SECONDS} />
          <Button variant="danger" icon="stop" label="Stop" onPress={() => recording.abort()} />
        </>
      ) : (
        <>
          <ChipChoice
            labelHidden
            label="Kind of story"
            choices={MODES}
            value={mode}
            onChange={(next) => void chooseMode(next).catch(announceError)}
          />
          <Button
            icon={mode === 'video' ? 'record' : 'camera'}
            label={mode === 'video' ? 'Record' : 'Take photo'}
            disabled={!ready}
            onPress={() => (mode === 'video' ? record() : photograph()).catch(announceError)}
          />
        </>
      )}
    </Column>
  );
  const flip = (
    <IconButton
      icon="camera-flip-outline"
      label="Switch camera"
      disabled={!ready || !!recording}
      onPress={() => setFront(!front)}
    />
  );
  return (
    <Screen editor title="New story" actions={flip} footer={footer}>
      <View ref={frame} style={styles.frame}>
        <CameraStage
          ref={camera}
          mode={mode}
          mute={mode === 'picture'}
          facing={front ? 'front' : 'back'}
          videoQuality="720p"
          videoBitrate={2_500_000}
          onCameraReady={() => setReady(true)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
