import type { Collection, ViewQuery } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { ShareButton } from '@/components/sharing/share_button';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { useNeighbours } from '@/hooks/collections/item/use_item_trail';
import { useOpenedItem } from '@/hooks/collections/item/use_opened_item';
import { useCollection } from '@/hooks/collections/use_collections';
import { ItemDetails } from './item_details';
import { OwnerMenu, VisitorMenu } from './item_menu';

interface ItemPage {
  item: Item | undefined;
  collection: Collection | undefined;
  actions: ReactNode;
  body: ReactNode;
}

/** The parts of an opened item, for its own screen or for the panel beside a list. `show` puts another in its place. */
export function useItemPage(id: string, view: ViewQuery, show: (id: string) => void): ItemPage {
  const neighbours = useNeighbours(id, show);
  const opened = useOpenedItem(id, view);
  const query = { ...opened, data: opened.data ?? neighbours.listed };
  const item = shownData(query);
  const collection = useCollection(item?.collectionId, view).data;
  // Only the owner's copy has the private part, so a preview as a visitor gets a visitor's screen.
  const actions = item && (
    <>
      {collection && item.quantity > 0 && <ShareButton target={{ item, collection }} />}
      {item.private ? <OwnerMenu item={item} /> : <VisitorMenu item={item} />}
    </>
  );
  const body = (
    <Loaded query={query} skeleton="page">
      {(shown) => <ItemDetails item={shown} collection={collection} view={view} neighbours={neighbours} />}
    </Loaded>
  );
  return { item, collection, actions, body };
}
