import { MODE_LABELS, VISIBILITY_LABELS, type Collection } from '@vitrine/domain/collections/collections';
import { movedTo, shelvesOf, type ProfileShelf } from '@vitrine/domain/collections/shelves';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { CollectionCover } from '../collection_cover';
import { ShelfHeading, shelfName } from './shelf_heading';

interface StepProps {
  name: string;
  at: number;
  first: number;
  last: number;
  onMove(to: number): void;
}

/** A long press goes all the way. */
function Steps({ name, at, first, last, onMove }: StepProps): ReactNode {
  return (
    <Row gap="none">
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        disabled={at === first}
        onPress={() => onMove(at - 1)}
        onLongPress={() => onMove(first)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        disabled={at === last}
        onPress={() => onMove(at + 1)}
        onLongPress={() => onMove(last)}
      />
    </Row>
  );
}

function CollectionRow({
  collection,
  onPin,
  children,
}: {
  collection: Collection;
  onPin(): void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { name, pinned, mode, visibility } = collection;
  return (
    <Row gap="none" style={styles.row}>
      <View style={styles.cover}>
        <CollectionCover collection={collection} edge={TOUCH_TARGET} />
      </View>
      <Column gap="none" grow>
        <Text size="small" weight="bold" numberOfLines={2}>
          {name}
        </Text>
        <Text size="caption" color="muted" numberOfLines={1}>
          {visibility === 'community' ? MODE_LABELS[mode] : VISIBILITY_LABELS[visibility]}
        </Text>
      </Column>
      <IconButton
        icon={pinned ? 'pin' : 'pin-outline'}
        color={pinned ? 'accent' : 'text'}
        label={`${pinned ? 'Unpin' : 'Pin'} ${name}`}
        onPress={onPin}
      />
      {children}
    </Row>
  );
}

/** The profile's shelves as a list, in which shelves and collections go up and down. */
export function ShelfArranger({
  collections,
  onChange,
}: {
  collections: Collection[];
  onChange(collections: Collection[]): void;
}): ReactNode {
  const shelves = shelvesOf(collections);
  const firstKind = shelves.findIndex(({ id }) => id !== 'pinned');
  // Pinned ones come last in the order, so that unpinning one does not lift its shelf.
  const rearrange = (next: ProfileShelf<Collection>[]): void => {
    const all = next.flatMap((shelf) => shelf.collections);
    onChange([...all.filter(({ pinned }) => !pinned), ...all.filter(({ pinned }) => pinned)]);
  };
  const togglePin = (chosen: Collection): void =>
    onChange(
      collections.map((collection) =>
        collection === chosen ? { ...chosen, pinned: !chosen.pinned } : collection,
      ),
    );
  const moveWithin = (shelf: ProfileShelf<Collection>, from: number, to: number): void =>
    rearrange(
      shelves.map((other) =>
        other === shelf ? { ...shelf, collections: movedTo(shelf.collections, from, to) } : other,
      ),
    );

  return shelves.map((shelf, place) => (
    <Column key={shelf.id} gap="none">
      <ShelfHeading id={shelf.id}>
        {shelf.id !== 'pinned' && (
          <Steps
            name={`the ${shelfName(shelf.id)} shelf`}
            at={place}
            first={firstKind}
            last={shelves.length - 1}
            onMove={(to) => rearrange(movedTo(shelves, place, to))}
          />
        )}
      </ShelfHeading>
      {shelf.collections.map((collection, at) => (
        <CollectionRow key={collection.id} collection={collection} onPin={() => togglePin(collection)}>
          <Steps
            name={collection.name}
            at={at}
            first={0}
            last={shelf.collections.length - 1}
            onMove={(to) => moveWithin(shelf, at, to)}
          />
        </CollectionRow>
      ))}
    </Column>
  ));
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  cover: { width: TOUCH_TARGET, height: TOUCH_TARGET, marginRight: space.md },
}));
