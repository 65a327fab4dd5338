import { MAX_VIDEO_SECONDS } from '@vitrine/domain/core/media';
import { POST_LIMITS } from '@vitrine/domain/social/posts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { VideoPlayer } from '@/components/media/video_player';
import { Button } from '@/components/ui/controls/button';
import { Field } from '@/components/ui/forms/field';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Row } from '@/components/ui/layout/layout';
import { Photo } from '@/components/ui/photo';
import { askForPhotos } from '@/hooks/media/photos';
import type { DraftMedia } from '@/hooks/media/use_media_upload';
import { askForVideo } from '@/hooks/media/videos';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { messageOf } from '@/utils/request_error';

export function MediaField({
  value,
  onChange,
}: {
  value: DraftMedia[];
  onChange(media: DraftMedia[]): void;
}): ReactNode {
  const styles = useStyles();
  const [error, setError] = useState<string>();
  const room = value[0]?.kind === 'video' ? 0 : POST_LIMITS.photos - value.length;

  function change(media: DraftMedia[]): void {
    setError(undefined);
    onChange(media);
  }

  async function addPhotos(): Promise<void> {
    const photos = await askForPhotos('library', room);
    change([...value, ...photos.map((file) => ({ kind: 'photo' as const, uri: file.uri, file }))]);
  }

  async function addVideo(): Promise<void> {
    const file = await askForVideo().catch((problem: unknown) => setError(messageOf(problem)));
    if (file) change([{ kind: 'video', uri: file.uri, file }]);
  }

  return (
    <Field
      label="Photos or video"
      error={error}
      hint={`Up to ${POST_LIMITS.photos} photos, or one video of at most ${MAX_VIDEO_SECONDS} seconds.`}
    >
      <Row wrap>
        {value.map((draft, index) => (
          <View key={`${index} ${draft.uri}`} style={[styles.frame, styles[draft.kind]]}>
            {draft.kind === 'video' ? (
              <VideoPlayer url={draft.uri} style={styles.fill} />
            ) : (
              <Photo url={draft.uri} style={styles.fill} />
            )}
            <IconButton
              icon="close"
              color="onCard"
              label={`Remove ${draft.kind} ${index + 1}`}
              onPress={() => change(value.filter((other) => other !== draft))}
              style={styles.remove}
            />
          </View>
        ))}
      </Row>
      <Row gap="md">
        <Button
          grow
          compact
          variant="secondary"
          icon="image-plus"
          label="Add photos"
          disabled={room === 0}
          onPress={addPhotos}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon="video-plus"
          label="Add a video"
          disabled={value.length > 0}
          onPress={addVideo}
        />
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    borderWidth: BORDER,
    borderColor: colors.line,
    backgroundColor: colors.mount,
    marginBottom: space.xs,
  },
  photo: { width: 112, height: 112 },
  video: { width: '100%', height: 240 },
  fill: { flex: 1 },
  remove: { position: 'absolute', top: 0, right: 0, backgroundColor: colors.scrim },
}));
