import type { Collection, ViewQuery } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { pageCountOf, pageOfPocket } from '@vitrine/domain/collections/pocket_rules';
import { use, useCallback, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { FoldedText } from '@/components/ui/folded_text';
import { Column, Row } from '@/components/ui/layout/layout';
import { VIEW_ICONS } from '@/const/view_icons';
import { OpenPage } from '@/hooks/collections/binder/open_page';
import { useItemsAround } from '@/hooks/collections/binder/use_binder';
import type { Layout } from '@/hooks/collections/browsing/use_layout';
import { useOpenItem } from '@/hooks/collections/item/use_item_trail';
import { useNavigate } from '@/hooks/use_navigate';
import { usePageWidth } from '@/hooks/use_page_width';
import { NARROW_WIDTH, space } from '@/theme/theme';
import { binderGeometry, openPages } from '@/utils/binder_geometry';
import { Binder } from './binder';
import { PageTurner } from './page_turner';

/** The screen's bars, the heading and the page turner. */
const SURROUNDINGS = 240;
/** In a window too low for it, the screen scrolls. */
const LEAST_HEIGHT = 320;

interface Props {
  collection: Collection;
  view: ViewQuery;
  isOwner: boolean;
  layout: Layout;
  heading: ReactNode;
  /** Goes under the binder. */
  children: ReactNode;
}

export function BinderView({ collection, view, isOwner, layout, heading, children }: Props): ReactNode {
  const navigation = useNavigate();
  const { page, onTurn } = use(OpenPage);
  const { id, pocketsPerPage } = collection;
  const width = usePageWidth();
  const inner = width - 2 * space.lg;
  const height = Math.max(LEAST_HEIGHT, useWindowDimensions().height - SURROUNDINGS);
  const geometry = useMemo(
    () => binderGeometry(collection, { width: inner, height }),
    [collection, inner, height],
  );
  const turning = { geometry, page, pageCount: pageCountOf(collection), onTurn };
  const items = useItemsAround(id, view, openPages(geometry, page));
  const open = useOpenItem(
    { items, onReach: ({ pocket }) => onTurn(pageOfPocket(Number(pocket), pocketsPerPage)) },
    view,
  );
  const openPocket = useCallback((_pocket: number, item?: Item) => item && open(item), [open]);
  const column = { width: Math.max(geometry.pages * geometry.page.width, Math.min(inner, NARROW_WIDTH)) };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column style={column}>{heading}</Column>
      <Binder collectionId={id} view={view} width={width} onPress={openPocket} {...turning} />
      <Column gap="sm" style={column}>
        <Row spread gap="none" style={styles.tools}>
          <PageTurner {...turning} />
          <Row gap="none">
            <IconButton icon={VIEW_ICONS.grid} label="Show as a grid" onPress={() => layout.show('grid')} />
            <IconButton icon={VIEW_ICONS.list} label="Show as a list" onPress={() => layout.show('list')} />
          </Row>
        </Row>
        {isOwner && (
          <Button
            variant="secondary"
            icon="swap-horizontal"
            label="Arrange"
            onPress={() => navigation.navigate('ArrangeBinder', { id, page: String(page) })}
          />
        )}
        <FoldedText text={collection.description} />
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingBottom: space.lg },
  tools: { marginHorizontal: -space.sm, marginTop: space.xs },
});
