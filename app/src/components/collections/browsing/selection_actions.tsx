import type { Collection } from '@vitrine/domain/collections/collections';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { useBulk } from '@/hooks/collections/arranging/use_bulk';
import type { Picked } from '@/hooks/collections/arranging/use_picks';
import { useNavigate } from '@/hooks/use_navigate';
import { ActionSheet } from '../arranging/action_sheet';
import { EditSheet } from '../arranging/edit_sheet';
import { MoveSheet } from '../arranging/move_sheet';
import { TagSheet } from '../arranging/tag_sheet';
import { ToolButton } from '../arranging/tool_button';
import { PriceSheet } from '../pricing/price_sheet';

interface Props {
  /** Where the items are, when that is one collection. */
  collection?: Collection;
  picked: Picked;
  onDone(): void;
}

export function SelectionActions({ collection, picked, onDone }: Props): ReactNode {
  const navigation = useNavigate();
  const trash = useBulk(onDone);
  const [open, setOpen] = useState<'move' | 'tag' | 'edit' | 'price'>();
  const disabled = picked.size === 0 || trash.busy;
  const sheet = { picked, onDone, onClose: () => setOpen(undefined) };
  const { ids = [] } = picked.request;
  return (
    <>
      <ToolButton
        icon="folder-move-outline"
        label="Move"
        disabled={disabled}
        onPress={() => setOpen('move')}
      />
      <ToolButton icon="tag-outline" label="Tag" disabled={disabled} onPress={() => setOpen('tag')} />
      <ToolButton icon="pencil-outline" label="Edit" disabled={disabled} onPress={() => setOpen('edit')} />
      {collection?.mode !== 'display_only' && (
        <ToolButton icon="cash-multiple" label="Price" disabled={disabled} onPress={() => setOpen('price')} />
      )}
      {collection?.mode === 'for_sale' && (
        <ToolButton
          icon="cart-outline"
          label="List"
          disabled={disabled || ids.length === 0}
          onPress={() =>
            navigation.navigate('ListSelected', { collectionId: collection.id, ids: ids.join() })
          }
        />
      )}
      <ToolButton
        danger
        icon="trash-can-outline"
        label="Delete"
        busy={trash.busy}
        disabled={disabled}
        onPress={() => trash.apply({ ...picked.request, action: 'trash' })}
      />
      {open === 'move' && <MoveSheet {...sheet} />}
      {open === 'tag' && <TagSheet {...sheet} />}
      {open === 'edit' && <EditSheet {...sheet} forSale={collection?.mode !== 'display_only'} />}
      {open === 'price' && <PriceSheet {...sheet} />}
      {trash.error && (
        <ActionSheet
          title={`Delete ${countOf(picked.size, 'item')}`}
          size={picked.size}
          request={trash}
          onClose={trash.dismissError}
        />
      )}
    </>
  );
}
