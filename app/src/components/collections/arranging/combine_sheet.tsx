import { bulkRoutes, type CombinePreview } from '@vitrine/domain/collections/bulk';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useAnnounceOutcome } from '@/hooks/collections/arranging/use_bulk';
import { useApiMutation, useApiQuery } from '@/hooks/use_api';
import { NamedItems } from '../named_items';
import { ActionSheet } from './action_sheet';

const RULE =
  'Items are identical when they are the same piece, with the same condition, grade, notes and private details.';

export function CombineSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const preview = useApiQuery(bulkRoutes.combinePreview, { params: { id } }, { staleTime: 0 });
  const combine = useApiMutation(bulkRoutes.combine);
  const announceOutcome = useAnnounceOutcome();

  async function start(): Promise<void> {
    if (await announceOutcome(combine.mutateAsync({ params: { id } }), 'Combining')) onClose();
  }

  function content({ items, into, groups }: CombinePreview): ReactNode {
    if (into === 0) return <EmptyState icon="check-all" title="No identical items" message={RULE} />;
    return (
      <Column>
        <Text size="small" color="muted">
          {RULE} Their pieces are added up, and their photos, tags and likes are kept.
        </Text>
        <Button
          needsNetwork
          icon="set-merge"
          label={`Combine ${countOf(items, 'item')} into ${formatCount(into)}`}
          busy={combine.isPending || preview.isFetching}
          onPress={start}
        />
        <NamedItems
          total={into}
          onLeave={onClose}
          items={groups.map((group) => ({
            ...group,
            hint: group.facts,
            figure: `${countOf(group.items, 'item')} → ×${formatCount(group.pieces)}`,
          }))}
        />
      </Column>
    );
  }

  return (
    <ActionSheet
      title="Combine identical items"
      size={preview.data?.items}
      request={{ busy: combine.isPending, error: combine.error, dismissError: combine.reset }}
      onClose={onClose}
    >
      <Loaded query={preview}>{content}</Loaded>
    </ActionSheet>
  );
}
