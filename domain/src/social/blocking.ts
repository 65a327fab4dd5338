import { z } from 'zod';
import { Collection } from '../collections/collections.ts';
import { IdParams } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';

/** What a block needs in order to reach links and public pages. */
export const blockingRoutes = defineRoutes('sharing', {
  linksFollowed: {
    method: 'GET',
    path: '/users/:id/followed-links',
    summary: "The caller's link-only collections that this collector follows",
    access: 'member',
    params: IdParams,
    response: z.object({ collections: z.array(Collection.pick({ id: true, name: true })) }),
  },
  rememberViewer: {
    method: 'PUT',
    path: '/session/cookie',
    summary: 'Let public pages know this browser, so that blocks cover them',
    access: 'account',
  },
});
