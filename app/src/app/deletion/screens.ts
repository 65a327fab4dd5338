import type { AppArea } from '@/app/navigation/screen_entry';

export const deletionArea: AppArea = { screens: [] };
