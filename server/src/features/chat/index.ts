import type { Area } from '#platform/area.ts';

export const chatArea: Area = {};
