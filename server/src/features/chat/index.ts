import type { Area } from '#platform/area.ts';
import { events, routes } from './routes.ts';
import { policies } from './policies.ts';

export const chatArea: Area = { policies, routes, events };
