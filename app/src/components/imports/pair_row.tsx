import { groupOf, numberLabel } from '@vitrine/domain/collections/item_fields';
import type { Item } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { ItemPicture } from '@/components/collections/item_picture';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { dropShots, swapWithNext, uploadShot } from '@/hooks/imports/photo_pairing';
import type { Pairs } from '@/hooks/imports/use_pairs';
import { askForPhotos } from '@/hooks/media/photos';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

/** What tells an item from others of the same title: "Tides · #7 · Holo". */
export function placeOf({ details }: Item): string {
  return [groupOf(details), numberLabel(details), details.variant].filter(Boolean).join(' · ');
}

export function PairRow({
  item,
  index,
  pairs: { store, batch },
}: {
  item: Item;
  index: number;
  pairs: Pairs;
}): ReactNode {
  const styles = useStyles();
  const shot = batch[index];
  const picture = shot?.url ?? shot?.local?.uri;
  const place = placeOf(item);

  async function retry(): Promise<void> {
    const photo = shot?.local ?? (await askForPhotos('library', 1))[0];
    if (shot && photo) uploadShot(store, shot.key, photo);
  }

  return (
    <Row gap="md" style={styles.row}>
      <ItemPicture
        item={{ category: item.category, photoUrls: picture ? [picture] : [] }}
        edge={shot ? 88 : 48}
      />
      <Column gap="none" grow>
        <Text weight="semibold" numberOfLines={2}>
          {item.title}
        </Text>
        {place ? (
          <Text size="small" color="muted" numberOfLines={1}>
            {place}
          </Text>
        ) : null}
        {shot && !shot.url && (
          <Text size="small" color={shot.problem ? 'danger' : 'muted'}>
            {shot.problem ?? 'Uploading'}
          </Text>
        )}
        {shot && (
          <Row gap="none" wrap>
            {index < batch.length - 1 && (
              <IconButton
                icon="swap-vertical"
                label={`Swap the photo of ${item.title} with the next`}
                onPress={() => swapWithNext(store, index)}
              />
            )}
            <IconButton
              icon="image-remove"
              label={`Remove the photo of ${item.title}`}
              onPress={() => dropShots(store, [shot.key])}
            />
            {shot.problem && <Button compact variant="quiet" label="Retry" needsNetwork onPress={retry} />}
          </Row>
        )}
      </Column>
      <Button
        compact
        variant="quiet"
        label="Skip"
        aria-label={`Skip ${item.title}`}
        onPress={() => store.setState(({ skippedIds }) => ({ skippedIds: [...skippedIds, item.id] }))}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: colors.field },
}));
