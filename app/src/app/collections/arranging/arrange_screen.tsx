import type { Collection } from '@vitrine/domain/collections/collections';
import { useState, type ReactNode } from 'react';
import { ShelfArranger } from '@/components/collections/arranging/shelf_arranger';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useArrangeCollections } from '@/hooks/collections/arranging/use_collection_changes';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';

export default function ArrangeScreen(): ReactNode {
  const navigation = useNavigate();
  const query = useCollectionsOf(useMe().id);
  const arrange = useArrangeCollections();
  const [arranged, setArranged] = useState<Collection[]>();
  const markSaved = useLeaveGuard(arranged !== undefined);

  async function save(collections: Collection[]): Promise<void> {
    const ids = collections.map(({ id }) => id);
    const pinnedIds = collections.flatMap(({ id, pinned }) => (pinned ? id : []));
    await arrange.mutateAsync({ body: { ids, pinnedIds } });
    markSaved();
    announceSaved('Shelves arranged');
    navigation.popTo('Tabs', { screen: 'Profile' });
  }

  return (
    <Screen
      editor
      title="Arrange shelves"
      footer={
        <Button
          grow
          needsNetwork
          label="Save"
          disabled={!arranged}
          busy={arrange.isPending}
          onPress={() => arranged && save(arranged).catch(announceError)}
        />
      }
    >
      <Loaded query={query}>
        {(saved) =>
          saved.length === 0 ? (
            <EmptyState
              icon="treasure-chest"
              title="No collections yet"
              message="Make some, and put them in order here."
            />
          ) : (
            <Scroll>
              <Text size="small" color="muted">
                Visitors see your public collections in this order. Hold an arrow to go all the way.
              </Text>
              <ShelfArranger collections={arranged ?? saved} onChange={setArranged} />
            </Scroll>
          )
        }
      </Loaded>
    </Screen>
  );
}
