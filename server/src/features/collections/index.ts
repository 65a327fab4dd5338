import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { erasingItems } from './trash/erasing.ts';
import { forgetErased, sweepEmptied } from './twins/emptied.ts';
import { followJoins } from './twins/hooks.ts';
import { forgetOldActions } from './undo/journal.ts';
import { routes as arrangingRoutes } from './bulk/routes.ts';
import { routes as findingRoutes } from './finding/routes.ts';
import { routes as pricingRoutes } from './pricing/routes.ts';
import { routes as tableRoutes } from './table/routes.ts';
import { routes as itemRoutes } from './items/routes.ts';
import { routes } from './routes.ts';
import { routes as saleRoutes } from './sales/routes.ts';
import { routes as statsRoutes } from './stats/routes.ts';
import { routes as suggestingRoutes } from './suggesting/routes.ts';
import { routes as trashRoutes } from './trash/routes.ts';
import { trashSweeps } from './trash/service.ts';
import { policies } from './policies.ts';
import { routes as pocketRoutes } from './pockets/routes.ts';
import { routes as favouriteRoutes } from './favourites/routes.ts';
import { routes as valueRoutes } from './values/routes.ts';

export const collectionsArea: Area = {
  policies,
  routes: [
    ...routes,
    ...itemRoutes,
    ...findingRoutes,
    ...suggestingRoutes,
    ...arrangingRoutes,
    ...pricingRoutes,
    ...tableRoutes,
    ...pocketRoutes,
    ...favouriteRoutes,
    ...trashRoutes,
    ...saleRoutes,
    ...statsRoutes,
    ...valueRoutes,
  ],
  sweeps: [...trashSweeps, forgetOldActions, sweepEmptied],
  listeners: [
    on(erasingItems, (ctx, { ownerId, itemIds }) => forgetErased(ctx, ownerId, itemIds)),
    ...followJoins('itemSales', 'id'),
    ...followJoins('favourites', 'ownerId'),
    ...followJoins('itemJoins', 'id'),
  ],
};
