import { CHOICE_FILTERS, ItemSort, SortOrder } from '@vitrine/domain/collections/item_search';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UnsentItems } from '@/components/collections/adding/unsent_items';
import { AddItemsMenu } from '@/components/collections/browsing/add_items_menu';
import { BrowseScreen } from '@/components/collections/browsing/browse_screen';
import { CollectionActions } from '@/components/collections/browsing/collection_actions';
import { CollectionCard } from '@/components/collections/browsing/collection_card';
import { ItemBrowser } from '@/components/collections/browsing/item_browser';
import { MissingPhotos } from '@/components/collections/browsing/missing_photos';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column } from '@/components/ui/layout/layout';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { useMe } from '@/hooks/accounts/use_session';
import { useBrowse } from '@/hooks/collections/browsing/use_browse';
import { useSelection } from '@/hooks/collections/browsing/use_selection';
import { useCollection } from '@/hooks/collections/use_collections';
import { space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

function CollectionPage({ params }: ScreenProps<'Collection'>): ReactNode {
  const { id, key, as } = params;
  const query = useCollection(id, { key, as });
  const browse = useBrowse(
    { collectionId: id, key, as },
    { ...params, sort: ItemSort.safeParse(params.sort).data, order: SortOrder.safeParse(params.order).data },
  );
  const [adding, setAdding] = useState(false);
  const shown = shownData(query);
  const isOwner = useMe().id === shown?.ownerId && !as;
  const ownSelection = useSelection(browse);
  const selection = isOwner ? ownSelection : undefined;

  const empty = isOwner ? (
    <EmptyState
      icon="camera-plus-outline"
      title="Nothing here yet"
      message="Photograph your first pieces, or bring in a spreadsheet."
    >
      <Button label="Add your first items" onPress={() => setAdding(true)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="treasure-chest"
      title="Nothing here yet"
      message="Follow this collection to see what is added."
    />
  );

  return (
    <BrowseScreen
      title={as ? 'As visitors see it' : 'Collection'}
      collection={shown}
      selection={selection}
      actions={shown && <CollectionActions collection={shown} browse={browse} isOwner={isOwner} />}
    >
      <Loaded query={query} skeleton="page">
        {(collection) => (
          <ItemBrowser
            browse={browse}
            collection={collection}
            selection={selection}
            empty={empty}
            top={
              <Column style={styles.top}>
                <CollectionCard
                  collection={collection}
                  isOwner={isOwner}
                  linkKey={key}
                  onAdd={() => setAdding(true)}
                />
                {isOwner && <UnsentItems collectionId={id} />}
                {isOwner && <MissingPhotos collectionId={id} browse={browse} />}
              </Column>
            }
          />
        )}
      </Loaded>
      <AddItemsMenu collectionId={id} open={adding} onClose={() => setAdding(false)} />
    </BrowseScreen>
  );
}

export default function CollectionScreen({ params }: ScreenProps<'Collection'>): ReactNode {
  // A link to another collection, or to another view of this one, starts afresh.
  return (
    <CollectionPage
      key={[params.id, params.as, ...CHOICE_FILTERS.map((filter) => params[filter])].join()}
      params={params}
    />
  );
}

const styles = StyleSheet.create({ top: { paddingTop: space.lg, paddingBottom: space.xs } });
