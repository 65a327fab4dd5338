import { ViewQuery } from './collections.ts';
import { IdParams, pageOf, PageQuery } from './common.ts';
import { Item } from './items.ts';
import { defineRoutes } from './route.ts';

export const itemSearchRoutes = defineRoutes('collections', {
  inCollection: {
    method: 'GET',
    path: '/collections/:id/items',
    summary: "A collection's items",
    access: 'anyone',
    params: IdParams,
    query: PageQuery.extend(ViewQuery.shape),
    response: pageOf(Item),
  },
});
