import type { Area } from '#platform/area.ts';

export const payoutsArea: Area = {};
