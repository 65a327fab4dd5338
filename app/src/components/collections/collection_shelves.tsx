import type { Collection } from '@vitrine/domain/collections/collections';
import { shelvesOf } from '@vitrine/domain/collections/shelves';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column, Row } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Shelf } from '@/components/ui/layout/shelf';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';
import { ShelfHeading } from './arranging/shelf_heading';
import { CollectionTile } from './collection_tile';

function Shelves({ collections, as }: { collections: Collection[]; as?: 'visitor' }): ReactNode {
  return shelvesOf(collections).map((shelf) => (
    <Column key={shelf.id} gap="sm">
      <ShelfHeading id={shelf.id}>
        <Text weight="bold">{shelf.collections.length}</Text>
      </ShelfHeading>
      <Shelf
        entries={shelf.collections}
        render={(collection) => <CollectionTile collection={collection} as={as} />}
      />
    </Column>
  ));
}

function Housekeeping(): ReactNode {
  const { navigate } = useNavigate();
  return (
    <MoreButton
      label="Arrange and tidy"
      title="Your collections"
      actions={[
        {
          label: 'Arrange shelves',
          hint: 'Order and pin',
          icon: 'swap-vertical',
          onPress: () => navigate('ArrangeShelves'),
        },
        {
          label: 'Recent changes',
          hint: 'Undo a move, a merge or an edit',
          icon: 'history',
          onPress: () => navigate('RecentChanges'),
        },
        { label: 'Trash', icon: 'delete-restore', onPress: () => navigate('Trash') },
      ]}
    />
  );
}

/** A profile's Collections tab. The profile's header scrolls with it. */
export function CollectionShelves({
  userId,
  header,
  as,
}: {
  userId: string;
  header: ReactElement;
  as?: 'visitor';
}): ReactNode {
  const navigation = useNavigate();
  const isOwner = useMe().id === userId && !as;
  const query = useCollectionsOf(userId, as);
  const emptyMessage = isOwner
    ? 'Name your first collection, or bring a spreadsheet with Import.'
    : 'This collector has not shared one yet.';
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {header}
      <Column>
        {isOwner && (
          <Row>
            <Button
              grow
              compact
              needsNetwork
              icon="plus"
              label="New collection"
              onPress={() => navigation.navigate('CollectionEditor', {})}
            />
            <Button
              compact
              needsNetwork
              variant="secondary"
              icon="file-import-outline"
              label="Import"
              onPress={() => navigation.navigate('Import', {})}
            />
            <Housekeeping />
          </Row>
        )}
        <Loaded query={query} skeleton="tiles">
          {(collections) =>
            collections.length ? (
              <Shelves collections={collections} as={as} />
            ) : (
              <EmptyState icon="treasure-chest" title="No collections yet" message={emptyMessage} />
            )
          }
        </Loaded>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
