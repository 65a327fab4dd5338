import type { Area } from '#platform/area.ts';

export const activityArea: Area = {};
