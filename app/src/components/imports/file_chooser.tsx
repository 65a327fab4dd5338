import { formatDate } from '@vitrine/domain/core/dates';
import type { ImportSummary } from '@vitrine/domain/collections/imports';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Tips, type Tip } from '@/components/ui/feedback/tips';
import { useRecentImports, useUploadImport } from '@/hooks/imports/use_imports';
import { messageOf } from '@/utils/request_error';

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

function outcomeOf({ status, undone, imported }: ImportSummary): string {
  if (undone) return 'Undone';
  return {
    preview: 'Not imported yet',
    running: 'Importing',
    done: countOf(imported, 'item'),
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
  const { upload, sent } = useUploadImport(collectionId);
  const recent = useRecentImports();
  const choose = (): void => upload.mutate(undefined, { onSuccess: (file) => file && onOpen(file.id) });
  return (
    <Screen
      title="Import"
      footer={
        <Column grow gap="sm">
          {sent !== null && sent < 1 && <ProgressBar label="Uploading" done={sent} />}
          {upload.error && <ErrorText message={messageOf(upload.error)} />}
          <Button
            needsNetwork
            icon="file-upload-outline"
            label={sent === null ? 'Choose a file' : sent < 1 ? 'Uploading' : 'Reading the columns'}
            busy={sent !== null}
            onPress={choose}
          />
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
