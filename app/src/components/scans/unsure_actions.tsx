import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { reviewUploadedPhotos } from '@/hooks/collections/adding/review_photos';
import { announceError } from '@/hooks/feedback';
import type { RunPiece } from '@/hooks/scans/run_plan';
import { changePiece, dropPieces, type RunStore } from '@/hooks/scans/scan_run';
import { useNavigate } from '@/hooks/use_navigate';

/** Answers every open question at once. */
export function UnsureActions({ store, unsure }: { store: RunStore; unsure: RunPiece[] }): ReactNode {
  const { navigate } = useNavigate();
  const { collectionId } = store;
  const guessed = unsure.filter(({ suggestions }) => suggestions?.length);

  function acceptGuesses(): void {
    for (const { key, suggestions } of guessed) changePiece(store, key, { chosen: suggestions?.[0] });
  }
  async function describe(): Promise<void> {
    await reviewUploadedPhotos(
      collectionId,
      unsure.map(({ url }) => url),
    );
    dropPieces(
      store,
      unsure.map(({ key }) => key),
    );
    navigate('AddMany', { collectionId }, { pop: true });
  }

  return (
    <Column gap="xs">
      {guessed.length > 1 && (
        <Button
          compact
          variant="secondary"
          icon="check-all"
          label={`Take the first choice for all ${guessed.length}`}
          onPress={acceptGuesses}
        />
      )}
      <Button
        compact
        variant="quiet"
        label={`Describe ${unsure.length} in Add many`}
        onPress={() => describe().catch(announceError)}
      />
    </Column>
  );
}
