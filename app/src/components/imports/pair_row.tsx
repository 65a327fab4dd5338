import type { ReactNode } from 'react';
import { ItemPicture } from '@/components/collections/item_picture';
import { PIECE_WIDTH, PieceRow } from '@/components/scans/piece_row';
import { Button } from '@/components/ui/controls/button';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { dropShots, moveShot, shootRow } from '@/hooks/imports/photo_pairing';
import { freeRows, type PairedItem, type Shot } from '@/hooks/imports/shot_placing';
import type { Pairs } from '@/hooks/imports/use_pairs';
import { askForPhotos } from '@/hooks/media/photos';
import { placeOf } from '@/hooks/scans/identify';
import { ShotStatus } from './shot_status';

export const fullNameOf = (item: PairedItem): string =>
  [item.title, placeOf(item)].filter(Boolean).join(' · ');

function Place({ item }: { item: PairedItem }): ReactNode {
  return placeOf(item) ? (
    <Text size="small" color="muted" numberOfLines={2}>
      {placeOf(item)}
    </Text>
  ) : null;
}

export function WaitingRow({ item, pairs: { store } }: { item: PairedItem; pairs: Pairs }): ReactNode {
  const skip = (): void => store.setState(({ skippedIds }) => ({ skippedIds: [...skippedIds, item.id] }));
  return (
    <PieceRow
      title={item.title}
      picture={<ItemPicture item={{ category: item.category, photoUrls: [] }} edge={PIECE_WIDTH} />}
      trailing={
        <Button compact variant="quiet" label="Skip" aria-label={`Skip ${item.title}`} onPress={skip} />
      }
    >
      <Place item={item} />
    </PieceRow>
  );
}

export function ShotRow({
  shot,
  pairs,
  onChoose,
}: {
  shot: Shot;
  pairs: Pairs;
  onChoose(): void;
}): ReactNode {
  const { item, read } = shot;
  const photo = item ? `the photo of ${item.title}` : 'this photo';

  async function retake(): Promise<void> {
    const [taken] = await askForPhotos('camera', 1);
    if (item && taken) await shootRow(pairs.store, item, taken);
  }

  const actions = (
    <Row gap="none">
      {item && <IconButton icon="camera-retake-outline" label={`Retake ${photo}`} onPress={retake} />}
      {item && <IconButton icon="swap-vertical" label={`Move ${photo} to another row`} onPress={onChoose} />}
      <IconButton
        icon="image-remove"
        label={`Remove ${photo}`}
        onPress={() => dropShots(pairs.store, [shot])}
      />
    </Row>
  );
  const asks = !item && Boolean(read ?? shot.settled);
  return (
    <PieceRow
      title={item?.title ?? (asks ? 'Which row?' : 'Finding its row')}
      picture={shot.url ?? shot.local?.uri}
      trailing={actions}
    >
      {item && <Place item={item} />}
      <ShotStatus shot={shot} store={pairs.store} />
      {asks && (
        <ChipRow>
          {freeRows(read?.rows ?? [], pairs.shots)
            .slice(0, 3)
            .map((row, at) => (
              <Chip
                key={at}
                label={(row.title === read?.title && placeOf(row)) || fullNameOf(row)}
                spoken={fullNameOf(row)}
                onPress={() => moveShot(pairs.store, shot.key, row)}
              />
            ))}
          <Chip icon="magnify" label="Choose its row" onPress={onChoose} />
        </ChipRow>
      )}
    </PieceRow>
  );
}
