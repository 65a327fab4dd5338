import { defineHook } from '#platform/hooks.ts';

export const offerSent = defineHook<{ id: string; fromUserId: string; toUserId: string }>('offerSent');
