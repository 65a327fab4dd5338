import { bulkRoutes, type BulkAction } from '@vitrine/domain/bulk';
import type { Collection } from '@vitrine/domain/collections';
import { countOf } from '@vitrine/domain/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { confirmWidening } from '@/hooks/collections/confirm_widening';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import { CollectionSelect } from '../collection_select';

interface Props {
  /** Where the items are, when that is one collection. */
  collection?: Collection;
  ids: string[];
  onDone(): void;
}

export function SelectionActions({ collection, ids, onDone }: Props): ReactNode {
  const navigation = useNavigate();
  const bulk = useApiMutation(bulkRoutes.apply);
  const [moving, setMoving] = useState(false);
  const items = countOf(ids.length, 'item');
  const look = {
    grow: true,
    compact: true,
    needsNetwork: true,
    disabled: ids.length === 0 || bulk.isPending,
  };

  async function apply(body: BulkAction, done: string, undo: BulkAction): Promise<void> {
    await bulk.mutateAsync({ body });
    announceSaved(done, {
      label: 'Undo',
      onPress: () => void bulk.mutateAsync({ body: undo }).catch(announceError),
    });
    onDone();
  }

  async function move(from: Collection, to: Collection): Promise<void> {
    setMoving(false);
    if (!(await confirmWidening(from, to, ids.length))) return;
    const moveTo = ({ id }: Collection): BulkAction => ({ action: 'move', ids, collectionId: id });
    await apply(moveTo(to), `Moved ${items} to ${to.name}`, moveTo(from));
  }

  const trash = (): Promise<void> =>
    apply({ action: 'trash', ids }, `Deleted ${items}`, { action: 'restore', ids });

  return (
    <>
      {collection && (
        <Button {...look} icon="folder-move-outline" label="Move" onPress={() => setMoving(true)} />
      )}
      {collection?.mode === 'for_sale' && (
        <Button
          {...look}
          variant="secondary"
          icon="cart"
          label="List"
          onPress={() =>
            navigation.navigate('ListSelected', { collectionId: collection.id, ids: ids.join() })
          }
        />
      )}
      <Button
        {...look}
        variant="danger"
        icon="trash-can-outline"
        label="Delete"
        onPress={() => trash().catch(announceError)}
      />
      {collection && (
        <Sheet open={moving} title={`Move ${items}`} onClose={() => setMoving(false)}>
          <CollectionSelect
            label="Move to"
            value={null}
            only={({ id }) => id !== collection.id}
            onChange={(_id, to) => void move(collection, to).catch(announceError)}
          />
        </Sheet>
      )}
    </>
  );
}
