import type { Category } from '@vitrine/domain/core/categories';
import { countOf } from '@vitrine/domain/core/wording';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { NamedRow } from '@/components/scans/named_row';
import { NamingSheet } from '@/components/scans/naming_sheet';
import { RunCondition, RunSettings } from '@/components/scans/run_settings';
import { UnsureActions } from '@/components/scans/unsure_actions';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Column } from '@/components/ui/layout/layout';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useCollection } from '@/hooks/collections/use_collections';
import { announceError } from '@/hooks/feedback';
import { nameOf, planRun, usualKind, type RunPiece } from '@/hooks/scans/run_plan';
import { dropPieces, readUnread, runStore } from '@/hooks/scans/scan_run';
import { useAddRun } from '@/hooks/scans/use_add_run';
import { confirmDiscard } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import { useSubmission } from '@/hooks/use_submission';
import type { ScreenProps } from '@/types/screen_params';

const isUnsure = (piece: RunPiece): boolean => !nameOf(piece) && Boolean(piece.suggestions ?? piece.problem);

function titleFor(pieces: readonly RunPiece[]): string {
  const areCards = pieces.every(
    ({ suggestions }) => (suggestions?.[0]?.category ?? 'trading_cards') === 'trading_cards',
  );
  return pieces.length > 0 ? `Check ${countOf(pieces.length, areCards ? 'card' : 'piece')}` : 'Scan a page';
}

function actionFor(named: number, unsure: number): string {
  if (unsure === 0) return named > 0 ? `Add ${named}` : 'Reading';
  return named > 0 ? `Add ${named}, ask about ${unsure}` : `Ask about ${unsure}`;
}

export default function CheckPiecesScreen({
  params: { collectionId },
}: ScreenProps<'CheckPieces'>): ReactNode {
  const navigation = useNavigate();
  const collection = useCollection(collectionId);
  const store = runStore(collectionId);
  const { pieces, condition, unanswered } = useStore(store);
  const [openKey, setOpenKey] = useState<string>();
  const [askingCondition, setAskingCondition] = useState(false);
  useEffect(() => void readUnread(store), [store]);

  const steps = planRun(pieces, { collectionId, condition });
  const owned = steps.flatMap(({ action, piece }) => (action === 'one_more' ? piece.key : []));
  // It outlasts the pieces that were read, which are added before the others are asked about.
  const [kind, setKind] = useState<Category>();
  const kindNow = usualKind(pieces);
  if (kindNow && kindNow !== kind) setKind(kindNow);
  const unsure = pieces.filter(isUnsure);
  const open = pieces.find(({ key }) => key === openKey && !unanswered?.pieceKeys.includes(key));
  const askNext = (): void => setOpenKey(store.getState().pieces.find(isUnsure)?.key);
  const addRun = useAddRun(store);
  const add = useSubmission(() => addRun().then(askNext, announceError));

  function proceed(): void {
    const lacksCondition = !store.getState().condition && steps.some(({ action }) => action === 'new');
    setAskingCondition(lacksCondition);
    if (steps.length === 0) askNext();
    else if (!lacksCondition) add.submit();
  }
  async function discard(): Promise<void> {
    if (await confirmDiscard()) store.setState({ pieces: [], unanswered: null });
  }

  const footer = (
    <>
      <Button
        needsNetwork
        variant="secondary"
        label="Next page"
        onPress={() => navigation.push('ScanPage', { collectionId })}
      />
      {pieces.length > 0 ? (
        <Button
          grow
          needsNetwork
          busy={add.isPending}
          disabled={steps.length + unsure.length === 0}
          label={actionFor(unanswered?.pieceKeys.length ?? steps.length, unsure.length)}
          onPress={proceed}
        />
      ) : (
        <Button
          grow
          label="Open collection"
          onPress={() => navigation.popTo('Collection', { id: collectionId })}
        />
      )}
    </>
  );
  const actions = pieces.length > 0 && (
    <IconButton icon="delete-outline" label="Discard these pieces" onPress={discard} />
  );
  return (
    <Screen editor title={titleFor(pieces)} actions={actions} footer={footer}>
      <Loaded query={collection}>
        {(binder) => (
          <Scroll>
            {pieces.length === 0 ? (
              <EmptyState
                icon="check-circle-outline"
                title="Nothing left to check"
                message={`Turn to the next page, or see how ${binder.name} looks.`}
              />
            ) : (
              <Column gap="sm">
                <RunSettings store={store} collection={binder} />
                {owned.length > 0 && !unanswered && (
                  <Button
                    compact
                    variant="secondary"
                    label={`Leave out the ${owned.length === 1 ? 'one' : owned.length} you have`}
                    onPress={() => dropPieces(store, owned)}
                  />
                )}
                <Column gap="none" role="list" aria-label="Scanned pieces">
                  {pieces.map((piece) => (
                    <NamedRow
                      key={piece.key}
                      store={store}
                      piece={piece}
                      step={steps.find((step) => step.piece === piece)}
                      onOpen={() => setOpenKey(piece.key)}
                    />
                  ))}
                </Column>
              </Column>
            )}
            {unsure.length > 0 && <UnsureActions store={store} unsure={unsure} />}
            {open && (
              <NamingSheet
                key={open.key}
                store={store}
                piece={open}
                kind={kind ?? binder.category}
                onAnswered={isUnsure(open) ? askNext : () => setOpenKey(undefined)}
                onClose={() => setOpenKey(undefined)}
              />
            )}
          </Scroll>
        )}
      </Loaded>
      <Sheet
        open={askingCondition}
        title="What condition are they in?"
        onClose={() => setAskingCondition(false)}
      >
        <RunCondition store={store} onChosen={proceed} />
      </Sheet>
    </Screen>
  );
}
