import type { FlashListRef } from '@shopify/flash-list';
import type { Collection } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Sheet } from '@/components/ui/overlays/sheet';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import { useLayout, type Columns } from '@/hooks/collections/browsing/use_layout';
import type { Selection } from '@/hooks/collections/browsing/use_selection';
import { useNavigate } from '@/hooks/use_navigate';
import { ItemTile } from '../item_tile';
import { BrowseBar } from './browse_bar';
import { FilterButtons, FilterPanel } from './filter_panel';
import { itemNote } from './item_note';
import { ItemRow } from './item_row';
import { usePinnedBar } from './pinned_bar';
import { usePriceInputs } from './use_price_inputs';

const AS_SOON_AS_SEEN = { minimumViewTime: 0 };

interface Props {
  browse: Browse;
  /** Without it, all of one's own items. */
  collection?: Collection;
  /** Only an owner has one. */
  selection?: Selection;
  /** Scrolls away above the bar. */
  top?: ReactNode;
  /** For when there are no items at all. */
  empty: ReactNode;
}

function NoMatches({ browse, isOwner }: { browse: Browse; isOwner: boolean }): ReactNode {
  const navigation = useNavigate();
  const { q } = browse.filters;
  return (
    <EmptyState icon="magnify" title="Nothing matches" message="Try fewer words, or take a filter off.">
      {browse.filterCount > 0 && (
        <Button variant="secondary" label="Clear filters" onPress={browse.clearFilters} />
      )}
      {isOwner && q && browse.source.collectionId && (
        <Button
          variant="secondary"
          label="Search all your items"
          onPress={() => navigation.push('MyItems', { q })}
        />
      )}
    </EmptyState>
  );
}

function ItemList({
  browse,
  collection,
  selection,
  top,
  empty,
  columns,
}: Props & { columns: Columns }): ReactNode {
  const navigation = useNavigate();
  const list = useRef<FlashListRef<Item>>(null);
  const [topHeight, setTopHeight] = useState(0);
  const [filtering, setFiltering] = useState(false);
  const isOwner = selection !== undefined;
  const priceInput = usePriceInputs(browse.query.data ?? [], list);
  const pricing = isOwner && collection?.mode === 'for_sale' && !selection.ids;
  const { listProps, overlay } = usePinnedBar(
    <View onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}>{top}</View>,
    topHeight,
    <BrowseBar browse={browse} collection={collection} onFilter={() => setFiltering(true)} />,
  );

  const showFirstResults = useEffectEvent(() => {
    if ((list.current?.getAbsoluteLastScrollOffset() ?? 0) > topHeight)
      list.current?.scrollToOffset({ offset: topHeight, animated: false });
    browse.watch(0, 0);
  });
  const asked = JSON.stringify([browse.filters, browse.sort, browse.order]);
  useEffect(() => showFirstResults(), [asked]);

  function render(item: Item, index: number): ReactNode {
    const { key, as } = browse.source;
    const toggle = selection && (() => selection.toggle(item.id));
    const props = {
      item,
      note: itemNote(item, browse),
      selected: selection?.ids?.has(item.id),
      onPress:
        (selection?.ids && toggle) ||
        (() => navigation.push('Item', { id: item.id, ...(key && { key }), ...(as && { as }) })),
      onLongPress: toggle,
    };
    return columns > 1 ? (
      <ItemTile {...props} />
    ) : (
      <ItemRow {...props} priceInput={pricing && priceInput(item, index)} />
    );
  }

  const noItems = browse.narrowed ? <NoMatches browse={browse} isOwner={isOwner} /> : empty;

  return (
    <View style={styles.browser}>
      <PagedList
        ref={list}
        testID="items"
        query={browse.query}
        columns={columns}
        render={render}
        empty={noItems}
        viewabilityConfig={AS_SOON_AS_SEEN}
        onViewableItemsChanged={({ viewableItems }) => {
          const indexes = viewableItems.map(({ index }) => index ?? 0);
          if (indexes.length > 0) browse.watch(Math.min(...indexes), Math.max(...indexes));
        }}
        {...listProps}
      />
      {overlay}
      <Sheet
        open={filtering}
        title="Sort and filter"
        onClose={() => setFiltering(false)}
        footer={<FilterButtons browse={browse} onDone={() => setFiltering(false)} />}
      >
        <FilterPanel browse={browse} isOwner={isOwner} />
      </Sheet>
    </View>
  );
}

export function ItemBrowser(props: Props): ReactNode {
  const columns = useLayout((layout) => layout.columns);
  // FlashList would keep a grid's row heights in the list that follows it.
  return <ItemList key={columns} columns={columns} {...props} />;
}

const styles = StyleSheet.create({ browser: { flex: 1, overflow: 'hidden' } });
