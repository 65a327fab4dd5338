import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { CameraCapture } from '@/components/media/camera_capture';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { Column, Row } from '@/components/ui/layout/layout';
import { addPhotos, photoEdits } from '@/hooks/collections/adding/photo_edits';
import { useQueue } from '@/hooks/collections/adding/queue';
import { askForPhotos } from '@/hooks/media/photos';
import type { Draft } from '@/types/draft';
import { PhotoTile } from './photo_tile';

const SortableRow = lazy(() => import('@/components/media/sortable_row'));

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
      <Suspense fallback={<View style={{ height: edge }} />}>
        <SortableRow
          entries={draft.photos}
          centered={centered}
          render={(photo) => <PhotoTile draft={draft} photo={photo} edge={edge} />}
          onMove={(photo, index) => photoEdits(draft.id, photo).moveTo(index)}
        />
      </Suspense>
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
