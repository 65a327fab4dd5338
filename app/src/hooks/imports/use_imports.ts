import {
  QueryObserver,
  useMutation,
  type QueryClient,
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
import { useEffect } from 'react';
import { announce, announceError, feelSaved } from '@/hooks/feedback';
import { queryKeyOf, useApiPages, useApiQuery, useRefresh, type PagedQuery } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';
import { useOnScreen } from '@/hooks/use_on_screen';
import { call } from '@/services/api/http';
import { isRefusal } from '@/utils/request_error';
import { withReadingNote } from './reading_note';
import { undoEffects } from './undo_wording';
import { useFileUpload, type FileUpload } from './use_file_upload';

const POLL_MS = 500;

function useShow(): (result: Import) => void {
  const client = useQueryClient();
  const refresh = useRefresh();
  return (result) => {
    client.setQueryData(queryKeyOf(importRoutes.get, { params: { id: result.id } }), result);
    void refresh(importRoutes.list);
    if (result.status === 'running') follow(client, result.id);
  };
}

export function useRecentImports(): PagedQuery<ImportSummary> {
  return useApiPages(importRoutes.list, { query: { limit: 10 } }, { staleTime: 0 });
}

const OUTDATED_AREAS = ['imports', 'collections', 'checklists', 'wants'] as const;
const followed = new Set<string>();

/** Follows a running import to its end, also after its screen is left, and then says that it has ended. */
function follow(client: QueryClient, id: string): void {
  if (followed.has(id)) return;
  followed.add(id);
  const input = { params: { id } };
  const observer = new QueryObserver(client, {
    queryKey: queryKeyOf(importRoutes.get, input),
    queryFn: () => call(importRoutes.get, input),
    refetchInterval: POLL_MS,
  });
  const stop = observer.subscribe(({ data, error }) => {
    if (data?.status === 'running' && !isRefusal(error)) return;
    stop();
    followed.delete(id);
    for (const area of OUTDATED_AREAS) void client.invalidateQueries({ queryKey: [area] });
    if (data && !error && observer.getCurrentQuery().getObserversCount() === 0)
      announce(`The import of ${data.fileName} ${data.status === 'done' ? 'is done' : 'stopped early'}`);
  });
}

export function useImport(id: string): UseQueryResult<Import> {
  const client = useQueryClient();
  const query = useApiQuery(importRoutes.get, { params: { id } });
  const running = query.data?.status === 'running';
  useEffect(() => {
    if (running) follow(client, id);
  }, [running, client, id]);
  return query;
}

export function useUploadImport(collectionId?: string): FileUpload<Import> {
  const show = useShow();
  const onScreen = useOnScreen();
  return useFileUpload(async ({ file, onProgress }) => {
    if (file.bytes > IMPORT_LIMITS.sheetBytes && !/\.zip$/i.test(file.name))
      throw new Error(
        `The sheet is larger than ${IMPORT_LIMITS.sheetBytes / 2 ** 20} MB. Split it, and import each part.`,
      );
    const proposal = await withReadingNote(call(importRoutes.upload, {}, { file, onProgress }));
    const result = collectionId
      ? await withReadingNote(
          call(importRoutes.preview, { params: { id: proposal.id }, body: { collectionId } }),
        )
      : proposal;
    show(result);
    if (!onScreen.current) announce(`${result.fileName} is read, and waits under Recent imports`);
    return result;
  });
}

/** Previews, or runs, under these choices. Calls go in turn, so that the last choice is the one shown. */
export function useImportStep(
  step: 'preview' | 'run',
  id: string,
): UseMutationResult<Import, Error, ImportChoices> {
  const onScreen = useOnScreen();
  return useMutation({
    scope: { id: `import/${id}` },
    mutationFn: (body: ImportChoices) => withReadingNote(call(importRoutes[step], { params: { id }, body })),
    onSuccess: useShow(),
    onError: (error) => onScreen.current || announceError(error),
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
      void refresh(...OUTDATED_AREAS);
      feelSaved();
    },
    onError: (error: Error) => announceError(error),
  });
}
