import type { ReactNode } from 'react';
import { FileChooser } from '@/components/imports/file_chooser';
import { ImportOutcome } from '@/components/imports/import_outcome';
import { ImportReview } from '@/components/imports/import_review';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { useImport } from '@/hooks/imports/use_imports';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

function OpenImport({ id }: { id: string }): ReactNode {
  const query = useImport(id);
  const file = shownData(query);
  if (file) return file.status === 'preview' ? <ImportReview file={file} /> : <ImportOutcome file={file} />;
  return (
    <Screen title="Import">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export default function ImportScreen({ params }: ScreenProps<'Import'>): ReactNode {
  const navigation = useNavigate();
  if (params.id) return <OpenImport key={params.id} id={params.id} />;
  return (
    <FileChooser collectionId={params.collectionId} onOpen={(id) => navigation.push('Import', { id })} />
  );
}
