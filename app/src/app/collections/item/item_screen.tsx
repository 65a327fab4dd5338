import type { ReactNode } from 'react';
import { OwnerMenu, VisitorMenu } from '@/components/collections/item/item_menu';
import { ItemDetails } from '@/components/collections/item/item_details';
import { useNeighbours } from '@/hooks/collections/item/use_item_trail';
import { useNavigate } from '@/hooks/use_navigate';
import { ShareButton } from '@/components/sharing/share_button';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { useOpenedItem } from '@/hooks/collections/item/use_opened_item';
import { useCollection } from '@/hooks/collections/use_collections';
import type { ScreenProps } from '@/types/screen_params';

export default function ItemScreen({ params: { id, key, as } }: ScreenProps<'Item'>): ReactNode {
  const view = { key, as };
  const navigation = useNavigate();
  const neighbours = useNeighbours(id, (next) => navigation.setParams({ id: next }));
  const opened = useOpenedItem(id, view);
  const query = { ...opened, data: opened.data ?? neighbours.listed };
  const shown = shownData(query);
  const collection = useCollection(shown?.collectionId, view).data;
  // Only the owner's copy has the private part, so a preview as a visitor gets a visitor's screen.
  const actions = shown && (
    <>
      {collection && shown.quantity > 0 && <ShareButton target={{ item: shown, collection }} />}
      {shown.private ? <OwnerMenu item={shown} /> : <VisitorMenu item={shown} />}
    </>
  );
  return (
    <Screen
      title={as ? 'As visitors see it' : (collection?.name ?? 'Item')}
      pageTitle={shown?.title}
      actions={actions}
    >
      <Loaded query={query} skeleton="page">
        {(item) => <ItemDetails item={item} collection={collection} view={view} neighbours={neighbours} />}
      </Loaded>
    </Screen>
  );
}
