import { TRASH_DAYS } from '@vitrine/domain/collections/collections';
import type { TrashEntry } from '@vitrine/domain/collections/trash';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Menu } from '@/components/ui/overlays/menu';
import { PagedList } from '@/components/ui/layout/paged_list';
import type { Bulk } from '@/hooks/collections/arranging/use_bulk';
import type { Picks } from '@/hooks/collections/arranging/use_picks';
import { confirmErasing, useTrashedCollections } from '@/hooks/collections/arranging/use_trash';
import type { PagedQuery } from '@/hooks/use_api';
import { TrashRow } from './trash_row';

interface Props {
  query: PagedQuery<TrashEntry>;
  searching: boolean;
  picks: Picks;
  bulk: Bulk;
}

export function TrashList({ query, searching, picks, bulk }: Props): ReactNode {
  const collections = useTrashedCollections();
  const [opened, setOpened] = useState<TrashEntry>();
  const act = (action: 'restore' | 'erase', entry: TrashEntry): void =>
    entry.kind === 'item' ? bulk.apply({ action, ids: [entry.id] }) : collections[action](entry);

  function render(entry: TrashEntry): ReactNode {
    const toggle = entry.kind === 'item' ? () => picks.toggle(entry.id) : undefined;
    return (
      <TrashRow
        entry={entry}
        selected={picks.ids?.has(entry.id)}
        onPress={(picks.ids && toggle) || (() => setOpened(entry))}
        onLongPress={toggle}
        onRestore={() => act('restore', entry)}
      />
    );
  }

  const empty = searching ? (
    <EmptyState icon="magnify" title="Nothing matches" message="Try fewer words." />
  ) : (
    <EmptyState
      icon="trash-can-outline"
      title="The Trash is empty"
      message={`What you delete waits here for ${TRASH_DAYS} days.`}
    />
  );
  return (
    <>
      <PagedList query={query} render={render} empty={empty} />
      {opened && (
        <Menu
          open
          title={opened.name}
          onClose={() => setOpened(undefined)}
          actions={[
            {
              label: 'Restore',
              hint: opened.home ? `To ${opened.home}` : 'With its items and followers',
              icon: 'restore',
              needsNetwork: true,
              onPress: () => act('restore', opened),
            },
            {
              label: 'Delete for good',
              icon: 'delete-forever-outline',
              danger: true,
              needsNetwork: true,
              onPress: () => void confirmErasing(opened.name).then((sure) => sure && act('erase', opened)),
            },
          ]}
        />
      )}
    </>
  );
}
