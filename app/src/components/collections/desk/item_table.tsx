import type { Collection } from '@vitrine/domain/collections/collections';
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
import { useRows } from '@/hooks/collections/desk/use_rows';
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
}

export default function ItemTable({ browse, collection, selection, bar, empty }: TableProps): ReactNode {
  const [sheet, setSheet] = useState<'columns' | 'price'>();
  const columns = useColumns(collection?.mode !== 'display_only', browse);
  const rows = useRows(browse);
  const grid = useGrid(rows.ids.length, columns.shown.length, rows.complete);
  const saving = useCellSaving(rows.read);
  const actions = rangeActions(grid, rows, columns.shown, saving);
  const total = useMatchCount(browse).data?.items;
  const { top = 0, bottom = -1 } = grid.range ?? {};
  const close = (): void => setSheet(undefined);

  /** The ticked items, else the selected rows, else all that match. */
  function toPrice(): BulkSheetProps['picked'] {
    if (selection.ids?.size) return selection.ids;
    const ids = rows.ids.slice(top, bottom + 1);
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
        <Loaded query={browse.query}>
          {(items) =>
            items.length === 0 ? (
              empty
            ) : (
              <ItemGrid {...{ browse, rows, selection, columns, grid, saving, actions, total }} />
            )
          }
        </Loaded>
      </Column>
      <TableStatus rows={rows} saving={saving} actions={actions} selectedRows={bottom - top + 1} />
      {sheet === 'columns' && <ColumnSheet columns={columns} onClose={close} />}
      {sheet === 'price' && <PriceSheet picked={toPrice()} onClose={close} onDone={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({ top: { paddingTop: space.md, paddingHorizontal: space.lg } });
