import type { Collection } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Column } from '@/components/ui/layout/layout';
import { useMatchCount, type Browse } from '@/hooks/collections/browsing/use_browse';
import type { Selection } from '@/hooks/collections/browsing/use_selection';
import { rangeActions } from '@/hooks/collections/desk/range_actions';
import { useCellSaving } from '@/hooks/collections/desk/use_cell_saving';
import { useColumns } from '@/hooks/collections/desk/use_columns';
import { useGrid } from '@/hooks/collections/desk/use_grid';
import { space } from '@/theme/theme';
import type { BulkSheetProps } from '../arranging/action_sheet';
import { PriceSheet } from '../pricing/price_sheet';
import { ColumnSheet } from './column_sheet';
import { GridStyles } from './grid_styles';
import { ItemGrid } from './item_grid';
import { TableHeading } from './table_heading';
import { TableStatus } from './table_status';

export interface TableProps {
  browse: Browse;
  collection: Collection | undefined;
  selection: Selection;
  /** The search and the filters. */
  bar: ReactNode;
  empty: ReactNode;
  onOpen(item: Item): void;
}

export default function ItemTable({
  browse,
  collection,
  selection,
  bar,
  empty,
  onOpen,
}: TableProps): ReactNode {
  const { query } = browse;
  const [sheet, setSheet] = useState<'columns' | 'price'>();
  const columns = useColumns(collection?.mode !== 'display_only');
  const grid = useGrid(query.data?.length ?? 0, columns.shown);
  const saving = useCellSaving();
  const actions = rangeActions(grid, query, columns.shown, saving);
  const total = useMatchCount(browse).data?.items;
  const { minRowIndex: top = 0, maxRowIndex: bottom = -1 } = grid.range ?? {};
  const close = (): void => setSheet(undefined);

  /** The ticked items, else the selected rows, else all that match. */
  function toPrice(): BulkSheetProps['picked'] {
    if (selection.ids?.size) return selection.ids;
    const ids = query.data?.slice(top, bottom + 1).map(({ id }) => id) ?? [];
    if (ids.length > 1) return { size: ids.length, request: { ids } };
    return { size: total ?? 0, request: { matching: { ...browse.filters, collectionId: collection?.id } } };
  }

  return (
    <Column grow gap="none">
      <GridStyles />
      <Column gap="xs" style={styles.top}>
        <TableHeading collection={collection} onOpen={setSheet} />
        {bar}
      </Column>
      <Column grow gap="none">
        <Loaded query={query}>
          {(items) =>
            items.length === 0 ? (
              empty
            ) : (
              <ItemGrid
                {...{ browse, selection, grid, saving, actions, total, onOpen }}
                columns={columns.shown}
              />
            )
          }
        </Loaded>
      </Column>
      <TableStatus query={query} saving={saving} actions={actions} selectedRows={bottom - top + 1} />
      {sheet === 'columns' && <ColumnSheet columns={columns} onClose={close} />}
      {sheet === 'price' && <PriceSheet picked={toPrice()} onClose={close} onDone={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({ top: { paddingTop: space.md, paddingHorizontal: space.lg } });
