import { defineHook } from '#platform/hooks.ts';
import type { ChecklistRow } from './repository.ts';

/** A collector has said what their items call a set. */
export const setSpelt = defineHook<{ userId: string; list: ChecklistRow }>('setSpelt');
