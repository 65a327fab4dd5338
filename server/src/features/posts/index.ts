import type { Area } from '#platform/area.ts';
import { routes } from './routes.ts';
import { policies } from './policies.ts';

export const postsArea: Area = { policies, routes };
