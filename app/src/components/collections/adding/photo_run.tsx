import { MAX_BATCH_PHOTOS } from '@vitrine/domain/collections/adding/adding';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { CameraCapture } from '@/components/media/camera_capture';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice } from '@/components/ui/controls/chip';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { awaitsReview } from '@/hooks/collections/adding/drafts';
import { photoIntake } from '@/hooks/collections/adding/review_photos';
import { useReturnToCollection } from '@/hooks/collections/adding/use_return_to_collection';
import { useReview } from '@/hooks/collections/adding/use_review';
import { askForPhotos } from '@/hooks/media/photos';
import { CAN_DROP_PHOTOS, useDroppedPhotos } from '@/hooks/media/use_dropped_photos';
import { useNavigate } from '@/hooks/use_navigate';
import { ReviewForm } from './review_form';
import { UnsentItems } from './unsent_items';
import { discardDrafts } from './unsent_row';

const GROUPINGS = [
  { value: 1, label: 'One each' },
  { value: 2, label: 'Front and back' },
];
const LIBRARY_HINT = `Up to ${MAX_BATCH_PHOTOS} at a time${CAN_DROP_PHOTOS ? ', or drop them here' : ''}`;

interface Props {
  title: string;
  collectionId: string;
  /** Shown while no photo waits. */
  picker: ReactNode;
}

/** Takes photos in, reviews them one by one, and then offers to take more. */
export function PhotoRun({ title, collectionId, picker }: Props): ReactNode {
  const { navigate } = useNavigate();
  const returnToCollection = useReturnToCollection();
  const review = useReview(collectionId);
  const [photosPerItem, setPhotosPerItem] = useState(1);
  const [camera, setCamera] = useState<{ take: ReturnType<typeof photoIntake>; shots: number }>();
  const intake = (): ReturnType<typeof photoIntake> => photoIntake(review.carried, photosPerItem);
  useDroppedPhotos(MAX_BATCH_PHOTOS, (photos) => intake()(photos));

  const { current, added, pending } = review;
  if (current && !camera)
    return <ReviewForm key={current.id} title={title} review={review} draft={current} />;

  const skipped = camera ? 0 : pending.length;
  const side = camera && camera.shots % 2 === 1 ? 'Now its back' : 'The front';
  const done = <Button grow icon="check" label="Done" onPress={() => returnToCollection(collectionId)} />;
  return (
    <Screen editor title={title} footer={added.length > 0 && done}>
      <Scroll>
        {added.length > 0 ? (
          <EmptyState
            icon="check-circle-outline"
            title={`${countOf(added.length, 'item')} done`}
            message="Keep going with more photos, or see the collection."
          />
        ) : (
          picker
        )}
        {skipped > 0 && (
          <Column gap="xs">
            <Button variant="secondary" label={`Review ${skipped} skipped`} onPress={review.reviewSkipped} />
            <Button
              variant="quiet"
              label="Discard skipped"
              onPress={() => discardDrafts(pending, countOf(skipped, 'skipped item'))}
            />
          </Column>
        )}
        <UnsentItems collectionId={collectionId} except={awaitsReview} />
        <ChipChoice
          label="Photos per item"
          choices={GROUPINGS}
          value={photosPerItem}
          onChange={setPhotosPerItem}
        />
        <Column gap="none">
          <ListRow
            icon="image-multiple"
            label="Choose photos"
            hint={LIBRARY_HINT}
            onPress={async () => intake()(await askForPhotos('library', MAX_BATCH_PHOTOS))}
          />
          <ListRow
            icon="camera"
            label="Open the camera"
            hint="It stays open from one piece to the next"
            onPress={() => setCamera({ take: intake(), shots: 0 })}
          />
          <ListRow
            icon="grid"
            label="Scan a page"
            hint="One photo of a binder page becomes an item per card"
            onPress={() => navigate('ScanPage', { collectionId, target: 'add' })}
          />
        </Column>
      </Scroll>
      {camera && (
        <CameraCapture
          title={photosPerItem === 2 ? side : undefined}
          count={camera.shots}
          onPhoto={(photo) => {
            void camera.take([photo]);
            // A shot can arrive after Done.
            setCamera((open) => open && { ...open, shots: open.shots + 1 });
          }}
          onDone={() => setCamera(undefined)}
        />
      )}
    </Screen>
  );
}
