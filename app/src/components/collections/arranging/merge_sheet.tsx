import type { SelectionSource } from '@vitrine/domain/collections/bulk';
import type { Collection } from '@vitrine/domain/collections/collections';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Text } from '@/components/ui/text';
import { useAnnounceOutcome, useSelectionSummary } from '@/hooks/collections/arranging/use_bulk';
import { useMergeCollection } from '@/hooks/collections/arranging/use_collection_changes';
import { confirmHiddenPrices, confirmWidening } from '@/hooks/collections/confirm_widening';
import { useNavigate } from '@/hooks/use_navigate';
import { CollectionSelect } from '../collection_select';
import { ActionSheet } from './action_sheet';

function consequences(source: Collection, target: Collection | undefined): string {
  const items = `Its ${countOf(source.itemCount, 'item')} will move to ${target?.name ?? 'the collection that you choose'}, and ${source.name} will go to the Trash.`;
  if (!target || source.followerCount === 0 || source.visibility === 'private') return items;
  const followers = `Its ${countOf(source.followerCount, 'follower')}`;
  return target.visibility === 'community'
    ? `${items} ${followers} will follow ${target.name}.`
    : `${items} ${followers} will not come along, because ${target.name} is not public.`;
}

export function MergeSheet({ source, onClose }: { source: Collection; onClose(): void }): ReactNode {
  const navigation = useNavigate();
  const merge = useMergeCollection();
  const announceOutcome = useAnnounceOutcome();
  const summary = useSelectionSummary({ matching: { collectionId: source.id } });
  const [target, setTarget] = useState<Collection>();

  async function mergeInto(into: Collection, sources: SelectionSource[]): Promise<void> {
    if (!(await confirmWidening(source, into, source.itemCount))) return;
    if (!(await confirmHiddenPrices(sources, into))) return;
    const onSuccess = (): void => {
      onClose();
      navigation.replace('Collection', { id: into.id });
    };
    await announceOutcome(
      merge.mutateAsync({ params: { id: source.id }, body: { intoId: into.id } }, { onSuccess }),
    );
  }

  return (
    <ActionSheet
      title={`Merge ${source.name}`}
      size={source.itemCount}
      request={{ busy: merge.isPending, error: merge.error, dismissError: merge.reset }}
      onClose={onClose}
    >
      <CollectionSelect
        label="Merge into"
        value={target?.id}
        only={({ id }) => id !== source.id}
        onChange={(_id, collection) => setTarget(collection)}
      />
      <Text size="small">{consequences(source, target)}</Text>
      <Loaded query={summary}>
        {({ sources }) => (
          <Button
            needsNetwork
            icon="call-merge"
            label="Merge"
            disabled={!target}
            busy={merge.isPending}
            onPress={() => target && mergeInto(target, sources)}
          />
        )}
      </Loaded>
    </ActionSheet>
  );
}
