import { TRASH_DAYS } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { useState, type ReactNode } from 'react';
import { MoreButton } from '@/components/ui/overlays/menu';
import { useTrashItem } from '@/hooks/collections/item/use_trash_item';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useNavigate } from '@/hooks/use_navigate';
import { MoveItemSheet } from '../arranging/move_item_sheet';
import { SaleSheet } from './sale_sheet';
import { MAX_FAVOURITES } from '@vitrine/domain/collections/favourites';
import { useFavourite } from '@/hooks/collections/use_favourites';

export function VisitorMenu({ item }: { item: Item }): ReactNode {
  const actions = useSafetyActions({ targetKind: 'item', targetId: item.id, userId: item.ownerId });
  return actions.length > 0 && <MoreButton title={item.title} actions={actions} />;
}

export function OwnerMenu({ item }: { item: Item }): ReactNode {
  const navigation = useNavigate();
  const [isFavourite, toggleFavourite] = useFavourite(item);
  const trash = useTrashItem(item);
  const [sheet, setSheet] = useState<'move' | 'sale' | null>(null);
  const close = (): void => setSheet(null);
  const unlistedPieces = item.quantity - (item.listing ? 1 : 0);
  return (
    <>
      <MoreButton
        title={item.title}
        actions={[
          item.quantity > 0 && {
            label: isFavourite ? 'Remove from favourites' : 'Add to favourites',
            hint: `Your profile leads with up to ${MAX_FAVOURITES}`,
            icon: isFavourite ? 'crown' : 'crown-outline',
            needsNetwork: true,
            onPress: toggleFavourite,
          },
          {
            label: 'Move',
            hint: 'To another collection',
            icon: 'folder-move-outline',
            needsNetwork: true,
            onPress: () => setSheet('move'),
          },
          {
            label: 'Duplicate',
            hint: 'Start a new item from this one',
            icon: 'content-copy',
            onPress: () => navigation.navigate('ItemEditor', { duplicateOf: item.id }),
          },
          unlistedPieces > 0 && {
            label: 'Sold or traded elsewhere',
            hint: 'Record it, with a private price',
            icon: 'handshake-outline',
            needsNetwork: true,
            onPress: () => setSheet('sale'),
          },
          {
            label: 'Delete',
            hint: `It stays in the Trash for ${TRASH_DAYS} days`,
            icon: 'delete-outline',
            danger: true,
            needsNetwork: true,
            onPress: trash,
          },
        ]}
      />
      <MoveItemSheet item={item} open={sheet === 'move'} onClose={close} />
      <SaleSheet item={item} open={sheet === 'sale'} onClose={close} />
    </>
  );
}
