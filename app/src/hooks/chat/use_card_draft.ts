import { listingRoutes } from '@vitrine/domain/market/listings';
import { useCollection, useItem } from '@/hooks/collections/use_collections';
import { useApiQuery } from '@/hooks/use_api';

export interface CardParams {
  listingId?: string;
  itemId?: string;
  collectionId?: string;
  /** The link key by which the sender came to it. */
  key?: string;
}

export interface CardDraft {
  fields: CardParams;
  title: string;
  hint?: string;
}

const HINTS = {
  community: undefined,
  link: 'This gives them the link to the whole collection.',
  private: 'This is private, so they will not be able to see it.',
};

/** The card that a chat was opened with, once what it shows has loaded. */
export function useCardDraft({ listingId, itemId, collectionId, key }: CardParams): CardDraft | undefined {
  const listing = useApiQuery(listingRoutes.get, listingId ? { params: { id: listingId } } : null).data;
  const item = useItem(itemId, { key }).data;
  const collection = useCollection(item?.collectionId ?? collectionId, { key }).data;
  if (listing) return { fields: { listingId }, title: listing.title };
  if (!collection || (itemId && !item)) return undefined;
  const linkKey = collection.shareUrl?.split('?key=')[1];
  return {
    fields: item ? { itemId, key: linkKey } : { collectionId, key: linkKey },
    title: item?.title ?? collection.name,
    hint: HINTS[collection.visibility],
  };
}
