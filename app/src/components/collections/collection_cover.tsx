import { coverPhotos, type Collection } from '@vitrine/domain/collections/collections';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { createStyles } from '@/theme/use_theme';
import { ItemPicture } from './item_picture';

/** Fills its parent with the cover, or else a mosaic of the first items. A crop keeps the top, where a name is printed. */
export function CollectionCover({
  collection,
  edge,
}: {
  collection: Pick<Collection, 'category' | 'coverUrl' | 'mosaicUrls'>;
  /** The parent's size, where it is too small for the usual icon. */
  edge?: number;
}): ReactNode {
  const styles = useStyles();
  const photoUrls = coverPhotos(collection);
  if (photoUrls.length === 0)
    return <ItemPicture item={{ category: collection.category, photoUrls }} edge={edge} />;
  return (
    <View style={[styles.whole, styles.mosaic]}>
      {photoUrls.map((url, index) => (
        <Photo
          key={index}
          url={url}
          fit="cover"
          position="top"
          style={photoUrls.length > 1 ? styles.quarter : styles.whole}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mosaic: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.mount },
  whole: { width: '100%', height: '100%' },
  quarter: { width: '50%', height: '50%' },
}));
