import {
  columnSizingFeature,
  columnVisibilityFeature,
  functionalUpdate,
  rowSortingFeature,
  tableFeatures,
  useTable,
} from '@tanstack/react-table';
import type { Item } from '@vitrine/domain/collections/items';
import { SORTS, type SortOrder } from '@vitrine/domain/collections/sorts';
import {
  tableColumns,
  USUAL_COLUMNS,
  type Column,
  type ColumnId,
} from '@vitrine/domain/collections/table/columns';
import { useMemo } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useCurrency } from '@/hooks/use_server_info';
import { deviceStore } from '@/services/storage/device_store';
import type { Browse } from '../browsing/use_browse';

const features = tableFeatures({ columnSizingFeature, columnVisibilityFeature, rowSortingFeature });
/** The library would make an object for every row, so `useRows` holds them. */
const NO_ROWS: Item[] = [];

const useChosen = create<{ visibility: Record<string, boolean> }>()(
  persist(() => ({ visibility: {} }), {
    name: 'table_columns',
    storage: createJSONStorage(() => deviceStore),
  }),
);

export interface Header {
  column: Column;
  /** Set on the column that the rows are sorted by. */
  order: SortOrder | false;
  toggleSort: (() => void) | undefined;
}

export interface Columns {
  offered: Column[];
  shown: Column[];
  headers: Header[];
  leastWidth: number;
  toggle(id: ColumnId): void;
  reset(): void;
}

/** The choice is remembered on this device, for every table. The server sorts. */
export function useColumns(forSale: boolean, { sort, order, setSort }: Browse): Columns {
  // The library's columns keep their identity while their answers change.
  'use no memo';
  const currency = useCurrency();
  const { visibility } = useChosen();
  const offered = useMemo(
    () => tableColumns(currency).filter(({ id }) => forSale || id !== 'askingPriceCents'),
    [currency, forSale],
  );
  const state = useMemo(
    () => ({
      columnVisibility: {
        ...Object.fromEntries(offered.map(({ id }) => [id, id === 'title' || USUAL_COLUMNS.includes(id)])),
        ...visibility,
      },
      sorting: offered
        .filter((column) => column.sort === sort)
        .map(({ id }) => ({ id, desc: order === 'desc' })),
    }),
    [offered, visibility, sort, order],
  );
  const table = useTable<typeof features, Item>({
    features,
    data: NO_ROWS,
    columns: useMemo(
      () =>
        offered.map((column) => ({
          id: column.id,
          accessorFn: column.text,
          size: column.width,
          enableSorting: column.sort !== undefined,
          sortDescFirst: column.sort && SORTS[column.sort].usualOrder === 'desc',
        })),
      [offered],
    ),
    state,
    manualSorting: true,
    enableMultiSort: false,
    enableSortingRemoval: false,
    onColumnVisibilityChange: (change) =>
      useChosen.setState({ visibility: functionalUpdate(change, visibility) }),
    onSortingChange(change) {
      const [next] = functionalUpdate(change, state.sorting);
      const chosen = offered.find(({ id }) => id === next?.id)?.sort;
      if (chosen) setSort(chosen, next?.desc ? 'desc' : 'asc');
    },
  });
  const visible = table.getVisibleLeafColumns();
  const shown = useMemo(
    () => offered.filter(({ id }) => visible.some((model) => model.id === id)),
    [offered, visible],
  );
  return {
    offered,
    shown,
    headers: shown.map((column) => {
      const model = table.getColumn(column.id);
      return {
        column,
        order: model?.getIsSorted() ?? false,
        toggleSort: model?.getCanSort() ? () => model.toggleSorting() : undefined,
      };
    }),
    leastWidth: table.getTotalSize(),
    toggle: (id) => table.getColumn(id)?.toggleVisibility(),
    reset: () => table.resetColumnVisibility(true),
  };
}
