import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { retryShot, type PairingStore } from '@/hooks/imports/photo_pairing';
import type { Shot } from '@/hooks/imports/shot_placing';
import { askForPhotos } from '@/hooks/media/photos';

function statusOf({ url, read, settled, item, group }: Shot): string | undefined {
  if (!url) return 'Uploading';
  if (!read && !settled) return 'Reading';
  if (!item) return read?.title && `It reads “${read.title}”`;
  if (read?.rows.some(({ id }) => id === item.id))
    return read.sure ? 'Found by its print' : 'Likely, by its print';
  return group && 'Check that this is its photo';
}

export function ShotStatus({ shot, store }: { shot: Shot; store: PairingStore }): ReactNode {
  async function retry(): Promise<void> {
    const photo = shot.url ? undefined : (shot.local ?? (await askForPhotos('library', 1))[0]);
    if (shot.url || photo) await retryShot(store, shot.key, photo);
  }
  const status = shot.problem ?? statusOf(shot);
  return status ? (
    <Row gap="none" wrap>
      <Text size="small" color={shot.problem ? 'danger' : 'muted'}>
        {status}
      </Text>
      {shot.problem && <Button compact variant="quiet" label="Retry" needsNetwork onPress={retry} />}
    </Row>
  ) : null;
}
