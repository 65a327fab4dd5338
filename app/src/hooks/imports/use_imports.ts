import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  IMPORT_LIMITS,
  importRoutes,
  type Import,
  type ImportChoices,
  type ImportSummary,
} from '@vitrine/domain/collections/imports';
import { countOf } from '@vitrine/domain/core/wording';
import { useEffect, useState } from 'react';
import { announceError, announceSaved } from '@/hooks/feedback';
import { queryKeyOf, useApiPages, useApiQuery, useRefresh, type PagedQuery } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';
import { call } from '@/services/api/http';
import { undoEffects } from './undo_wording';
import { useFileUpload, type FileUpload } from './use_file_upload';

const POLL_MS = 500;

function useShow(): (result: Import) => void {
  const client = useQueryClient();
  const refresh = useRefresh();
  return (result) => {
    client.setQueryData(queryKeyOf(importRoutes.get, { params: { id: result.id } }), result);
    void refresh(importRoutes.list);
  };
}

export function useRecentImports(): PagedQuery<ImportSummary> {
  return useApiPages(importRoutes.list, { query: { limit: 10 } }, { staleTime: 0 });
}

/** Follows a running import, and refreshes the collections once it has ended. */
export function useImport(id: string): UseQueryResult<Import> {
  const client = useQueryClient();
  const [running, setRunning] = useState(false);
  const query = useApiQuery(importRoutes.get, { params: { id } }, { refetchInterval: running && POLL_MS });
  const status = query.data?.status;
  if (running !== (status === 'running')) setRunning(!running);
  useEffect(() => {
    if (status === 'done' || status === 'failed')
      void client.invalidateQueries({ queryKey: ['collections'] });
  }, [status, client]);
  return query;
}

export function useUploadImport(collectionId?: string): FileUpload<Import> {
  const show = useShow();
  return useFileUpload(async ({ file, onProgress }) => {
    if (file.bytes > IMPORT_LIMITS.sheetBytes && !/\.zip$/i.test(file.name))
      throw new Error(
        `The sheet is larger than ${IMPORT_LIMITS.sheetBytes / 2 ** 20} MB. Split it, and import each part.`,
      );
    const proposal = await call(importRoutes.upload, {}, { file, onProgress });
    const result = collectionId
      ? await call(importRoutes.preview, { params: { id: proposal.id }, body: { collectionId } })
      : proposal;
    show(result);
    return result;
  });
}

/** Previews, or runs, under these choices. Calls go in turn, so that the last choice is the one shown. */
export function useImportStep(
  step: 'preview' | 'run',
  id: string,
): UseMutationResult<Import, Error, ImportChoices> {
  return useMutation({
    scope: { id: `import/${id}` },
    mutationFn: (body: ImportChoices) => call(importRoutes[step], { params: { id }, body }),
    onSuccess: useShow(),
  });
}

export function useUndoImport(id: string): UseMutationResult<void, Error, void> {
  const show = useShow();
  const refresh = useRefresh();
  return useMutation({
    async mutationFn() {
      const message = undoEffects(await call(importRoutes.undoPreview, { params: { id } }));
      if (!(await confirm({ title: 'Undo this import?', message, action: 'Undo import', danger: true })))
        return;
      const result = await call(importRoutes.undo, { params: { id } });
      show(result);
      void refresh('collections');
      const { count } = result.staying;
      announceSaved(
        count > 0 ? `Undone, but ${countOf(count, 'item stays', 'items stay')}` : 'Import undone',
      );
    },
    onError: (error: Error) => announceError(error),
  });
}
