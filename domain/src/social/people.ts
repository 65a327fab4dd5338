import { z } from 'zod';
import { Me, ProfileChanges, PublicUser, UserSummary } from '../core/accounts.ts';
import { IdParams, pageOf, PageQuery } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';

/** A person as one viewer sees them. */
export const User = PublicUser.extend({
  followerCount: z.int(),
  followingCount: z.int(),
  followedByMe: z.boolean(),
});
export type User = z.infer<typeof User>;

export type FollowSide = 'followers' | 'following';

export const peopleRoutes = defineRoutes('people', {
  editProfile: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the caller's profile",
    access: 'member',
    body: ProfileChanges,
    response: Me,
  },
  get: {
    method: 'GET',
    path: '/users/:id',
    summary: 'A collector',
    access: 'anyone',
    params: IdParams,
    response: User,
  },
  followers: {
    method: 'GET',
    path: '/users/:id/followers',
    summary: 'Who follows a collector',
    access: 'anyone',
    params: IdParams,
    query: PageQuery,
    response: pageOf(User),
  },
  following: {
    method: 'GET',
    path: '/users/:id/following',
    summary: 'Whom a collector follows',
    access: 'anyone',
    params: IdParams,
    query: PageQuery,
    response: pageOf(User),
  },
  follow: {
    method: 'PUT',
    path: '/users/:id/follow',
    summary: 'Follow a collector',
    access: 'member',
    params: IdParams,
  },
  unfollow: {
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Stop following a collector',
    access: 'member',
    params: IdParams,
  },
  blocked: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'Whom the caller has blocked',
    access: 'member',
    query: PageQuery,
    response: pageOf(UserSummary),
  },
  block: {
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Block a collector, both ways',
    access: 'member',
    params: IdParams,
  },
  unblock: {
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Lift a block',
    access: 'member',
    params: IdParams,
  },
});
