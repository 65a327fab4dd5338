import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Row } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { SearchBox } from '@/components/ui/forms/search_box';
import { Tappable } from '@/components/ui/controls/tappable';
import { useItemsWithPhotos } from '@/hooks/collections/arranging/use_collection_changes';
import { useDebounced } from '@/hooks/use_debounced';
import { BORDER, space } from '@/theme/theme';
import { ItemPicture } from '../item_picture';

export function CoverPicker({
  collectionId,
  onPick,
}: {
  collectionId: string;
  onPick(url: string): void;
}): ReactNode {
  const [text, setText] = useState('');
  const query = useItemsWithPhotos(collectionId, useDebounced(text.trim(), 150));
  return (
    <>
      <SearchBox label="Search this collection" value={text} onChange={setText} />
      <Loaded query={query} skeleton="tiles">
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="magnify"
              title="Nothing matches"
              message="Only items with a photo are offered."
            />
          ) : (
            <Row wrap gap="none" style={styles.grid}>
              {items.map((item) => (
                <Tappable
                  key={item.id}
                  label={item.title}
                  style={styles.cell}
                  onPress={() => onPick(item.photoUrls[0] ?? '')}
                >
                  <ItemPicture item={item} />
                </Tappable>
              ))}
            </Row>
          )
        }
      </Loaded>
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label="Show more"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -BORDER },
  cell: { width: '25%', aspectRatio: 1, padding: space.xs / 2 },
});
