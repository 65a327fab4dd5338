import { CATEGORY_LABELS, type Category } from '@vitrine/domain/core/categories';
import { coverPhotos, MODE_LABELS, type Collection } from '@vitrine/domain/collections/collections';
import { conditionText, type Item } from '@vitrine/domain/collections/items';
import { mediaIdOf } from '@vitrine/domain/core/media';
import type { User } from '@vitrine/domain/social/people';
import type { PageKind } from '@vitrine/domain/social/public_pages';
import { countOf } from '@vitrine/domain/core/wording';
import { countInCollection, getCollection, getItem, type DirectScope } from '#features/collections/public.ts';
import { getPerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';

/** What a public page is about, as its link preview and its share picture tell it. */
export interface Subject {
  kind: PageKind;
  id: string;
  owner: { id: string; handle: string };
  title: string;
  /** Such as "86 items". */
  facts: string;
  description: string;
  badge?: string;
  category: Category;
  /** Set when it takes a key to see it. */
  key?: string;
}

/** Public pages are read as by nobody, whoever asks: a private fact is never even loaded into a view. */
export const outsider = (key?: string): DirectScope => ({ viewerId: null, key });

export const photoIdsIn = (urls: readonly (string | null)[]): string[] =>
  urls.flatMap((url) => (url && mediaIdOf(url)) || []);

export const coverPhotoIds = (collection: Collection): string[] => photoIdsIn(coverPhotos(collection));

export function collectionSubject(collection: Collection, key?: string): Subject {
  const { id, owner, name, description, itemCount, mode, category, visibility } = collection;
  return {
    kind: 'collection',
    id,
    owner,
    title: name,
    facts: countOf(itemCount, 'item'),
    description,
    badge: MODE_LABELS[mode],
    category,
    key: visibility === 'link' ? key : undefined,
  };
}

/** A link that is narrowed to a tag stands for the items that have it. */
export async function narrowedSubject(
  ctx: Context,
  subject: Subject,
  tag: string | undefined,
): Promise<Subject> {
  if (!tag) return subject;
  const scope = outsider(subject.key);
  const count = await countInCollection(ctx, scope, subject.id, { tag });
  return {
    ...subject,
    facts: `${countOf(count.items, 'item')}${count.items > 0 ? ` tagged #${tag}` : ''}`,
  };
}

export function itemSubject(item: Item, collection: Collection, key?: string): Subject {
  return {
    ...collectionSubject(collection, key),
    kind: 'item',
    id: item.id,
    title: item.title,
    facts: [CATEGORY_LABELS[item.category], conditionText(item), item.year].filter(Boolean).join(' · '),
    description: item.notes,
    category: item.category,
  };
}

export function userSubject(person: User, collections: Collection[]): Subject {
  return {
    kind: 'user',
    id: person.id,
    owner: person,
    title: person.displayName,
    facts: countOf(person.followerCount, 'follower'),
    description: person.bio,
    category: collections[0]?.category ?? person.interests[0] ?? 'other',
  };
}

/** The photos that may be fetched under a page's address. */
export async function loadShownPhotos(
  ctx: Context,
  kind: PageKind,
  id: string,
  key?: string,
): Promise<{ ownerId: string; photoIds: string[] }> {
  if (kind === 'user')
    return { ownerId: id, photoIds: photoIdsIn([(await getPerson(ctx, null, id)).avatarUrl]) };
  if (kind === 'item') {
    const { ownerId, photoUrls } = await getItem(ctx, outsider(key), id);
    return { ownerId, photoIds: photoIdsIn(photoUrls) };
  }
  const collection = await getCollection(ctx, outsider(key), id);
  return { ownerId: collection.ownerId, photoIds: coverPhotoIds(collection) };
}
