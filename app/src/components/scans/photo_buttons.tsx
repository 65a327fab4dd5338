import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { askForPhotos } from '@/hooks/media/photos';
import type { LocalPhoto } from '@/types/local_file';

/** A footer that gets photos from the library, or one from the system's camera at its full size. */
export function PhotoButtons({
  onPhoto,
  most = 1,
  disabled,
}: {
  onPhoto(photo: LocalPhoto, further: LocalPhoto[]): void;
  most?: number;
  disabled?: boolean;
}): ReactNode {
  async function ask(source: 'camera' | 'library'): Promise<void> {
    const [photo, ...further] = await askForPhotos(source, source === 'library' ? most : 1);
    if (photo) onPhoto(photo, further);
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
