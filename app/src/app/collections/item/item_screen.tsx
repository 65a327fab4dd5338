import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { UnsentItems } from '@/components/collections/adding/unsent_items';
import { ItemActions } from '@/components/collections/item/item_actions';
import { ItemFacts } from '@/components/collections/item/item_facts';
import { ItemHeading } from '@/components/collections/item/item_heading';
import { OwnerMenu, VisitorMenu } from '@/components/collections/item/item_menu';
import { ItemPlace } from '@/components/collections/item/item_place';
import { PrivatePanel } from '@/components/collections/item/private_panel';
import { PhotoCarousel } from '@/components/media/photo_viewer';
import { ItemReactions } from '@/components/sharing/item_reactions';
import { ShareButton } from '@/components/sharing/share_button';
import { Column } from '@/components/ui/layout/layout';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { useOpenedItem } from '@/hooks/collections/item/use_opened_item';
import { useCollection } from '@/hooks/collections/use_collections';
import { narrow } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';

export default function ItemScreen({ params: { id, key, as } }: ScreenProps<'Item'>): ReactNode {
  const view = { key, as };
  const query = useOpenedItem(id, view);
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
        {(item) => (
          <ScrollView key={item.id}>
            <PhotoCarousel
              fromTile
              urls={item.photoUrls}
              placeholders={item.placeholders}
              category={item.category}
            />
            <Column padded style={narrow}>
              <Column gap="xs">
                <ItemHeading item={item} />
                <ItemReactions item={item} linkKey={key} />
                <ItemActions item={item} collection={collection} view={view} />
              </Column>
              {item.private && <UnsentItems itemId={item.id} />}
              <ItemFacts item={item} view={view} />
              {item.private && <PrivatePanel item={item} facts={item.private} />}
              {collection && <ItemPlace collection={collection} withOwner={!item.private} view={view} />}
            </Column>
          </ScrollView>
        )}
      </Loaded>
    </Screen>
  );
}
