import { CHOICE_FILTERS, ItemSort, SortOrder } from '@vitrine/domain/collections/item_search';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UnsentItems } from '@/components/collections/adding/unsent_items';
import { AddItemsMenu } from '@/components/collections/browsing/add_items_menu';
import { BrowseScreen } from '@/components/collections/browsing/browse_screen';
import { CollectionActions } from '@/components/collections/browsing/collection_actions';
import { CollectionCard } from '@/components/collections/browsing/collection_card';
import { ItemBrowser } from '@/components/collections/browsing/item_browser';
import { MissingPhotos } from '@/components/collections/browsing/missing_photos';
import { CommentsLine } from '@/components/comments/comments_line';
import { WithItemBeside } from '@/components/collections/desk/with_item_beside';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column } from '@/components/ui/layout/layout';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { useMe } from '@/hooks/accounts/use_session';
import { useBrowse } from '@/hooks/collections/browsing/use_browse';
import { useSelection } from '@/hooks/collections/browsing/use_selection';
import { useCollection } from '@/hooks/collections/use_collections';
import { narrow, space } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';
import type { Collection } from '@vitrine/domain/collections/collections';
import { pageCountOf } from '@vitrine/domain/collections/pocket_rules';
import { BinderHeading } from '@/components/collections/binder/binder_heading';
import { BinderView } from '@/components/collections/binder/binder_view';
import { WithOpenPage } from '@/components/collections/binder/with_open_page';
import { IconButton } from '@/components/ui/controls/icon_button';
import { useCollectionLayout } from '@/hooks/collections/browsing/use_layout';
import { ShopButtons } from '@/components/offers/shop_buttons';

/** The link's order, else the owner's. Until that is known, the list is read in the likeliest. */
function firstOrder(
  params: ScreenProps<'Collection'>['params'],
  collection?: Collection,
): { sort: ItemSort; order: SortOrder | undefined } {
  const sort = ItemSort.safeParse(params.sort).data;
  if (sort) return { sort, order: SortOrder.safeParse(params.order).data };
  return { sort: collection?.sort ?? 'pocket', order: collection?.sortOrder ?? 'asc' };
}

function CollectionPage({ params }: ScreenProps<'Collection'>): ReactNode {
  const { id, key, as } = params;
  const view = useMemo(() => ({ key, as }), [key, as]);
  const query = useCollection(id, view);
  const shown = shownData(query);
  const browse = useBrowse({ collectionId: id, key, as }, { ...params, ...firstOrder(params, shown) });
  const [adding, setAdding] = useState(false);
  const isOwner = useMe().id === shown?.ownerId && !as;
  const ownSelection = useSelection(browse);
  const selection = isOwner ? ownSelection : undefined;
  const layout = useCollectionLayout(shown, browse, { isOwner, asked: params.view });
  const asBinder = shown !== undefined && layout.view === 'binder';

  const empty = isOwner ? (
    <EmptyState
      icon="camera-plus-outline"
      title="Nothing here yet"
      message="Photograph your first pieces, or bring in a spreadsheet."
    >
      <Button label="Add your first items" onPress={() => setAdding(true)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="treasure-chest"
      title="Nothing here yet"
      message="Follow this collection to see what is added."
    />
  );

  function contents(collection: Collection): ReactNode {
    const about = { collection, view, isOwner };
    const notes = (
      <>
        {collection.mode === 'for_sale' && <ShopButtons ownerId={collection.ownerId} />}
        {collection.visibility !== 'private' && <CommentsLine subject="collection" id={id} view={view} />}
        {isOwner && <UnsentItems collectionId={id} />}
        {isOwner && <MissingPhotos collectionId={id} browse={browse} />}
      </>
    );
    const Heading = asBinder ? BinderHeading : CollectionCard;
    const heading = <Heading {...about} onAdd={() => setAdding(true)} />;
    if (asBinder) {
      return (
        <BinderView {...about} layout={layout} heading={heading}>
          {notes}
        </BinderView>
      );
    }
    const top = (
      <Column gap="sm" style={styles.top}>
        {heading}
        {notes}
      </Column>
    );
    return <ItemBrowser {...{ browse, collection, selection, layout, empty, top }} />;
  }

  return (
    <WithOpenPage link={params} pageCount={shown ? pageCountOf(shown) : 1}>
      <BrowseScreen
        title={as ? 'As visitors see it' : asBinder ? shown.name : 'Collection'}
        selectable={!asBinder}
        collection={shown}
        selection={selection}
        actions={
          shown && (
            <>
              {asBinder && <IconButton icon="magnify" label="Search" onPress={layout.search} />}
              <CollectionActions collection={shown} browse={browse} isOwner={isOwner} layout={layout} />
            </>
          )
        }
      >
        <Loaded query={query} skeleton="page">
          {contents}
        </Loaded>
        <AddItemsMenu collectionId={id} open={adding} onClose={() => setAdding(false)} />
      </BrowseScreen>
    </WithOpenPage>
  );
}

export default function CollectionScreen({ params }: ScreenProps<'Collection'>): ReactNode {
  const { id, key, as } = params;
  const { sort, order } = firstOrder(params, useCollection(id, { key, as }).data);
  // A link to another collection, or to another view of this one, starts afresh.
  return (
    <WithItemBeside key={[id, as].join()} view={{ ...(key && { key }), ...(as && { as }) }}>
      <CollectionPage
        key={[id, as, sort, order, ...CHOICE_FILTERS.map((filter) => params[filter])].join()}
        params={params}
      />
    </WithItemBeside>
  );
}

const styles = StyleSheet.create({ top: { ...narrow, paddingTop: space.lg, paddingBottom: space.xs } });
