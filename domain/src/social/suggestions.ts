import { z } from 'zod';
import { Collection } from '../collections/collections.ts';
import { CATEGORY_LABELS, type Category } from '../core/categories.ts';
import { pageOf, PageQuery } from '../core/common.ts';
import { User } from './people.ts';
import { defineRoutes } from '../core/route.ts';
import { countOf } from '../core/wording.ts';

/** Points for each thing that two collectors have in common. */
export const AFFINITY_POINTS = { set: 5, interest: 2, kind: 3, followedBy: 4, alsoFollows: 1 } as const;
/** Follows in common past this many add nothing, so that fame does not outweigh taste. */
export const MAX_COUNTED_FOLLOWS = 3;
export const MAX_COUNTED_SETS = 3;

export interface Affinity {
  /** Sets that the viewer tracks or owns pieces of, and that the other shows in a Public collection. */
  sharedSets: string[];
  sharedInterests: number;
  /** Kinds that both keep, going by the other's public collections only. */
  sharedKinds: Category[];
  /** Handles of people whom the viewer follows, and who follow this collector. */
  followedBy: string[];
  /** Handles of people whom both follow. */
  alsoFollows: string[];
}

/** The most particular thing in common. */
export function suggestionReason({
  sharedSets,
  sharedInterests,
  sharedKinds,
  followedBy,
  alsoFollows,
}: Affinity): string {
  if (sharedSets[0]) return `Also collects ${sharedSets[0]}`;
  if (followedBy[0]) return `Followed by ${followedBy[0]}`;
  if (sharedKinds[0])
    return `Also keeps ${sharedKinds[0] === 'other' ? 'other things' : CATEGORY_LABELS[sharedKinds[0]].toLowerCase()}`;
  if (alsoFollows[0]) return `Also follows ${alsoFollows[0]}`;
  return sharedInterests > 0 ? countOf(sharedInterests, 'shared interest') : 'Collects other kinds';
}

export const SuggestedUser = User.extend({ reason: z.string() });
export type SuggestedUser = z.infer<typeof SuggestedUser>;

export const SuggestedCollection = Collection.extend({ reason: z.string() });
export type SuggestedCollection = z.infer<typeof SuggestedCollection>;

export const suggestionRoutes = defineRoutes('discover', {
  list: {
    method: 'GET',
    path: '/suggestions',
    summary: 'Collectors to follow, closest first',
    access: 'member',
    query: PageQuery,
    response: pageOf(SuggestedUser),
  },
  collections: {
    method: 'GET',
    path: '/suggestions/collections',
    summary: 'Public collections with pieces of the sets that the caller tracks or owns',
    access: 'member',
    response: z.object({ collections: z.array(SuggestedCollection) }),
  },
});
