import { z } from 'zod';
import { BulkResult } from '../collections/bulk.ts';
import type { Placement } from '../collections/pocket_rules.ts';
import { Id, IdParams } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';

export const ChecklistOrder = z.object({
  checklistId: Id,
  /** Unless it is false, each missing number keeps an empty pocket. */
  gaps: z.boolean().optional(),
});
export type ChecklistOrder = z.infer<typeof ChecklistOrder>;

export const { arrangeBinder: checklistOrderRoute } = defineRoutes('checklists', {
  arrangeBinder: {
    method: 'POST',
    path: '/collections/:id/pockets/checklist',
    summary: "Arrange a collection's binder in a checklist's order",
    access: 'member',
    params: IdParams,
    body: ChecklistOrder,
    response: BulkResult,
    lengthy: true,
  },
});

interface Order {
  entries: readonly { number: string; name: string }[];
  /** Which of the entries each item fills. */
  places: readonly { itemId: string; place: number }[];
  gaps: boolean;
  pocketsPerPage: number;
}

/**
 * One item for each entry, in the list's order. A number gets a gap only when none of its variants is here.
 * Second copies and whatever is not in the list follow in the order of `placed`, from a new page if there are gaps.
 */
export function inChecklistOrder(
  placed: readonly Placement[],
  { entries, places, gaps, pocketsPerPage }: Order,
): Placement[] {
  const placeOf = new Map(places.map(({ itemId, place }) => [itemId, place]));
  const firstCopies = new Map([...placed].reverse().map(({ itemId }) => [placeOf.get(itemId), itemId]));
  const numbers = entries.map(({ number, name }) => number || name);
  const settled = new Set(numbers.filter((_, place) => firstCopies.has(place)));
  const run = numbers.flatMap((number, place) => {
    if (firstCopies.has(place)) return [firstCopies.get(place)];
    if (!gaps || settled.has(number)) return [];
    settled.add(number);
    return [undefined];
  });
  const inRun = new Set(run);
  const restFrom = gaps ? Math.ceil(run.length / pocketsPerPage) * pocketsPerPage : run.length;
  return [
    ...run.flatMap((itemId, pocket) => (itemId ? { itemId, pocket } : [])),
    ...placed
      .filter(({ itemId }) => !inRun.has(itemId))
      .map(({ itemId }, at) => ({ itemId, pocket: restFrom + at })),
  ];
}
