import type { Area } from '#platform/area.ts';

export const moderationArea: Area = {};
