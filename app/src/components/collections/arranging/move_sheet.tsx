import type { Move, SelectionSource } from '@vitrine/domain/collections/bulk';
import type { Collection } from '@vitrine/domain/collections/collections';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Loaded } from '@/components/ui/feedback/loaded';
import { RadioList } from '@/components/ui/forms/radio_list';
import { useBulk, useSelectionSummary, type Bulk } from '@/hooks/collections/arranging/use_bulk';
import { confirmHiddenPrices, confirmWideningFrom } from '@/hooks/collections/confirm_widening';
import { CollectionSelect } from '../collection_select';
import { ActionSheet, type BulkSheetProps } from './action_sheet';
import { PieceStepper } from './piece_stepper';

interface FormProps {
  sources: SelectionSource[];
  request: BulkSheetProps['picked']['request'];
  bulk: Bulk;
}

function MoveForm({ sources, request, bulk }: FormProps): ReactNode {
  const [target, setTarget] = useState<Collection>();
  const [missingTarget, setMissingTarget] = useState(false);
  const [sparesChosen, setSparesChosen] = useState(false);
  const [typedPieces, setTypedPieces] = useState('1');
  const leaving = sources.filter(({ id }) => id !== target?.id);
  const total = (what: 'items' | 'pieces' | 'withSpares' | 'spares'): number =>
    leaving.reduce((sum, source) => sum + source[what], 0);
  const asksHowMany = request.ids?.length === 1 && total('spares') > 0;
  const offersSpares = !asksHowMany && total('spares') > 0;
  const sparesOnly = offersSpares && sparesChosen;
  const typed = Number(typedPieces.normalize('NFKC'));
  const pieces = Number.isInteger(typed) && typed >= 1 && typed <= total('pieces') ? typed : undefined;

  async function move(): Promise<void> {
    if (!target) return setMissingTarget(true);
    const shown = leaving.map((source) => ({
      ...source,
      count: sparesOnly ? source.withSpares : source.items,
    }));
    const share: Partial<Move> = asksHowMany ? { pieces } : { sparesOnly };
    if ((await confirmWideningFrom(shown, target)) && (await confirmHiddenPrices(leaving, target)))
      bulk.apply({ ...request, ...share, action: 'move', collectionId: target.id });
  }

  const many = sparesOnly ? countOf(total('spares'), 'spare') : countOf(total('items'), 'item');
  return (
    <>
      <CollectionSelect
        label="Move to"
        value={target?.id}
        error={missingTarget && !target ? 'Choose a collection.' : undefined}
        only={({ id }) => sources.some((source) => source.id !== id)}
        onChange={(_id, collection) => setTarget(collection)}
      />
      {asksHowMany && (
        <PieceStepper text={typedPieces} pieces={pieces} most={total('pieces')} onChange={setTypedPieces} />
      )}
      {offersSpares && (
        <RadioList
          label="What moves"
          value={sparesChosen}
          onChange={setSparesChosen}
          choices={[
            {
              value: false,
              label: 'Every piece',
              hint: `${countOf(total('pieces'), 'piece')} of ${countOf(total('items'), 'item')}`,
            },
            {
              value: true,
              label: 'Spares only, keep one',
              hint: `${countOf(total('spares'), 'piece')} of ${countOf(total('withSpares'), 'item')}, with their photos and cost`,
            },
          ]}
        />
      )}
      <Button
        needsNetwork
        icon="folder-move-outline"
        label={`Move ${asksHowMany ? countOf(pieces ?? 0, 'piece') : many}`}
        disabled={total('items') === 0 || (asksHowMany && !pieces)}
        busy={bulk.busy}
        onPress={() => void move()}
      />
    </>
  );
}

export function MoveSheet({
  picked,
  title,
  onClose,
  onDone,
}: BulkSheetProps & { title?: string }): ReactNode {
  const bulk = useBulk(onDone);
  const summary = useSelectionSummary(picked.request);
  return (
    <ActionSheet
      title={title ?? `Move ${countOf(picked.size, 'item')}`}
      size={picked.size}
      request={bulk}
      onClose={onClose}
    >
      <Loaded query={summary}>
        {({ sources }) => <MoveForm sources={sources} request={picked.request} bulk={bulk} />}
      </Loaded>
    </ActionSheet>
  );
}
