import { formatDate } from '@vitrine/domain/dates';
import type { ImportSummary } from '@vitrine/domain/imports';
import { countOf } from '@vitrine/domain/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty_state';
import { ErrorText } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list_row';
import { ProgressBar } from '@/components/ui/progress_bar';
import { Screen, Scroll } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section_title';
import { Text } from '@/components/ui/text';
import { useRecentImports, useUploadImport } from '@/hooks/imports/use_imports';
import { messageOf } from '@/utils/request_error';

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
        <Button
          grow
          needsNetwork
          icon="file-upload-outline"
          label="Choose a file"
          busy={sent !== null}
          onPress={choose}
        />
      }
    >
      <Scroll>
        <Column>
          <EmptyState
            icon="file-table-outline"
            title="Bring your list"
            message="Choose a CSV, TSV or XLSX file from another app or your own sheet, or a Vitrine archive. You check the columns before anything is saved."
          />
          {sent !== null && (
            <Column gap="xs">
              <Text size="small" color="muted">
                {sent < 1 ? 'Uploading' : 'Reading the columns'}
              </Text>
              <ProgressBar label="Uploading" done={sent} />
            </Column>
          )}
          {upload.error && <ErrorText message={messageOf(upload.error)} />}
        </Column>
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
