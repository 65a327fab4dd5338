import { NUMBER_DETAIL } from '@vitrine/domain/checklists/sought';
import { GROUP_DETAIL, groupOf, numberOf, DETAIL_LABELS } from '@vitrine/domain/collections/item_fields';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import type { Suggestion } from '@vitrine/domain/collections/suggestion';
import { CATEGORY_LABELS, type Category } from '@vitrine/domain/core/categories';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { TextField } from '@/components/ui/forms/text_field';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Sheet } from '@/components/ui/overlays/sheet';
import { nameOf, type RunPiece } from '@/hooks/scans/run_plan';
import { changePiece, dropPieces, type RunStore } from '@/hooks/scans/scan_run';
import { useSheetGuard } from '@/hooks/use_sheet_guard';
import { factsOf } from './named_row';
import { PhotoInHand } from './photo_in_hand';

const KINDS = choicesOf(CATEGORY_LABELS);

function TypedName({
  from,
  kind,
  onDone,
}: {
  from?: Suggestion;
  kind: Category;
  onDone(typed: Suggestion): void;
}): ReactNode {
  const start = {
    title: from?.title ?? '',
    group: groupOf(from?.details ?? {}) ?? '',
    number: numberOf(from?.details ?? {}) ?? '',
  };
  const [changed, setChanged] = useState<Partial<typeof start>>({});
  const [category, setCategory] = useState(from?.category ?? kind);
  const typed = { ...start, ...changed };
  const fields = (['group', 'number'] as const).flatMap((field) => {
    const key = { group: GROUP_DETAIL, number: NUMBER_DETAIL }[field][category];
    return key ? { field, key } : [];
  });
  useSheetGuard(Object.keys(changed).length > 0);

  function use(): void {
    const details = Object.fromEntries(
      fields.map(({ field, key }) => [key, typed[field].trim() || undefined]),
    );
    const { grade, certificate, barcode } = from ?? {};
    const title = typed.title.trim();
    onDone({
      title,
      category,
      details,
      grade,
      certificate,
      barcode,
      sure: false,
      copies: [],
      wanted: false,
      fillsGap: false,
    });
  }

  return (
    <>
      <TextField
        autoFocus
        label="Title"
        maxLength={ITEM_LIMITS.title}
        value={typed.title}
        onChangeText={(title) => setChanged({ ...changed, title })}
      />
      {fields.map(({ field, key }) => (
        <TextField
          key={field}
          label={DETAIL_LABELS[key]}
          maxLength={ITEM_LIMITS.detail}
          value={typed[field]}
          onChangeText={(text) => setChanged({ ...changed, [field]: text })}
        />
      ))}
      <ChipChoice label="Kind" choices={KINDS} value={category} onChange={setCategory} />
      <Button label="Use this name" disabled={!typed.title.trim()} onPress={use} />
    </>
  );
}

interface Props {
  store: RunStore;
  piece: RunPiece;
  /** The collection's, for a piece that gave no clue. */
  kind: Category;
  onAnswered(): void;
  onClose(): void;
}

export function NamingSheet({ store, piece, kind, onAnswered, onClose }: Props): ReactNode {
  const { suggestions = [], separate = false } = piece;
  const [typing, setTyping] = useState(suggestions.length === 0);
  const named = nameOf(piece);

  function choose(chosen: Suggestion): void {
    changePiece(store, piece.key, { chosen });
    onAnswered();
  }
  function leaveOut(): void {
    dropPieces(store, [piece.key]);
    onAnswered();
  }

  return (
    <Sheet open title={named?.title ?? 'Name this piece'} onClose={onClose}>
      <PhotoInHand url={piece.url} />
      {typing ? (
        <TypedName from={named ?? suggestions[0]} kind={kind} onDone={choose} />
      ) : (
        <Column gap="none">
          {suggestions.map((suggestion, at) => (
            <ListRow
              key={at}
              label={suggestion.title}
              hint={factsOf(suggestion)}
              onPress={() => choose(suggestion)}
            />
          ))}
          <ListRow icon="pencil-outline" label="Type its name" onPress={() => setTyping(true)} />
        </Column>
      )}
      {!typing && Boolean(named?.copies.length) && (
        <ToggleRow
          label="Add it as an item of its own"
          value={separate}
          onChange={(separate) => changePiece(store, piece.key, { separate })}
        />
      )}
      <Button variant="quiet" label="Leave it out" onPress={leaveOut} />
    </Sheet>
  );
}
