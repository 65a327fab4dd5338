import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { bulkRoutes, MAX_BULK_IDS } from '@vitrine/domain/collections/bulk';
import { withChanges } from '@vitrine/domain/collections/fact_merging';
import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import type { Item } from '@vitrine/domain/collections/items';
import { tableRoutes, type CellEdits } from '@vitrine/domain/collections/table/cell_edits';
import { rowReader, type TypedCell } from '@vitrine/domain/collections/table/cell_reading';
import { countOf } from '@vitrine/domain/core/wording';
import { useMemo, useRef, useState } from 'react';
import { announceError } from '@/hooks/feedback';
import { useApiMutation, useRefresh } from '@/hooks/use_api';
import { useCurrency } from '@/hooks/use_server_info';
import { nextTask } from '@/utils/next_task';
import { isRefusal, messageOf } from '@/utils/request_error';
import { sendQueuedEditsFirst } from '../adding/queue';
import { changeCachedItems, ITEM_LISTS } from '../cached_items';
import { readEdits } from './read_edits';
import { settleTyped, showTyped, type TypedRow } from './unsaved_cells';
import type { Rows } from './use_rows';

/** Of a long fill or paste, only this many rows at each end show their text before it is saved. */
const SHOWN_AT_ONCE = 100;
const QUIET_MS = 700;

function showEdits(client: QueryClient, edits: CellEdits, currency: string): void {
  const byId = new Map<string, (item: Item) => Item>();
  for (const { ids, changes } of edits) {
    const change = (item: Item): Item => withChanges(item, changes, currency);
    for (const id of ids) byId.set(id, change);
  }
  changeCachedItems(client, byId);
}

/** The lists are not read again, or a row would leave from under the cursor as its price is typed. */
function refreshAround(client: QueryClient): void {
  void client.invalidateQueries({ queryKey: ['collections'], refetchType: 'none' });
  void client.refetchQueries({
    queryKey: ['collections'],
    type: 'active',
    predicate: ({ queryKey }) =>
      [...ITEM_LISTS, itemSearchRoutes.order].every(({ path }) => path !== queryKey[1]),
  });
}

export interface CellSaving {
  /** What was last done. */
  said: string | undefined;
  busy: boolean;
  canUndo: boolean;
  problemWith(item: Item, cell: TypedCell): string | undefined;
  /** All or nothing, as one step of Undo. */
  save(rows: TypedRow[]): void;
  undo(): void;
}

/** Saves and undoes in the order asked, so that typing never waits for the server. */
export function useCellSaving(readItems: Rows['read']): CellSaving {
  const client = useQueryClient();
  const currency = useCurrency();
  const refresh = useRefresh();
  const readRow = useMemo(() => rowReader(currency), [currency]);
  const edit = useApiMutation(tableRoutes.editCells, [], sendQueuedEditsFirst);
  const takeBack = useApiMutation(bulkRoutes.undo, []);
  const work = useRef({
    last: Promise.resolve(),
    waiting: 0,
    done: [] as { id: string; description: string }[],
  });
  const quiet = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [status, setStatus] = useState({
    said: undefined as string | undefined,
    busy: false,
    canUndo: false,
  });

  function inTurn(step: () => Promise<string | undefined>): void {
    const queue = work.current;
    queue.waiting++;
    clearTimeout(quiet.current);
    setStatus((before) => ({ ...before, busy: true }));
    queue.last = queue.last.then(async () => {
      const said = await step().catch((error: unknown) => void announceError(error));
      const busy = --queue.waiting > 0;
      setStatus({ said, busy, canUndo: queue.done.length > 0 });
      if (!busy) quiet.current = setTimeout(() => refreshAround(client), QUIET_MS);
    });
  }

  async function send(rows: TypedRow[], shown: TypedRow[]): Promise<string> {
    try {
      const edits = await readEdits(rows, readRow, readItems);
      const { undoId, description } = await edit.mutateAsync({ body: { edits } });
      if (undoId) work.current.done.push({ id: undoId, description });
      showEdits(client, edits, currency);
      // The rows hear of it in a task of their own, and would show their old text until then.
      await nextTask();
      settleTyped(shown);
      return description;
    } catch (error) {
      // What was typed stays. What was pasted is still on the clipboard.
      settleTyped(shown, rows.length === 1 ? messageOf(error) : undefined);
      throw new Error(`Not saved. ${messageOf(error)}`, { cause: error });
    }
  }

  async function undoLast(): Promise<string> {
    const last = work.current.done.at(-1);
    if (!last) return 'Nothing to undo';
    const { kept } = await takeBack.mutateAsync({ params: { id: last.id } }).catch((error: unknown) => {
      if (isRefusal(error)) work.current.done.pop();
      throw error;
    });
    work.current.done.pop();
    await refresh('collections');
    return `Undone: ${last.description}${kept > 0 ? `, but for ${countOf(kept, 'item')} changed since` : ''}`;
  }

  return {
    ...status,
    problemWith(item, cell) {
      const read = readRow(item, [cell]);
      return 'problem' in read ? read.problem : undefined;
    },
    save(rows) {
      if (rows.length === 0) return;
      if (rows.length > MAX_BULK_IDS)
        return announceError(new Error(`Change at most ${countOf(MAX_BULK_IDS, 'row')} at a time.`));
      const shown = rows.filter((_row, at) => at < SHOWN_AT_ONCE || at >= rows.length - SHOWN_AT_ONCE);
      showTyped(shown);
      inTurn(() => send(rows, shown));
    },
    undo: () => inTurn(undoLast),
  };
}
