import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Category } from '../core/categories.ts';
import { Id, IdParams, pageOf, PageQuery, requiredText, text, Timestamp } from '../core/common.ts';
import { MediaUrl } from '../core/media.ts';
import { defineRoutes } from '../core/route.ts';
import { POCKETS_PER_PAGE } from './pocket_rules.ts';
import { ItemSort, SortOrder, SORTS } from './sorts.ts';

export const TRASH_DAYS = 30;

export const Mode = z.enum(['for_sale', 'display_only'], 'Choose For Sale or Display Only.');
export type Mode = z.infer<typeof Mode>;
export const MODE_LABELS: Record<Mode, string> = { for_sale: 'For Sale', display_only: 'Display Only' };

/** Narrowest first. */
export const VISIBILITIES = ['private', 'link', 'community'] as const;
export const Visibility = z.enum(VISIBILITIES);
export type Visibility = z.infer<typeof Visibility>;
export const VISIBILITY_LABELS: Record<Visibility, string> = {
  community: 'Public',
  link: 'Anyone with the link',
  private: 'Only me',
};

/** Whether someone new may see items that go from one audience to another. */
export function widens(from: Visibility, to: Visibility): boolean {
  return VISIBILITIES.indexOf(to) > VISIBILITIES.indexOf(from);
}

export type Audience = { id: string; visibility: Visibility };

/** As `widens`, between collections: two links go to different people. */
export function reachesNewPeople(from: Audience, to: Audience): boolean {
  const anotherLink = from.visibility === 'link' && to.visibility === 'link' && from.id !== to.id;
  return anotherLink || widens(from.visibility, to.visibility);
}

export const CollectionView = z.enum(['binder', 'grid', 'list']);
export type CollectionView = z.infer<typeof CollectionView>;
export const VIEW_LABELS: Record<CollectionView, string> = { binder: 'Binder', grid: 'Grid', list: 'List' };

/** The view and order that visitors get first, and the size of the binder's pages. */
export const Presentation = z.object({
  view: CollectionView,
  sort: ItemSort.refine(
    (sort) => !SORTS[sort].ownerOnly,
    'Visitors cannot see a collection by cost or value.',
  ),
  sortOrder: SortOrder,
  pocketsPerPage: z.literal(POCKETS_PER_PAGE),
});
export type Presentation = z.infer<typeof Presentation>;

export const Collection = z.object({
  id: Id,
  ownerId: Id,
  owner: UserSummary,
  name: z.string(),
  description: z.string(),
  coverUrl: z.string().nullable(),
  /** Up to four item photos, which stand in for a missing cover. */
  mosaicUrls: z.array(z.string()),
  mode: Mode,
  visibility: Visibility,
  /** The owner's choice, else the commonest among the items, else `other`. */
  category: Category,
  chosenCategory: Category.nullable(),
  itemCount: z.int(),
  pieceCount: z.int(),
  /** Up to the last filled one, gaps included. */
  pocketCount: z.int(),
  ...Presentation.shape,
  followerCount: z.int(),
  followedByMe: z.boolean(),
  pinned: z.boolean(),
  rarityVotes: z.boolean(),
  /** Whether followers see what is added, while it is Public. */
  pickups: z.boolean(),
  shareUrl: z.string().nullable(),
  createdAt: Timestamp,
});
export type Collection = z.infer<typeof Collection>;

/** One photo or four, since no other number fills a square. */
export function coverPhotos({ coverUrl, mosaicUrls }: Pick<Collection, 'coverUrl' | 'mosaicUrls'>): string[] {
  if (coverUrl) return [coverUrl];
  return mosaicUrls.slice(0, mosaicUrls.length < 4 ? 1 : 4);
}

export const CollectionName = requiredText(60, 'Give the collection a name.');

export const NewCollection = z.object({
  name: CollectionName,
  mode: Mode,
  description: text(1000).optional(),
  coverUrl: MediaUrl.nullish(),
  category: Category.nullish(),
  visibility: Visibility.optional(),
  rarityVotes: z.boolean().optional(),
  pickups: z.boolean().optional(),
});
export type NewCollection = z.output<typeof NewCollection>;

export const CollectionChanges = NewCollection.extend({
  pinned: z.boolean(),
  ...Presentation.shape,
}).partial();
export type CollectionChanges = z.output<typeof CollectionChanges>;

const CollectionIds = z.array(Id).max(10_000);

export const Arrangement = z.object({
  /** Collections that are not named follow, in the order that they had. */
  ids: CollectionIds,
  /** Which of `ids` are pinned. Without it, pins stay as they are. */
  pinnedIds: CollectionIds.optional(),
});
export type Arrangement = z.output<typeof Arrangement>;

export const ViewQuery = z.object({
  /** Opens a link-only collection. */
  key: z.string().max(64).optional(),
  /** Answers as it would to a visitor, so that owners can check what they show. */
  as: z.literal('visitor').optional(),
});
export type ViewQuery = z.output<typeof ViewQuery>;

/** Where the public pages are. Ids keep them the same through a rename. */
export function publicPath(kind: 'collection' | 'item' | 'user', id: string, key?: string | null): string {
  return `/${kind.charAt(0)}/${id}${key ? `?key=${key}` : ''}`;
}

export const collectionRoutes = defineRoutes('collections', {
  create: {
    method: 'POST',
    path: '/collections',
    summary: 'Create a collection',
    access: 'member',
    body: NewCollection,
    response: Collection,
    status: 201,
  },
  get: {
    method: 'GET',
    path: '/collections/:id',
    summary: 'A collection',
    access: 'anyone',
    params: IdParams,
    query: ViewQuery,
    response: Collection,
  },
  edit: {
    method: 'PATCH',
    path: '/collections/:id',
    summary: 'Change a collection',
    access: 'member',
    params: IdParams,
    body: CollectionChanges,
    response: Collection,
  },
  trash: {
    method: 'DELETE',
    path: '/collections/:id',
    summary: 'Move a collection to the trash',
    access: 'member',
    params: IdParams,
  },
  renewLink: {
    method: 'POST',
    path: '/collections/:id/link',
    summary: 'Replace the link key, which ends the old link',
    access: 'member',
    params: IdParams,
    response: Collection,
  },
  arrange: {
    method: 'PUT',
    path: '/me/collections/order',
    summary: 'Order and pin your collections',
    access: 'member',
    body: Arrangement,
  },
  ofUser: {
    method: 'GET',
    path: '/users/:id/collections',
    summary: "A collector's collections, pinned first",
    access: 'anyone',
    params: IdParams,
    query: PageQuery.extend({ as: ViewQuery.shape.as }),
    response: pageOf(Collection),
  },
});
