import { defineHook } from '#platform/hooks.ts';

/** A collector knows these sets by new names: they have tracked them, or said what their items call one. */
export const setsNamed = defineHook<{ userId: string; ids: readonly string[] }>('setsNamed');
