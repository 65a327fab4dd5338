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

const useChosen = create<{ ids: readonly ColumnId[] }>()(
  persist(() => ({ ids: USUAL_COLUMNS }), {
    name: 'table_columns',
    storage: createJSONStorage(() => deviceStore),
  }),
);

export interface Columns {
  offered: Column[];
  shown: Column[];
  toggle(id: ColumnId): void;
  reset(): void;
}

/** The choice is remembered on this device, for every table. */
export function useColumns(forSale: boolean): Columns {
  const currency = useCurrency();
  const { ids } = useChosen();
  const offered = useMemo(
    () => tableColumns(currency).filter(({ id }) => forSale || id !== 'askingPriceCents'),
    [currency, forSale],
  );
  return {
    offered,
    shown: useMemo(() => offered.filter(({ id }) => id === 'title' || ids.includes(id)), [offered, ids]),
    toggle: (id) =>
      useChosen.setState({ ids: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id] }),
    reset: () => useChosen.setState({ ids: USUAL_COLUMNS }),
  };
}
