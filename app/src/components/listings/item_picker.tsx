import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import { conditionText } from '@vitrine/domain/collections/items';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemPicture } from '@/components/collections/item_picture';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Loaded } from '@/components/ui/feedback/loaded';
import { PagedList } from '@/components/ui/layout/paged_list';
import { SearchBox } from '@/components/ui/forms/search_box';
import { SelectField } from '@/components/ui/forms/select_field';
import { useMe } from '@/hooks/accounts/use_session';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { useApiPages } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';

export function ItemPicker({ onPick }: { onPick(itemId: string): void }): ReactNode {
  const navigation = useNavigate();
  const collections = useCollectionsOf(useMe().id);
  const forSale = (collections.data ?? []).filter(({ mode }) => mode === 'for_sale');
  const [chosenId, choose] = useState<string>();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const id = chosenId ?? forSale[0]?.id;
  const items = useApiPages(itemSearchRoutes.inCollection, id ? { params: { id }, query: { q } } : null, {
    keepPrevious: true,
  });
  if (!id) {
    return (
      <Loaded query={collections}>
        {() => (
          <EmptyState
            icon="tag-outline"
            title="No For Sale collection"
            message="Only items in a For Sale collection can be listed. Make one, or change a collection's mode."
          >
            <Button label="New collection" onPress={() => navigation.navigate('CollectionEditor', {})} />
          </EmptyState>
        )}
      </Loaded>
    );
  }
  return (
    <PagedList
      query={items}
      header={
        <Column style={styles.header}>
          <SelectField
            label="Collection"
            choices={forSale.map(({ id, name }) => ({ value: id, label: name }))}
            value={id}
            onChange={choose}
          />
          <SearchBox label="Find the item to sell" value={typed} onChange={setTyped} />
        </Column>
      }
      render={(item) => (
        <ListRow
          label={item.title}
          hint={item.listing ? 'Already listed' : conditionText(item)}
          leading={<ItemPicture item={item} edge={48} />}
          disabled={item.listing !== null}
          onPress={() => onPick(item.id)}
        />
      )}
      empty={
        q ? (
          <EmptyState
            icon="magnify"
            title="Nothing matches"
            message="Try other words, or another collection."
          />
        ) : (
          <EmptyState
            icon="camera-plus"
            title="No items here yet"
            message="Add the piece that you want to sell."
          >
            <Button
              label="Add an item"
              onPress={() => navigation.navigate('ItemEditor', { collectionId: id })}
            />
          </EmptyState>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: space.lg } });
