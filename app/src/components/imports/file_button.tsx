import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { ErrorText } from '@/components/ui/forms/field';
import { Column } from '@/components/ui/layout/layout';
import type { FileUpload } from '@/hooks/imports/use_file_upload';
import { messageOf } from '@/utils/request_error';

interface Props<Result> extends FileUpload<Result> {
  label: string;
  variant?: 'secondary';
  onDone?(result: Result): void;
}

export function FileButton<Result>({ label, variant, upload, sent, onDone }: Props<Result>): ReactNode {
  return (
    <Column gap="sm">
      {sent !== null && sent < 1 && <ProgressBar label="Uploading" done={sent} />}
      {upload.error && <ErrorText message={messageOf(upload.error)} />}
      <Button
        needsNetwork
        variant={variant}
        icon="file-upload-outline"
        label={sent === null ? label : sent < 1 ? 'Uploading' : 'Reading the file'}
        busy={sent !== null}
        onPress={() => upload.mutate(undefined, { onSuccess: (result) => result && onDone?.(result) })}
      />
    </Column>
  );
}
