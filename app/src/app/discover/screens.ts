import type { AppArea } from '@/app/navigation/screen_entry';

export const discoverArea: AppArea = { screens: [] };
