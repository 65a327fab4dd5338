import { IdParams, pageOf } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import { ViewQuery } from './collections.ts';
import { Item } from './items.ts';

export const MAX_FAVOURITES = 6;

const own = { path: '/items/:id/favourite', access: 'member', params: IdParams } as const;

export const favouriteRoutes = defineRoutes('collections', {
  add: { ...own, method: 'PUT', summary: 'Put one of your items at the top of your profile' },
  remove: { ...own, method: 'DELETE', summary: 'Take an item off the top of your profile' },
  ofUser: {
    method: 'GET',
    path: '/users/:id/favourites',
    summary: "A collector's favourite pieces. Others get only those in Public collections",
    access: 'anyone',
    params: IdParams,
    query: ViewQuery.pick({ as: true }),
    response: pageOf(Item),
  },
});
