import type { Collection, ViewQuery } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { Column, Row } from '@/components/ui/layout/layout';
import { useMe } from '@/hooks/accounts/use_session';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';
import { OfferButton } from '@/components/offers/offer_button';

interface Props {
  item: Item;
  collection: Collection | undefined;
  view: ViewQuery;
}

/** At most two buttons in a row. The rest is in the menu. */
export function ItemActions({ item, collection, view }: Props): ReactNode {
  const navigation = useNavigate();
  const { id, ownerId, listing } = item;
  const isOwner = useMe().id === ownerId;
  const forSale = collection?.mode === 'for_sale';
  const inStock = item.private && !listing && item.quantity > 0;
  // A listing needs a photo, so that comes first.
  const needsPhoto = inStock && item.photoUrls.length === 0;
  const sellable = inStock && forSale && !needsPhoto;
  const takesOffers = forSale && !isOwner && (listing?.type !== 'auction' || item.quantity > 1);
  const edit = (): void => navigation.navigate('ItemEditor', { id });
  return (
    <Column>
      <Row gap="md" style={styles.actions}>
        {listing && (
          <Button
            grow
            icon={listing.type === 'auction' ? 'gavel' : 'cart'}
            label="See listing"
            style={styles.button}
            onPress={() => navigation.navigate('Listing', { id: listing.id })}
          />
        )}
        {needsPhoto && (
          <Button grow icon="camera-plus" label="Add a photo" style={styles.button} onPress={edit} />
        )}
        {sellable && (
          <Button
            grow
            icon="gavel"
            label="Sell this"
            style={styles.button}
            onPress={() => navigation.navigate('ListingEditor', { itemId: id })}
          />
        )}
        {item.private ? (
          <Button grow variant="secondary" icon="pencil" label="Edit" style={styles.button} onPress={edit} />
        ) : (
          <Button
            grow
            needsNetwork
            variant={listing ? 'secondary' : 'primary'}
            icon={listing ? undefined : 'message-outline'}
            label="Ask about this"
            disabled={isOwner}
            style={styles.button}
            onPress={() => navigation.navigate('NewMessage', { userId: ownerId, itemId: id, key: view.key })}
          />
        )}
      </Row>
      {takesOffers && <OfferButton ownerId={ownerId} itemIds={[id]} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch' },
  button: { paddingHorizontal: space.xs },
});
