import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { checklistOrderRoute, type ChecklistOrder } from '@vitrine/domain/checklists/binder_order';
import { bulkRoutes, type BulkResult } from '@vitrine/domain/collections/bulk';
import type { Collection } from '@vitrine/domain/collections/collections';
import { inserted, pageOfPocket, swapped, type Placement } from '@vitrine/domain/collections/pocket_rules';
import { pocketRoutes, type Rearrangement } from '@vitrine/domain/collections/pockets';
import type { RouteInput, RouteOutput } from '@vitrine/domain/core/route';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { announceError, feelSaved } from '@/hooks/feedback';
import { queryKeyOf, useRefresh } from '@/hooks/use_api';
import { call } from '@/services/api/http';
import { isRefusal } from '@/utils/request_error';
import { undoneText } from '../arranging/use_bulk';

export type Drop = Placement & { action: 'swap' | 'insert' };
type Change = Drop | Rearrangement | (ChecklistOrder & { action: 'checklist' });
export type Step = Change | { action: 'undo' };

function send(id: string, step: Change): Promise<BulkResult> {
  const params = { id };
  if (step.action === 'checklist') return call(checklistOrderRoute, { params, body: step });
  if (step.action === 'swap') return call(pocketRoutes.move, { params, body: { moves: [step] } });
  return call(pocketRoutes.rearrange, { params, body: step as Rearrangement });
}

/** Moves a dropped item on the pages that are loaded, ahead of the server. Gives the way to take that back. */
function showDrop(client: QueryClient, { id, pocketsPerPage }: Collection, drop: Drop): () => void {
  const loaded = { queryKey: queryKeyOf(pocketRoutes.page, { params: { id }, query: { as: undefined } }) };
  void client.cancelQueries(loaded);
  const pages = client.getQueriesData<RouteOutput<typeof pocketRoutes.page>>(loaded);
  const items = [
    ...new Map(pages.flatMap(([, page]) => page?.items ?? []).map((item) => [item.id, item])).values(),
  ];
  const placed = items.map((item) => ({ itemId: item.id, pocket: Number(item.pocket) }));
  const from = placed.find(({ itemId }) => itemId === drop.itemId);
  const moves =
    from && drop.action === 'insert' ? inserted(placed, from, drop.pocket) : swapped(placed, [drop]);
  const pocketOf = new Map(moves.map(({ itemId, pocket }) => [itemId, pocket]));
  const moved = items.map((item) => ({ ...item, pocket: pocketOf.get(item.id) ?? Number(item.pocket) }));
  for (const [key, page] of pages) {
    const { query } = key[2] as RouteInput<typeof pocketRoutes.page>;
    client.setQueryData(
      key,
      page && {
        ...page,
        items: moved.filter(({ pocket }) => pageOfPocket(pocket, pocketsPerPage) === query?.page),
      },
    );
  }
  return () => pages.forEach(([key, page]) => client.setQueryData(key, page));
}

export interface Rearranging {
  /** What was last done. */
  said: string | undefined;
  canUndo: boolean;
  apply(step: Step): void;
}

/** Steps reach the server one at a time, in the order made, and are undone from the last. */
export function useRearranging(collection: Collection): Rearranging {
  const client = useQueryClient();
  const refresh = useRefresh();
  const undoIds = useRef<string[]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const mutationKey = ['pockets', collection.id];

  async function takeBack(): Promise<string> {
    const id = undoIds.current.pop();
    if (!id) return 'Nothing is left to undo';
    try {
      return undoneText(await call(bulkRoutes.undo, { params: { id } }, { idempotencyKey: id }));
    } catch (error) {
      if (!isRefusal(error)) undoIds.current.push(id);
      throw error;
    }
  }

  const { mutate, data: said } = useMutation({
    mutationKey,
    scope: { id: mutationKey.join() },
    async mutationFn(step: Step) {
      if (step.action === 'undo') return takeBack();
      const { description, undoId } = await send(collection.id, step);
      if (undoId) undoIds.current.push(undoId);
      return description;
    },
    onMutate: (step) => ('itemId' in step ? showDrop(client, collection, step) : undefined),
    onSuccess(description) {
      feelSaved();
      AccessibilityInfo.announceForAccessibility(description);
    },
    onError(error, _step, restore) {
      restore?.();
      announceError(error);
    },
    onSettled() {
      setCanUndo(undoIds.current.length > 0);
      // A reading between two steps would take the second off the screen for a moment.
      if (client.isMutating({ mutationKey }) === 1) void refresh('collections');
    },
  });
  return { said, canUndo, apply: mutate };
}
