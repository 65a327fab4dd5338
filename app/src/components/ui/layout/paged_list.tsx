import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { usePageWidth } from '@/hooks/use_page_width';
import { NARROW_WIDTH, space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';
import { Button } from '@/components/ui/controls/button';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';

const GUTTER = space.md;
const PHONE_WIDTH = 390;
const SETTLE_MS = 600;
const DRAWN_AHEAD = 500;

interface Props<Entry> extends Omit<FlashListProps<Entry>, 'data' | 'renderItem' | 'numColumns'> {
  query: PagedQuery<Entry>;
  render(entry: Entry, index: number): ReactNode;
  /** On a phone. A grid gains columns in a wider window, and a list stays narrow. */
  columns?: number;
  header?: ReactElement;
  empty: ReactNode;
  ref?: Ref<FlashListRef<Entry>>;
}

/** A recycling list or grid that loads as it scrolls, with its skeleton, error and empty states. */
export function PagedList<Entry extends { id: string }>({
  query,
  render,
  columns = 1,
  header,
  empty,
  ...list
}: Props<Entry>): ReactNode {
  const { colors } = useTheme();
  const width = usePageWidth();
  const [pulled, setPulled] = useState(false);
  const entries = shownData(query) ?? [];
  // Rows beyond the screen's edge would delay the first ones, so they are drawn a moment later.
  const settled = useDebounced(entries.length > 0, SETTLE_MS);
  const isGrid = columns > 1;
  const across = isGrid ? Math.max(columns, Math.floor((width / PHONE_WIDTH) * columns)) : 1;
  const margin = space.lg + (isGrid ? 0 : Math.max(0, (width - NARROW_WIDTH) / 2));

  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  const footer = query.isFetchNextPageError ? (
    <Button variant="quiet" icon="refresh" label="Retry loading more" onPress={loadMore} />
  ) : (
    query.isFetchingNextPage && <ActivityIndicator aria-label="Loading more" color={colors.trim} />
  );

  return (
    <FlashList
      data={entries}
      drawDistance={settled ? DRAWN_AHEAD : 0}
      numColumns={across}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <View style={isGrid ? styles.cell : styles.inset}>{render(item, index)}</View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.inset}
      ListEmptyComponent={
        <View style={styles.inset}>
          <Loaded query={query} skeleton={isGrid ? 'tiles' : 'rows'}>
            {() => empty}
          </Loaded>
        </View>
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      contentContainerStyle={{ paddingHorizontal: margin - GUTTER / 2 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void query.refetch().finally(() => setPulled(false));
      }}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, padding: GUTTER / 2 },
  inset: { paddingHorizontal: GUTTER / 2 },
  footer: { padding: space.md },
});
