import { ITEM_LIMITS } from '@vitrine/domain/items';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { CameraCapture } from '@/components/media/camera_capture';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import { addPhotos } from '@/hooks/collections/adding/photo_edits';
import { useQueue } from '@/hooks/collections/adding/queue';
import { askForPhotos } from '@/hooks/media/photos';
import type { Draft } from '@/types/draft';
import { PhotoTile } from './photo_tile';

export const roomForPhotos = (draft: Draft): number => ITEM_LIMITS.photos - draft.photos.length;

interface Props {
  draft: Draft;
  edge: number;
  centered?: boolean;
}

export function DraftPhotos({ draft, edge, centered }: Props): ReactNode {
  const failure = useQueue(({ failures }) => draft.photos.map(({ id }) => failures[id]).find(Boolean));
  if (draft.photos.length === 0) return null;
  return (
    <Column gap="xs">
      <Row wrap style={centered && styles.centered}>
        {draft.photos.map((photo) => (
          <PhotoTile key={photo.id} draft={draft} photo={photo} edge={edge} />
        ))}
      </Row>
      <ErrorText message={failure?.message} />
    </Column>
  );
}

export function AddPhotoButtons({ draft }: { draft: Draft }): ReactNode {
  const [shooting, setShooting] = useState(false);
  const room = roomForPhotos(draft);
  if (room === 0) {
    if (shooting) setShooting(false);
    return null;
  }
  return (
    <Row gap="md">
      <Button
        grow
        variant="secondary"
        icon="camera"
        label="Camera"
        onPress={() => {
          Keyboard.dismiss();
          setShooting(true);
        }}
      />
      <Button
        grow
        variant="secondary"
        icon="image-multiple"
        label="Library"
        onPress={async () => addPhotos(draft.id, await askForPhotos('library', room))}
      />
      {shooting && (
        <CameraCapture
          count={draft.photos.length}
          onPhoto={(photo) => addPhotos(draft.id, [photo])}
          onDone={() => setShooting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
