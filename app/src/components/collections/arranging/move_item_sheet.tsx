import type { Item } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { MoveSheet } from './move_sheet';

interface Props {
  item: Pick<Item, 'id' | 'title'>;
  open: boolean;
  onClose(): void;
}

export function MoveItemSheet({ item, open, onClose }: Props): ReactNode {
  const picked = { size: 1, request: { ids: [item.id] } };
  return (
    open && <MoveSheet title={`Move ${item.title}`} picked={picked} onClose={onClose} onDone={onClose} />
  );
}
