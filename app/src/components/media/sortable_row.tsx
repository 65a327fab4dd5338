import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { space } from '@/theme/theme';

export interface SortableRowProps {
  entries: readonly { id: string }[];
  centered?: boolean;
  render(entry: { id: string }): ReactNode;
  onMove(entry: { id: string }, index: number): void;
}

/** A wrapping row whose entries can be held and dragged. */
export default function SortableRow({ entries, centered, render, onMove }: SortableRowProps): ReactNode {
  return (
    <Sortable.Flex
      width="fill"
      gap={space.sm}
      justifyContent={centered ? 'center' : 'flex-start'}
      sortEnabled={entries.length > 1}
      onDragEnd={({ fromIndex, toIndex }) => {
        const entry = entries[fromIndex];
        if (entry && toIndex !== fromIndex) onMove(entry, toIndex);
      }}
    >
      {entries.map((entry) => (
        <View key={entry.id}>{render(entry)}</View>
      ))}
    </Sortable.Flex>
  );
}
