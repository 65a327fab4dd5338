import type { Area } from '#platform/area.ts';
import { events, routes } from './routes.ts';

export const chatArea: Area = { routes, events };
