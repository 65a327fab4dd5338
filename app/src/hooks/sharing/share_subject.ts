import type { UserSummary } from '@vitrine/domain/core/accounts';
import { publicPath, type Collection } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { sharePictureUrl } from '@vitrine/domain/social/sharing';
import { absoluteUrl } from '@/services/api/http';

export type SharedView = Partial<Record<'tag' | 'sort' | 'order' | 'view' | 'page', string>>;

export type ShareTarget =
  | {
      collection: Collection;
      item?: Pick<Item, 'id' | 'title'>;
      /** What the collection is narrowed to or sorted by, for a link that shows just that. */
      view?: SharedView;
    }
  | { user: UserSummary; set?: { id: string; name: string } };

export interface ShareSubject {
  title: string;
  handle: string;
  url: string;
  /** What a post or a message attaches. */
  card?: { itemId: string } | { collectionId: string };
  /** Set when it is link-only. */
  key?: string;
}

/** Null for what is private, and so has no link. */
export function shareSubject(target: ShareTarget): ShareSubject | null {
  if ('user' in target) {
    const { id, displayName, handle } = target.user;
    const { set } = target;
    const path = publicPath('user', id) + (set ? `?set=${set.id}` : '');
    return { title: set?.name ?? displayName, handle, url: absoluteUrl(path) };
  }
  const { collection, item, view = {} } = target;
  if (!collection.shareUrl) return null;
  const url = new URL(collection.shareUrl);
  if (item) url.pathname = publicPath('item', item.id);
  for (const [name, value] of Object.entries(view)) if (value) url.searchParams.set(name, value);
  const card = item ? { itemId: item.id } : { collectionId: collection.id };
  return {
    title: item?.title ?? collection.name,
    handle: collection.owner.handle,
    url: url.href,
    card,
    key: url.searchParams.get('key') ?? undefined,
  };
}

/** At the address that the app uses for the server, which in local mode can differ from the link's. */
export function pictureUrlOf(subject: ShareSubject): string {
  const { pathname, search } = new URL(sharePictureUrl(subject.url));
  return absoluteUrl(pathname + search);
}
