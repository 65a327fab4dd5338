import { MODE_LABELS, VISIBILITY_LABELS, type Collection } from '@vitrine/domain/collections/collections';
import { memo, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { UnsentItems } from '../adding/unsent_items';
import { AddItemsMenu } from '../browsing/add_items_menu';

interface Props {
  collection: Collection | undefined;
  onOpen(sheet: 'columns' | 'price'): void;
}

export const TableHeading = memo(function TableHeading({ collection, onOpen }: Props): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Row gap="md">
        <Column grow gap="none">
          <Text role="heading" aria-level={2} size="title" weight="bold" numberOfLines={1}>
            {collection?.name ?? 'All collections'}
          </Text>
          {collection && (
            <Text size="caption" color="muted" numberOfLines={1}>
              {MODE_LABELS[collection.mode]} · {VISIBILITY_LABELS[collection.visibility]}
            </Text>
          )}
        </Column>
        <Button compact variant="secondary" label="Columns" onPress={() => onOpen('columns')} />
        {collection?.mode !== 'display_only' && (
          <Button compact needsNetwork variant="secondary" label="Price…" onPress={() => onOpen('price')} />
        )}
        {collection && <Button compact label="Add items" onPress={() => setAdding(true)} />}
      </Row>
      <UnsentItems collectionId={collection?.id} />
      {collection && (
        <AddItemsMenu collectionId={collection.id} open={adding} onClose={() => setAdding(false)} />
      )}
    </>
  );
});
