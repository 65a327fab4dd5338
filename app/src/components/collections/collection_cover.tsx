import type { Collection } from '@vitrine/domain/collections/collections';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { createStyles } from '@/theme/use_theme';
import { ItemPicture } from './item_picture';

/** Fills its parent with the cover, or else a mosaic of the first items. */
export function CollectionCover({
  collection,
  edge,
}: {
  collection: Pick<Collection, 'category' | 'coverUrl' | 'mosaicUrls'>;
  /** The parent's size, where it is too small for the usual icon. */
  edge?: number;
}): ReactNode {
  const styles = useStyles();
  const { category, coverUrl, mosaicUrls } = collection;
  if (coverUrl || mosaicUrls.length < 2)
    return <ItemPicture item={{ category, photoUrls: coverUrl ? [coverUrl] : mosaicUrls }} edge={edge} />;
  return (
    <View style={styles.mosaic}>
      {mosaicUrls.map((url, index) => (
        <Photo key={index} url={url} style={styles.quarter} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mosaic: {
    width: '100%',
    height: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'center',
    backgroundColor: colors.mount,
  },
  quarter: { width: '50%', height: '50%' },
}));
