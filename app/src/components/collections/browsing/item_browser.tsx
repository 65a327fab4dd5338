import type { FlashListRef } from '@shopify/flash-list';
import type { Collection } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { KIND_SHAPES } from '@vitrine/domain/core/shapes';
import { Suspense, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Sheet } from '@/components/ui/overlays/sheet';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import type { Layout } from '@/hooks/collections/browsing/use_layout';
import type { Selection } from '@/hooks/collections/browsing/use_selection';
import { useNavigate } from '@/hooks/use_navigate';
import { useOpenItem } from '@/hooks/collections/item/use_item_trail';
import { useDesk } from '@/hooks/use_page_width';
import { ItemTable } from '../desk/lazy_table';
import { ItemTile } from '../item_tile';
import { BrowseBar } from './browse_bar';
import { FilterButtons, FilterPanel } from './filter_panel';
import { itemNote } from './item_note';
import { ItemRow } from './item_row';
import { usePinnedBar } from './pinned_bar';
import { usePriceInputs } from './use_price_inputs';

/** Stepping this close to the end of what is loaded reads the next page. */
const READ_AHEAD = 10;
const AS_SOON_AS_SEEN = { minimumViewTime: 0 };
const VEILED = { 'aria-hidden': true, inert: true, style: { opacity: 0, pointerEvents: 'none' } } as const;

interface Props {
  browse: Browse;
  layout: Layout;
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

function ItemList({ browse, collection, selection, layout, top, empty }: Props): ReactNode {
  const columns = layout.view === 'list' ? 1 : layout.density;
  const list = useRef<FlashListRef<Item>>(null);
  const [topHeight, setTopHeight] = useState(0);
  const [filtering, setFiltering] = useState(false);
  const isOwner = selection !== undefined;
  const priceInput = usePriceInputs(browse.query.data ?? [], list);
  const pricing = isOwner && collection?.mode === 'for_sale' && !selection.ids;
  const asTable = useDesk() && layout.view === 'list';
  const bar = (
    <BrowseBar
      browse={browse}
      collection={collection}
      layout={layout}
      offersBinder={Boolean(collection?.itemCount) && !selection?.ids}
      onFilter={() => setFiltering(true)}
    />
  );
  const { listProps, overlay } = usePinnedBar(
    <View onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}>{top}</View>,
    topHeight,
    bar,
  );

  const showFirstResults = useEffectEvent(() => {
    if ((list.current?.getAbsoluteLastScrollOffset() ?? 0) > topHeight)
      list.current?.scrollToOffset({ offset: topHeight, animated: false });
    browse.watch(0, 0);
  });
  const asked = JSON.stringify([browse.filters, browse.sort, browse.order]);
  useEffect(() => showFirstResults(), [asked]);

  const open = useOpenItem(
    {
      items: browse.query.data ?? [],
      onReach(_item, index) {
        const { data = [], hasNextPage, fetchNextPage } = browse.query;
        if (hasNextPage && index + READ_AHEAD >= data.length) void fetchNextPage({ cancelRefetch: false });
      },
    },
    browse.source,
  );

  function render(item: Item, index: number): ReactNode {
    const toggle = selection && (() => selection.toggle(item.id));
    const props = {
      item,
      note: itemNote(item, browse),
      selected: selection?.ids?.has(item.id),
      onPress: (selection?.ids && toggle) || (() => open(item)),
      onLongPress: toggle,
    };
    const entry =
      columns > 1 ? (
        <ItemTile shape={collection && KIND_SHAPES[collection.category]} {...props} />
      ) : (
        <ItemRow {...props} priceInput={pricing && priceInput(item, index)} />
      );
    return index < browse.outdated ? <View {...VEILED}>{entry}</View> : entry;
  }

  const noItems = browse.narrowed ? <NoMatches browse={browse} isOwner={isOwner} /> : empty;

  return (
    <View style={styles.browser}>
      {ItemTable && asTable && selection ? (
        <Suspense fallback={<Skeleton />}>
          <ItemTable {...{ browse, collection, selection, bar }} empty={noItems} />
        </Suspense>
      ) : (
        <>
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
        </>
      )}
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
  const { view, density } = props.layout;
  // FlashList would keep a grid's row heights in the list that follows it.
  return <ItemList key={view + density} {...props} />;
}

const styles = StyleSheet.create({ browser: { flex: 1, overflow: 'hidden' } });
