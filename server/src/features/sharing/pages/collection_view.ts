import { CollectionView, type Collection } from '@vitrine/domain/collections/collections';
import { askedPage, pageCountOf } from '@vitrine/domain/collections/pocket_rules';
import { ItemSort, SortOrder, SORTS } from '@vitrine/domain/collections/sorts';
import type { PublicPageQuery } from '@vitrine/domain/social/public_pages';

export interface PublicView {
  view: CollectionView;
  /** Of the binder. */
  page: number;
  ordering: { sort: ItemSort; order?: SortOrder };
  /** What the link asked for and got, which links from the page keep. */
  asked: PublicPageQuery;
}

/** The owner's view and order, unless the link asks for another. A sort by something private is passed over. */
export function publicView(collection: Collection, { q, tag, ...query }: PublicPageQuery): PublicView {
  const sort = ItemSort.safeParse(query.sort).data;
  const ordering =
    sort && !SORTS[sort].ownerOnly ? { sort, order: SortOrder.safeParse(query.order).data } : undefined;
  const askedView = CollectionView.safeParse(query.view).data;
  const view = askedView ?? collection.view;
  const page = askedPage(query.page, pageCountOf(collection));
  return {
    view:
      view === 'binder' && (q || tag || ordering || query.cursor || collection.itemCount === 0)
        ? 'grid'
        : view,
    page,
    ordering: ordering ?? { sort: collection.sort, order: collection.sortOrder },
    asked: { q, tag, ...ordering, view: askedView, page: page > 1 ? String(page) : undefined },
  };
}
