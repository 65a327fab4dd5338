import type { Area } from '#platform/area.ts';
import { forgetOldActions } from './undo/journal.ts';
import { routes as arrangingRoutes } from './bulk/routes.ts';
import { routes as findingRoutes } from './finding/routes.ts';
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

export const collectionsArea: Area = {
  policies,
  routes: [
    ...routes,
    ...itemRoutes,
    ...findingRoutes,
    ...suggestingRoutes,
    ...arrangingRoutes,
    ...pocketRoutes,
    ...favouriteRoutes,
    ...trashRoutes,
    ...saleRoutes,
    ...statsRoutes,
  ],
  sweeps: [...trashSweeps, forgetOldActions],
};
