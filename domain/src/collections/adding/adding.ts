import { z } from 'zod';
import { IdParams } from '../../core/common.ts';
import { DETAIL_KEYS } from '../item_fields.ts';
import { Item } from '../items.ts';
import { defineRoutes } from '../../core/route.ts';

export const MAX_BATCH_PHOTOS = 100;
export const MAX_EARLIER_VALUES = 1000;

/** `ownField` stands for the names of the collector's own fields. */
export const SuggestedField = z.enum([...DETAIL_KEYS, 'tags', 'grader', 'location', 'currency', 'ownField']);
export type SuggestedField = z.infer<typeof SuggestedField>;

export const addingRoutes = defineRoutes('collections', {
  earlierValues: {
    method: 'GET',
    path: '/me/values/:field',
    summary: 'What the caller has entered in a field before, commonest first',
    access: 'member',
    params: z.object({ field: SuggestedField }),
    response: z.object({ values: z.array(z.string()) }),
  },
  addCopy: {
    method: 'POST',
    path: '/items/:id/copies',
    summary: "Add one to an item's quantity",
    access: 'member',
    params: IdParams,
    response: Item,
  },
});
