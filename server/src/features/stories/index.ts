import type { Area } from '#platform/area.ts';
import { routes } from './routes.ts';
import { removeExpiredStories } from './service.ts';

export const storiesArea: Area = { routes, sweeps: [removeExpiredStories] };
