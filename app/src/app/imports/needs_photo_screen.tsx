import { MAX_PHOTO_PAIRS } from '@vitrine/domain/collections/imports';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { PairRow, placeOf } from '@/components/imports/pair_row';
import { CameraCapture } from '@/components/media/camera_capture';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column, Row } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { addShots, dropShots } from '@/hooks/imports/photo_pairing';
import { usePairs } from '@/hooks/imports/use_pairs';
import { askForPhotos } from '@/hooks/media/photos';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

const SORTS = choicesOf({ added: 'File order', set: 'Set and number' });
const SHOWN_AHEAD = 9;

export default function NeedsPhotoScreen({ params: { collectionId } }: ScreenProps<'NeedsPhoto'>): ReactNode {
  const navigation = useNavigate();
  const pairs = usePairs(collectionId);
  const { store, items, shots, batch, skippedIds, remaining, save } = pairs;
  const [shooting, setShooting] = useState(false);
  const spare = shots.slice(batch.length);
  const next = items[shots.length];
  const pick = async (): Promise<void> => addShots(store, await askForPhotos('library', MAX_PHOTO_PAIRS));

  const footer = batch.length > 0 && (
    <Button
      grow
      needsNetwork
      icon="check"
      label={`Confirm ${countOf(batch.length, 'pair')}`}
      busy={save.isPending}
      disabled={batch.some(({ url }) => !url)}
      onPress={() => save.mutate()}
    />
  );
  return (
    <Screen title="Needs photo" footer={footer}>
      <Loaded query={pairs.query}>
        {() => (
          <Scroll>
            {items.length === 0 ? (
              <EmptyState
                icon="check-circle-outline"
                title={
                  skippedIds.length > 0 && remaining
                    ? 'Only skipped items are left'
                    : 'Every item has a photo'
                }
                message="Open the collection to see how it looks."
              >
                <Button
                  label="Open collection"
                  onPress={() => navigation.popTo('Collection', { id: collectionId })}
                />
              </EmptyState>
            ) : (
              <Column gap="sm">
                {remaining !== undefined && (
                  <Text size="title" weight="bold">
                    {formatCount(remaining)} to go
                  </Text>
                )}
                <Text color="muted">Photograph them in this order. Each photo goes with the next item.</Text>
                <ChipChoice
                  label="Order"
                  labelHidden
                  choices={SORTS}
                  value={pairs.sort}
                  onChange={(sort) => store.setState({ sort })}
                />
                <Row gap="md" wrap>
                  <Button
                    grow
                    compact
                    variant="secondary"
                    icon="camera-outline"
                    label="Camera"
                    onPress={() => setShooting(true)}
                  />
                  <Button
                    grow
                    compact
                    variant="secondary"
                    icon="image-multiple-outline"
                    label="Photos"
                    aria-label="Choose photos"
                    onPress={pick}
                  />
                </Row>
                <Button
                  compact
                  variant="quiet"
                  icon="view-grid-outline"
                  label="Scan a binder page"
                  needsNetwork
                  onPress={() => navigation.navigate('ScanPage', { collectionId, target: 'needs_photo' })}
                />
              </Column>
            )}
            <Column gap="none">
              {items.slice(0, batch.length + SHOWN_AHEAD).map((item, index) => (
                <PairRow key={item.id} item={item} index={index} pairs={pairs} />
              ))}
            </Column>
            {spare.length > 0 && (
              <Row spread wrap>
                <Text color="muted">{countOf(spare.length, 'more photo')} in line</Text>
                <Button
                  compact
                  variant="quiet"
                  label="Discard"
                  onPress={() =>
                    dropShots(
                      store,
                      spare.map(({ key }) => key),
                    )
                  }
                />
              </Row>
            )}
            {skippedIds.length > 0 && batch.length === 0 && remaining !== 0 && (
              <Button
                variant="quiet"
                label={`Bring back ${countOf(skippedIds.length, 'skipped item')}`}
                onPress={() => store.setState({ skippedIds: [] })}
              />
            )}
          </Scroll>
        )}
      </Loaded>
      {shooting && (
        <CameraCapture
          title={next ? [next.title, placeOf(next)].filter(Boolean).join(' · ') : 'This batch is full'}
          count={shots.length}
          onPhoto={(photo) => addShots(store, [photo])}
          onDone={() => setShooting(false)}
        />
      )}
    </Screen>
  );
}
