import { TRASH_DAYS } from '@vitrine/domain/collections';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty_state';
import { ListRow } from '@/components/ui/list_row';
import { PagedList } from '@/components/ui/paged_list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRestore, useTrash } from '@/hooks/collections/use_trash';
import { announceError, announceSaved } from '@/hooks/feedback';

export default function TrashScreen(): ReactNode {
  const restore = useRestore();
  return (
    <Screen title="Trash">
      <PagedList
        query={useTrash()}
        empty={
          <EmptyState
            icon="trash-can-outline"
            title="The Trash is empty"
            message={`What you delete waits here for ${TRASH_DAYS} days.`}
          />
        }
        render={(entry) => (
          <ListRow
            icon={entry.kind === 'item' ? 'cards' : 'treasure-chest'}
            label={entry.name}
            hint={`Kept until ${new Date(entry.goneAt).toLocaleDateString()}`}
            trailing={
              <Text weight="bold" color="goldOnPaper">
                Restore
              </Text>
            }
            onPress={() => restore(entry).then(() => announceSaved('Restored.'), announceError)}
          />
        )}
      />
    </Screen>
  );
}
