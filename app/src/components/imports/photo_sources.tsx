import { MAX_PHOTO_PAIRS } from '@vitrine/domain/collections/imports';
import { formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { CameraCapture } from '@/components/media/camera_capture';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { addShots, shootRow } from '@/hooks/imports/photo_pairing';
import type { Pairs } from '@/hooks/imports/use_pairs';
import { askForPhotos } from '@/hooks/media/photos';
import { useNavigate } from '@/hooks/use_navigate';
import { fullNameOf } from './pair_row';

const SORTS = choicesOf({ added: 'File order', set: 'Set and number' });

export function PhotoSources({
  pairs: {
    store,
    sort,
    shots,
    remaining,
    next: [next],
  },
}: {
  pairs: Pairs;
}): ReactNode {
  const navigation = useNavigate();
  const [shooting, setShooting] = useState(false);
  const pick = async (): Promise<void> => addShots(store, await askForPhotos('library', MAX_PHOTO_PAIRS));
  return (
    <Column gap="sm">
      {remaining !== undefined && (
        <Text size="title" weight="bold">
          {formatCount(remaining)} to go
        </Text>
      )}
      <Text color="muted">
        Pages and chosen photos find their rows by their print. The camera goes down the list.
      </Text>
      <Button
        compact
        needsNetwork
        variant="secondary"
        icon="view-grid-outline"
        label="Scan a binder page"
        onPress={() =>
          navigation.navigate('ScanPage', { collectionId: store.collectionId, target: 'needs_photo' })
        }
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
      <ChipChoice
        label="Order"
        labelHidden
        choices={SORTS}
        value={sort}
        onChange={(sort) => store.setState({ sort })}
      />
      {shooting && (
        <CameraCapture
          title={next ? fullNameOf(next) : 'Every row has a photo'}
          count={shots.length}
          onPhoto={(photo) => (next ? shootRow(store, next, photo) : addShots(store, [photo]))}
          onDone={() => setShooting(false)}
        />
      )}
    </Column>
  );
}
