import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { askForPhotos } from '@/hooks/media/photos';
import type { LocalPhoto } from '@/types/local_file';

/** A footer that gets one photo from the library, or from the system's camera at its full size. */
export function PhotoButtons({
  onPhoto,
  disabled,
}: {
  onPhoto(photo: LocalPhoto): void;
  disabled?: boolean;
}): ReactNode {
  async function ask(source: 'camera' | 'library'): Promise<void> {
    const [photo] = await askForPhotos(source, 1);
    if (photo) onPhoto(photo);
  }
  return (
    <>
      <Button
        grow
        compact
        needsNetwork
        disabled={disabled}
        variant="secondary"
        icon="image-outline"
        label="Choose photo"
        onPress={() => ask('library')}
      />
      <Button
        grow
        compact
        needsNetwork
        disabled={disabled}
        icon="camera"
        label="Take photo"
        onPress={() => ask('camera')}
      />
    </>
  );
}
