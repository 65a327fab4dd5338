import type { Collection, ViewQuery } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
import { usePageWidth } from '@/hooks/use_page_width';
import { narrow } from '@/theme/theme';
import type { Neighbours } from '@/hooks/collections/item/use_item_trail';
import { ItemStage } from './item_stage';

const SIDE_BY_SIDE_FROM = 900;

interface Props {
  item: Item;
  collection: Collection | undefined;
  view: ViewQuery;
  neighbours?: Neighbours;
}

export function ItemDetails({ item, collection, view, neighbours }: Props): ReactNode {
  const width = usePageWidth();
  const sideBySide = width >= SIDE_BY_SIDE_FROM;
  return (
    <ScrollView contentContainerStyle={sideBySide && styles.halves}>
      <ItemStage
        item={item}
        neighbours={neighbours}
        width={sideBySide ? width / 2 : width}
        tall={sideBySide}
      />
      <Column key={item.id} padded grow={sideBySide} style={!sideBySide && narrow}>
        <Column gap="xs">
          <ItemHeading item={item} />
          <ItemReactions item={item} linkKey={view.key} />
          <ItemActions item={item} collection={collection} view={view} />
        </Column>
        {!view.as && <ItemWants item={item} linkKey={view.key} />}
        {collection?.visibility !== 'private' && <CommentsLine subject="item" id={item.id} view={view} />}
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

const styles = StyleSheet.create({ halves: { flexDirection: 'row', alignItems: 'flex-start' } });
