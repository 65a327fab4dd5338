import { z } from 'zod';
import { text } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';

export const ChoicesQuery = z.object({
  of: z.enum(['set', 'grade']).default('set'),
  q: text(200).default(''),
});
export type ChoicesQuery = z.output<typeof ChoicesQuery>;

export const { listingChoices } = defineRoutes('listings', {
  listingChoices: {
    method: 'GET',
    path: '/listings/choices',
    summary: 'The commonest sets or grades among active listings, to filter by',
    access: 'anyone',
    query: ChoicesQuery,
    response: z.object({ values: z.array(z.string()) }),
  },
});
