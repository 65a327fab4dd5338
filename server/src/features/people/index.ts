import type { Area } from '#platform/area.ts';
import { routes } from './routes.ts';

export const peopleArea: Area = { routes };
