import { purgeUser } from '#features/accounts/public.ts';
import { erasingItems, followJoins } from '#features/collections/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { forgetCells } from './erasing.ts';
import { routes } from './routes.ts';
import { advanceImports } from './run_service.ts';
import { discardOldImports, removeImports } from './service.ts';
import { policies } from './policies.ts';

export const importsArea: Area = {
  policies,
  routes,
  sweeps: [advanceImports, discardOldImports],
  listeners: [
    on(purgeUser, (ctx, { userId }) => removeImports(ctx, { ownerId: userId })),
    on(erasingItems, (ctx, { ownerId }) => forgetCells(ctx, ownerId)),
    ...followJoins('importedRows', 'rowKey'),
  ],
};
