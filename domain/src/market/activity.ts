import { z } from 'zod';
import { pageOf, PageQuery } from '../core/common.ts';
import { Listing } from './listings.ts';
import { Order } from './orders.ts';
import { defineRoutes } from '../core/route.ts';

export const ActivitySegment = z.enum(['bids', 'purchases', 'sold', 'saved', 'watching']);
export type ActivitySegment = z.infer<typeof ActivitySegment>;

export const activityRoutes = defineRoutes('activity', {
  list: {
    method: 'GET',
    path: '/activity',
    summary: 'Orders for purchases and sold, and listings for the other segments',
    access: 'account',
    query: PageQuery.extend({ segment: ActivitySegment.default('bids') }),
    response: pageOf(z.union([Listing, Order])),
  },
});
