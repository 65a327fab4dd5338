import type { Area } from '#platform/area.ts';

export const ordersArea: Area = {};
