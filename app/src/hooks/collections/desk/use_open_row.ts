import { use, useEffect, useEffectEvent } from 'react';
import { useDebounced } from '@/hooks/use_debounced';
import { useOpenItem } from '../item/use_item_trail';
import { Beside } from './beside';
import type { Grid } from './use_grid';
import type { Rows } from './use_rows';

/** Opens a row's item beside the table. That item and the cursor then follow each other. */
export function useOpenRow({ ids, near }: Rows, { cursor, select }: Grid): (row: number) => void {
  const beside = use(Beside);
  const openItem = useOpenItem({
    items: near,
    onReach: ({ id }) => select({ row: ids.indexOf(id), column: cursor?.column ?? 0 }),
  });
  function open(row: number): void {
    const id = ids[row];
    if (id) openItem({ id });
  }
  const followCursor = useEffectEvent(() => void (cursor && beside?.opened && open(cursor.row)));
  const restedOn = useDebounced(cursor && beside?.opened && ids[cursor.row], 150);
  useEffect(() => followCursor(), [restedOn]);
  return open;
}
