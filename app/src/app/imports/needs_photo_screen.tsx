import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { ShotRow, WaitingRow } from '@/components/imports/pair_row';
import { PhotoSources } from '@/components/imports/photo_sources';
import { RowChooser } from '@/components/imports/row_chooser';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Column, Row } from '@/components/ui/layout/layout';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { changeShots, dropShots } from '@/hooks/imports/photo_pairing';
import { placedInOrder } from '@/hooks/imports/shot_placing';
import { batchOf, useConfirmPairs } from '@/hooks/imports/use_confirm_pairs';
import { usePairs } from '@/hooks/imports/use_pairs';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

const SHOWN_AHEAD = 9;

export default function NeedsPhotoScreen({ params: { collectionId } }: ScreenProps<'NeedsPhoto'>): ReactNode {
  const navigation = useNavigate();
  const pairs = usePairs(collectionId);
  const { store, next, shots, skippedIds, remaining } = pairs;
  const save = useConfirmPairs(store);
  const [choosingKey, setChoosingKey] = useState<string>();
  const choosing = shots.find(({ key }) => key === choosingKey);
  const batch = batchOf(shots);
  const loose = shots.filter(({ item }) => !item);

  const footer = batch.length > 0 && (
    <Button
      grow
      needsNetwork
      icon="check"
      label={`Confirm ${countOf(batch.length, 'pair')}`}
      busy={save.isPending}
      disabled={batch.some(({ url }) => !url)}
      onPress={() => save.mutate()}
    />
  );
  return (
    <Screen title="Needs photo" footer={footer}>
      <Loaded query={pairs.query}>
        {() => (
          <Scroll>
            {next.length + shots.length === 0 ? (
              <EmptyState
                icon="check-circle-outline"
                title={
                  skippedIds.length > 0 && remaining
                    ? 'Only skipped items are left'
                    : 'Every item has a photo'
                }
                message="Open the collection to see how it looks."
              >
                <Button
                  label="Open collection"
                  onPress={() => navigation.popTo('Collection', { id: collectionId })}
                />
              </EmptyState>
            ) : (
              <PhotoSources pairs={pairs} />
            )}
            {shots.length > 0 && (
              <Column gap="none" role="list" aria-label="Photos to confirm">
                {shots.map((shot) => (
                  <ShotRow
                    key={shot.key}
                    shot={shot}
                    pairs={pairs}
                    onChoose={() => setChoosingKey(shot.key)}
                  />
                ))}
              </Column>
            )}
            {loose.length > 0 && (
              <Row spread wrap>
                <Button
                  compact
                  variant="quiet"
                  label={`Give ${countOf(loose.length, 'photo')} the next ${loose.length > 1 ? 'rows' : 'row'}`}
                  disabled={next.length === 0}
                  onPress={() => changeShots(store, (all) => placedInOrder(all, next, () => true))}
                />
                <Button compact variant="quiet" label="Discard" onPress={() => dropShots(store, loose)} />
              </Row>
            )}
            <Column gap="none" role="list" aria-label="Next rows">
              {next.slice(0, SHOWN_AHEAD).map((item) => (
                <WaitingRow key={item.id} item={item} pairs={pairs} />
              ))}
            </Column>
            {skippedIds.length > 0 && remaining !== 0 && (
              <Button
                variant="quiet"
                label={`Bring back ${countOf(skippedIds.length, 'skipped item')}`}
                onPress={() => store.setState({ skippedIds: [] })}
              />
            )}
          </Scroll>
        )}
      </Loaded>
      {choosing && <RowChooser shot={choosing} pairs={pairs} onClose={() => setChoosingKey(undefined)} />}
    </Screen>
  );
}
