import type { Area } from '#platform/area.ts';
import { routes } from './routes.ts';
import { recordSettlements } from './settlements.ts';
import { targets } from './targets.ts';
import { policies } from './policies.ts';

export const moderationArea: Area = {
  policies,
  routes,
  listeners: [...targets, recordSettlements],
};
