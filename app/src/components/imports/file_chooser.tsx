import { formatDate } from '@vitrine/domain/core/dates';
import type { ImportSummary } from '@vitrine/domain/collections/imports';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Tips, type Tip } from '@/components/ui/feedback/tips';
import { useRecentImports, useUploadImport } from '@/hooks/imports/use_imports';
import { FileButton } from './file_button';

const STEPS: Tip[] = [
  {
    icon: 'file-table-outline',
    title: 'Start from what you have',
    text: 'A CSV, TSV, XLSX or ODS from another app or your own sheet, or a Vitrine archive.',
  },
  {
    icon: 'table-check',
    title: 'See it before it is saved',
    text: 'Each column is recognised or kept as your own field, and you can change any.',
  },
  {
    icon: 'camera-plus-outline',
    title: 'Add photos, then share',
    text: 'A new collection starts private, and you can undo the whole import.',
  },
];

function outcomeOf({ status, undone, itemsWritten }: ImportSummary): string {
  if (undone) return 'Undone';
  return {
    preview: 'Not imported yet',
    running: 'Importing',
    done: countOf(itemsWritten, 'item'),
    failed: 'Stopped early',
  }[status];
}

export function FileChooser({
  collectionId,
  onOpen,
}: {
  collectionId?: string;
  onOpen(id: string): void;
}): ReactNode {
  const upload = useUploadImport(collectionId);
  const recent = useRecentImports();
  return (
    <Screen
      title="Import"
      footer={
        <Column grow>
          <FileButton label="Choose a file" {...upload} onDone={({ id }) => onOpen(id)} />
        </Column>
      }
    >
      <Scroll>
        <Tips title="Bring your list" tips={STEPS} />
        {recent.data && recent.data.length > 0 && (
          <Column gap="xs">
            <SectionTitle>Recent imports</SectionTitle>
            {recent.data.map((file) => (
              <ListRow
                key={file.id}
                label={file.fileName}
                hint={`${outcomeOf(file)} · ${formatDate(file.createdAt)}`}
                trailing={<Icon name="chevron-right" />}
                onPress={() => onOpen(file.id)}
              />
            ))}
            {recent.hasNextPage && (
              <Button variant="quiet" label="Show older" onPress={() => recent.fetchNextPage()} />
            )}
          </Column>
        )}
      </Scroll>
    </Screen>
  );
}
