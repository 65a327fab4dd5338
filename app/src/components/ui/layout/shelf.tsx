import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/theme/theme';

const SLOT_WIDTH = 132;

interface Props<Entry> {
  entries: readonly Entry[];
  render(entry: Entry): ReactNode;
  onEndReached?(): void;
}

/** A row of tiles that scrolls sideways, out to the screen's edges. */
export function Shelf<Entry extends { id: string }>({
  entries,
  render,
  onEndReached,
}: Props<Entry>): ReactNode {
  return (
    <FlatList
      horizontal
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <View style={styles.slot}>{render(item)}</View>}
      onEndReached={onEndReached}
      style={styles.shelf}
      contentContainerStyle={styles.slots}
    />
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -space.lg, flexGrow: 0 },
  slots: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xs },
  slot: { width: SLOT_WIDTH },
});
