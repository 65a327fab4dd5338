import type { Collection, ViewQuery } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { UnsentItems } from '@/components/collections/adding/unsent_items';
import { ItemActions } from './item_actions';
import { ItemFacts } from './item_facts';
import { ItemHeading } from './item_heading';
import { ItemPlace } from './item_place';
import { PrivatePanel } from './private_panel';
import { CommentsLine } from '@/components/comments/comments_line';
import { ItemReactions } from '@/components/sharing/item_reactions';
import { Column } from '@/components/ui/layout/layout';
import { ItemWants } from '@/components/wants/item_wants';
import { narrow } from '@/theme/theme';
import type { Neighbours } from '@/hooks/collections/item/use_item_trail';
import { ItemStage } from './item_stage';

interface Props {
  item: Item;
  collection: Collection | undefined;
  view: ViewQuery;
  neighbours?: Neighbours;
}

export function ItemDetails({ item, collection, view, neighbours }: Props): ReactNode {
  return (
    <ScrollView>
      <ItemStage item={item} neighbours={neighbours} />
      <Column key={item.id} padded style={narrow}>
        <Column gap="xs">
          <ItemHeading item={item} />
          <ItemReactions item={item} linkKey={view.key} />
          <ItemActions item={item} collection={collection} view={view} />
          {collection?.visibility !== 'private' && <CommentsLine subject="item" id={item.id} view={view} />}
        </Column>
        {!view.as && <ItemWants item={item} linkKey={view.key} />}
        {item.private && <UnsentItems itemId={item.id} />}
        <ItemFacts item={item} view={view} />
        {item.private && <PrivatePanel item={item} facts={item.private} />}
        {collection && (
          <ItemPlace pocket={item.pocket} collection={collection} withOwner={!item.private} view={view} />
        )}
      </Column>
    </ScrollView>
  );
}
