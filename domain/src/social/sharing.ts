import { z } from 'zod';
import { Collection, ViewQuery } from '../collections/collections.ts';
import { Id, IdParams, pageOf, PageQuery } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import { User } from './people.ts';

/** Commonest first. */
export const RARITIES = ['common', 'uncommon', 'rare', 'grail'] as const;
export const Rarity = z.enum(RARITIES, 'Choose a rarity.');
export type Rarity = z.infer<typeof Rarity>;
export const RARITY_LABELS: Record<Rarity, string> = {
  common: 'Common',
  uncommon: 'Uncommon',
  rare: 'Rare',
  grail: 'Grail',
};

export type RarityVotes = Record<Rarity, number>;

export function countVotes(votes: RarityVotes): number {
  return RARITIES.reduce((sum, rarity) => sum + votes[rarity], 0);
}

/** The middle vote, which a few extreme ones cannot drag. An even split takes the commoner side. */
export function rarityOf(votes: RarityVotes): Rarity | null {
  const half = countVotes(votes) / 2;
  let passed = 0;
  return RARITIES.find((rarity) => votes[rarity] > 0 && (passed += votes[rarity]) >= half) ?? null;
}

export const Reactions = z.object({
  likeCount: z.int(),
  likedByMe: z.boolean(),
  /** Null where the owner has turned votes off. */
  rarityVotes: z.record(Rarity, z.int()).nullable(),
  myVote: Rarity.nullable(),
});
export type Reactions = z.infer<typeof Reactions>;

export const FollowedCollection = Collection.extend({
  /** Items added since the caller last opened it. */
  newItemCount: z.int(),
});
export type FollowedCollection = z.infer<typeof FollowedCollection>;

export const KeyQuery = ViewQuery.pick({ key: true });

const byMember = { access: 'member', params: IdParams, query: KeyQuery } as const;
const people = { ...byMember, method: 'GET', query: PageQuery, response: pageOf(User) } as const;

export const sharingRoutes = defineRoutes('sharing', {
  follow: { ...byMember, method: 'PUT', path: '/collections/:id/follow', summary: 'Follow a collection' },
  unfollow: {
    ...byMember,
    method: 'DELETE',
    path: '/collections/:id/follow',
    summary: 'Stop following a collection',
  },
  visit: {
    ...byMember,
    method: 'PUT',
    path: '/collections/:id/visit',
    summary: "Mark a followed collection's items as seen",
  },
  followed: {
    method: 'GET',
    path: '/me/followed-collections',
    summary: 'The collections that the caller follows',
    access: 'member',
    query: PageQuery,
    response: pageOf(FollowedCollection),
  },
  followers: { ...people, path: '/collections/:id/followers', summary: 'Who follows your collection' },
  removeFollower: {
    method: 'DELETE',
    path: '/collections/:id/followers/:userId',
    summary: 'Remove a follower of your collection',
    access: 'member',
    params: IdParams.extend({ userId: Id }),
  },
  likers: { ...people, path: '/items/:id/likes', summary: 'Who liked your item' },
  reactions: {
    method: 'GET',
    path: '/items/:id/reactions',
    summary: "An item's likes and rarity votes",
    access: 'anyone',
    params: IdParams,
    query: ViewQuery,
    response: Reactions,
  },
  like: { ...byMember, method: 'PUT', path: '/items/:id/like', summary: 'Like an item' },
  unlike: { ...byMember, method: 'DELETE', path: '/items/:id/like', summary: 'Take a like back' },
  vote: {
    ...byMember,
    method: 'PUT',
    path: '/items/:id/rarity',
    summary: "Vote on an item's rarity",
    body: z.object({ rarity: Rarity }),
  },
  unvote: { ...byMember, method: 'DELETE', path: '/items/:id/rarity', summary: 'Take a rarity vote back' },
});

/** The picture that stands for a public page in a link preview. */
export function sharePictureUrl(pageUrl: string): string {
  return pageUrl.replace(/(\?|$)/, '/share.jpg$1');
}
