import type { Collection } from '@vitrine/domain/collections/collections';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { Field } from '@/components/ui/forms/field';
import { Column, Row } from '@/components/ui/layout/layout';
import { Sheet } from '@/components/ui/overlays/sheet';
import { askForPhotos, uploadPhoto } from '@/hooks/media/photos';
import { BORDER } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { messageOf } from '@/utils/request_error';
import { CollectionCover } from '../collection_cover';
import { CoverPicker } from './cover_picker';

interface Props {
  collection?: Collection;
  shown: Pick<Collection, 'category' | 'coverUrl'>;
  busy: boolean;
  onChange(url: string | null): void;
  onBusy(busy: boolean): void;
}

export function CoverField({ collection, shown, busy, onChange, onBusy }: Props): ReactNode {
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const [error, setError] = useState<string>();
  const mosaicUrls = collection?.mosaicUrls ?? [];
  const choose = (url: string | null): void => {
    setPicking(false);
    setError(undefined);
    onChange(url);
  };
  const upload = async (): Promise<void> => {
    const [photo] = await askForPhotos('library', 1);
    if (!photo) return;
    onBusy(true);
    await uploadPhoto(photo).then(choose, (failure: unknown) => setError(messageOf(failure)));
    onBusy(false);
  };
  const look = { compact: true, variant: 'secondary', disabled: busy } as const;
  return (
    <Field
      label="Cover"
      error={error}
      hint={shown.coverUrl ? undefined : 'Without a cover, the first items make a mosaic.'}
    >
      <Row gap="md" style={styles.row}>
        <View testID="cover" style={styles.cover}>
          <CollectionCover collection={{ ...shown, mosaicUrls }} />
        </View>
        <Column gap="sm" grow>
          <Button {...look} needsNetwork icon="upload" label="Upload a photo" busy={busy} onPress={upload} />
          {mosaicUrls.length > 0 && (
            <Button {...look} icon="cards" label="Pick an item" onPress={() => setPicking(true)} />
          )}
          {shown.coverUrl ? (
            <Button {...look} variant="quiet" label="Use the mosaic" onPress={() => choose(null)} />
          ) : null}
        </Column>
      </Row>
      {collection && (
        <Sheet open={picking} title="Pick a cover" onClose={() => setPicking(false)}>
          <CoverPicker collectionId={collection.id} onPick={choose} />
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'flex-start' },
  cover: { width: 112, height: 112, borderWidth: BORDER, borderColor: colors.line },
}));
