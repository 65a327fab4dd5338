import type { Checklist } from '@vitrine/domain/checklists/checklists';
import type { ReactNode } from 'react';
import { useChecklistFile, useWantsFile } from '@/hooks/imports/use_list_files';
import { FileButton } from './file_button';

export function ChecklistFileButton({ onDone }: { onDone(checklists: Checklist[]): void }): ReactNode {
  return <FileButton label="From a file" variant="secondary" {...useChecklistFile()} onDone={onDone} />;
}

export function WantsFileButton({ onDone }: { onDone?(): void }): ReactNode {
  return (
    <FileButton label="Import wants from a file" variant="secondary" {...useWantsFile()} onDone={onDone} />
  );
}
