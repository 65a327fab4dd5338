import { bulkRoutes } from '@vitrine/domain/bulk';
import type { Collection } from '@vitrine/domain/collections';
import type { Item } from '@vitrine/domain/items';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { announce, announceError } from '@/hooks/feedback';
import { useApiMutation } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';

export function ItemActions({ item, collection }: { item: Item; collection: Collection }): ReactNode {
  const navigation = useNavigate();
  const { id, listing } = item;
  // Only the owner's copy has the private part, so a preview as a visitor gets a visitor's actions.
  const mine = item.private !== undefined;
  const sellable = mine && !listing && collection.mode === 'for_sale' && item.quantity > 0;
  const bulk = useApiMutation(bulkRoutes.apply);
  const undo = (): void =>
    void bulk.mutateAsync({ body: { action: 'restore', ids: [id] } }).catch(announceError);
  const trash = async (): Promise<void> => {
    await bulk.mutateAsync({ body: { action: 'trash', ids: [id] } });
    announce('Item deleted', { label: 'Undo', onPress: undo });
    navigation.popTo('Collection', { id: collection.id });
  };
  return (
    <Row wrap>
      {listing && (
        <Button label="See listing" onPress={() => navigation.navigate('Listing', { id: listing.id })} />
      )}
      {sellable && (
        <Button label="Sell this" onPress={() => navigation.navigate('ListingEditor', { itemId: id })} />
      )}
      {mine && (
        <Button variant="secondary" label="Edit" onPress={() => navigation.navigate('ItemEditor', { id })} />
      )}
      {mine && (
        <Button
          variant="secondary"
          label="Duplicate"
          onPress={() => navigation.navigate('ItemEditor', { duplicateOf: id })}
        />
      )}
      {!mine && (
        <Button
          variant="secondary"
          label="Ask about this"
          onPress={() => navigation.navigate('NewMessage', { userId: item.ownerId, itemId: id })}
        />
      )}
      {mine && (
        <Button
          needsNetwork
          variant="danger"
          label="Delete"
          busy={bulk.isPending}
          onPress={() => trash().catch(announceError)}
        />
      )}
    </Row>
  );
}
