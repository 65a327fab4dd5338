import { defineHook } from '#platform/hooks.ts';

/** The account is suspended or being deleted: stop what it has running. Reads hide its content by themselves. */
export const hideUser = defineHook<{ userId: string; reason: 'suspended' | 'deletion' }>('hideUser');

/** The user's row is about to be deleted: remove whatever its cascades do not reach. */
export const purgeUser = defineHook<{ userId: string; authId: string }>('purgeUser');
