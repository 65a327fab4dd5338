import { itemSearchRoutes } from '@vitrine/domain/collections/item_search';
import { useState, type ReactNode } from 'react';
import { PhotoInHand } from '@/components/scans/photo_in_hand';
import { Loaded } from '@/components/ui/feedback/loaded';
import { SearchBox } from '@/components/ui/forms/search_box';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { moveShot } from '@/hooks/imports/photo_pairing';
import type { PairedItem, Shot } from '@/hooks/imports/shot_placing';
import type { Pairs } from '@/hooks/imports/use_pairs';
import { placeOf } from '@/hooks/scans/identify';
import { useApiQuery } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';

const OFFERED = 20;
const TYPING_PAUSE_MS = 250;

export function RowChooser({
  shot,
  pairs,
  onClose,
}: {
  shot: Shot;
  pairs: Pairs;
  onClose(): void;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const found = useApiQuery(
    itemSearchRoutes.inCollection,
    q ? { params: { id: pairs.store.collectionId }, query: { q, needsPhoto: true, limit: OFFERED } } : null,
    { keepPrevious: true },
  );
  const taken = pairs.shots.flatMap(({ item, key }) => (item && key !== shot.key ? item : []));

  function offer(rows: PairedItem[]): ReactNode {
    if (rows.length === 0) return <Text color="muted">No item without a photo matches.</Text>;
    return rows.map((row) => (
      <ListRow
        key={row.id}
        label={row.title}
        hint={[placeOf(row), taken.some(({ id }) => id === row.id) && 'swaps photos']
          .filter(Boolean)
          .join(' · ')}
        onPress={() => {
          moveShot(pairs.store, shot.key, row);
          onClose();
        }}
      />
    ));
  }

  return (
    <Sheet open title="Choose its row" onClose={onClose}>
      {shot.url && !typed && <PhotoInHand url={shot.url} />}
      <SearchBox label="Search items without a photo" value={typed} onChange={setTyped} />
      <Column gap="none">
        {q ? (
          <Loaded query={found}>{({ items }) => offer(items)}</Loaded>
        ) : (
          offer([...pairs.next.slice(0, OFFERED), ...taken])
        )}
      </Column>
    </Sheet>
  );
}
