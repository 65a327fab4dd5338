import type { Area } from '#platform/area.ts';

export const listingsArea: Area = {};
