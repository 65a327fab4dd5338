import { CATEGORIES, CATEGORY_LABELS } from '@vitrine/domain/categories';
import type { Collection } from '@vitrine/domain/collections';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty_state';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Shelf } from '@/components/ui/shelf';
import { Text } from '@/components/ui/text';
import { KIND_ICONS } from '@/const/kind_icons';
import { useMe } from '@/hooks/accounts/use_session';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER, colors, space } from '@/theme/theme';
import { CollectionTile } from './collection_tile';

function ShelvesByKind({ collections, as }: { collections: Collection[]; as?: 'visitor' }): ReactNode {
  return CATEGORIES.map((category) => {
    const ofKind = collections.filter((collection) => collection.category === category);
    return (
      ofKind.length > 0 && (
        <Column key={category} gap="sm">
          <Row style={styles.heading}>
            <Icon name={KIND_ICONS[category]} size={20} />
            <Text role="heading" aria-level={2} weight="bold" style={styles.kind}>
              {CATEGORY_LABELS[category]}
            </Text>
            <Text weight="bold">{ofKind.length}</Text>
          </Row>
          <Shelf
            entries={ofKind}
            render={(collection) => <CollectionTile collection={collection} as={as} />}
          />
        </Column>
      )
    );
  });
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
          <Row gap="md">
            <Button
              grow
              needsNetwork
              icon="plus"
              label="New collection"
              onPress={() => navigation.navigate('CollectionEditor', {})}
            />
            <Button
              needsNetwork
              variant="secondary"
              icon="file-import-outline"
              label="Import"
              onPress={() => navigation.navigate('Import', {})}
            />
          </Row>
        )}
        <Loaded query={query} skeleton="tiles">
          {(collections) =>
            collections.length ? (
              <ShelvesByKind collections={collections} as={as} />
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
  heading: { paddingBottom: space.xs, borderBottomWidth: BORDER, borderColor: colors.ink },
  kind: { flex: 1 },
});
