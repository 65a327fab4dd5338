import type { Collection } from '@vitrine/domain/collections/collections';
import { numberLabel } from '@vitrine/domain/collections/item_fields';
import type { Item } from '@vitrine/domain/collections/items';
import {
  firstPocketOf,
  openPagesLabel,
  PAGE_COLUMNS,
  pageCountOf,
} from '@vitrine/domain/collections/pocket_rules';
import type { PageKind, PublicPageQuery } from '@vitrine/domain/social/public_pages';
import {
  findInCollection,
  getBinderPages,
  getCollection,
  getFavourites,
  getItem,
  listCollectionsOf,
} from '#features/collections/public.ts';
import { getPerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { publicView } from '../collection_view.ts';
import { loadSet } from '../set_page.ts';
import {
  collectionSubject,
  coverPhotoIds,
  itemSubject,
  narrowedSubject,
  outsider,
  photoIdsIn,
  userSubject,
  type Subject,
} from '../subjects.ts';

/** A place in the picture's frame. Without a photo it shows its words. */
export interface Slot {
  photoId?: string;
  number?: string;
  name?: string;
  empty?: boolean;
}

/** All that a share picture shows. */
export interface Poster extends Subject {
  slots: Slot[];
  /** Without it, as many as make the slots largest. */
  columns?: number;
  /** From 0 to 1. */
  progress?: number;
}

const MOST_PIECES = 6;
const MOST_ENTRIES = 108;

function slotOf({ photoUrls, details, title }: Item): Slot {
  return { photoId: photoIdsIn(photoUrls)[0], number: numberLabel(details), name: title };
}

async function binderPoster(
  ctx: Context,
  subject: Subject,
  collection: Collection,
  page: number,
): Promise<Poster | undefined> {
  const { items } = await getBinderPages(ctx, outsider(subject.key), subject.id, page);
  if (items.length === 0) return undefined;
  const { pocketsPerPage } = collection;
  const slots = Array.from({ length: pocketsPerPage }, (): Slot => ({ empty: true }));
  for (const item of items) slots[Number(item.pocket) - firstPocketOf(page, pocketsPerPage)] = slotOf(item);
  const facts = `${openPagesLabel(page, 1, pageCountOf(collection))} · ${subject.facts}`;
  return { ...subject, facts, slots, columns: PAGE_COLUMNS[pocketsPerPage] };
}

/** Its binder's page, else its cover, else its first pieces: those with photos, if any has one. */
async function collectionPoster(ctx: Context, id: string, query: PublicPageQuery): Promise<Poster> {
  const { key, tag } = query;
  const collection = await getCollection(ctx, outsider(key), id);
  const subject = await narrowedSubject(ctx, collectionSubject(collection, key), tag);
  const { view, page, ordering } = publicView(collection, query);
  const binder = view === 'binder' && (await binderPoster(ctx, subject, collection, page));
  if (binder) return binder;
  if (collection.coverUrl && !tag)
    return { ...subject, slots: [{ photoId: coverPhotoIds(collection)[0], name: subject.title }] };
  const first = async (needsPhoto: boolean): Promise<Slot[]> =>
    (
      await findInCollection(ctx, outsider(key), id, { ...ordering, tag, needsPhoto, limit: MOST_PIECES })
    ).items.map(slotOf);
  const pictured = await first(false);
  return { ...subject, slots: pictured.length > 0 ? pictured : await first(true) };
}

async function itemPoster(ctx: Context, id: string, { key }: PublicPageQuery): Promise<Poster> {
  const item = await getItem(ctx, outsider(key), id);
  const collection = await getCollection(ctx, outsider(key), item.collectionId);
  return { ...itemSubject(item, collection, key), slots: [slotOf(item)] };
}

async function setPoster(ctx: Context, userId: string, id: string): Promise<Poster> {
  const { subject, set, entries } = await loadSet(ctx, userId, id, { limit: MOST_ENTRIES });
  const slots = entries.items.map(({ number, name, item }) => ({
    photoId: photoIdsIn([item?.photoUrl ?? null])[0],
    number,
    name,
    empty: !item,
  }));
  return { ...subject, slots, progress: set.owned / Math.max(1, set.total) };
}

async function userPoster(ctx: Context, id: string, { set }: PublicPageQuery): Promise<Poster> {
  if (set) return setPoster(ctx, id, set);
  const favourites = await getFavourites(ctx, outsider(), id);
  const { items: collections } = await listCollectionsOf(ctx, outsider(), id, { limit: MOST_PIECES });
  const covers = collections.map((collection) => ({
    photoId: coverPhotoIds(collection)[0],
    name: collection.name,
  }));
  const subject = userSubject(await getPerson(ctx, null, id), collections);
  return { ...subject, slots: favourites.length > 0 ? favourites.map(slotOf) : covers };
}

/** Each checks access, as nobody. */
export const POSTERS: Record<PageKind, typeof itemPoster> = {
  collection: collectionPoster,
  item: itemPoster,
  user: userPoster,
};
