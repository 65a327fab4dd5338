import type { Area } from '#platform/area.ts';
import { routes } from './routes.ts';
import { removeExpiredStories } from './service.ts';
import { policies } from './policies.ts';

export const storiesArea: Area = { policies, routes, sweeps: [removeExpiredStories] };
