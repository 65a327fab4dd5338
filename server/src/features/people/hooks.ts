import { defineHook } from '#platform/hooks.ts';

export const userFollowed = defineHook<{ follower: { id: string; handle: string }; followeeId: string }>(
  'userFollowed',
);

export const userBlocked = defineHook<{ blockerId: string; blockedId: string }>('userBlocked');
