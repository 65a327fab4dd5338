import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  bulkProgressed,
  bulkRoutes,
  type BulkAction,
  type BulkResult,
  type ItemSelection,
  type SelectionSummary,
  type UndoResult,
} from '@vitrine/domain/collections/bulk';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import { announce, announceError, announceSaved, announceWork } from '@/hooks/feedback';
import { useApiMutation } from '@/hooks/use_api';
import { useOnScreen } from '@/hooks/use_on_screen';
import { call } from '@/services/api/http';
import { listen } from '@/services/api/socket';
import { sendQueuedEditsFirst } from '../adding/queue';

/** A change that ends sooner needs no word before its result. */
const QUICK_MS = 1000;

export function undoneText({ count, kept }: UndoResult): string {
  if (kept === 0) return 'Undone';
  return `Undone for ${countOf(count, 'item')}. Left ${countOf(kept, 'item')} changed since.`;
}

export function useUndo(): { undo(id: string): void; pendingId: string | undefined } {
  const request = useApiMutation(bulkRoutes.undo);
  return {
    undo: (id) =>
      void request
        .mutateAsync({ params: { id } })
        .finally(followProgress())
        .then((result) => announceSaved(undoneText(result)), announceError),
    pendingId: request.isPending ? request.variables.params.id : undefined,
  };
}

/** Says what was done, with its Undo. */
export function useAnnounceDone(): (result: BulkResult) => void {
  const { undo } = useUndo();
  const takeBack = (id: string): void => {
    announce('Undoing…');
    undo(id);
  };
  return ({ description, undoId }) =>
    announceSaved(description, undoId ? { label: 'Undo', onPress: () => takeBack(undoId) } : undefined);
}

/** In a note, which stays in sight on whichever screen comes next. Returns what ends it. */
function followProgress(doing = 'Changing'): () => void {
  let message = 'Working on your change…';
  let endNote: (() => void) | undefined;
  const show = (): void => void (endNote = announceWork(message));
  const timer = setTimeout(show, QUICK_MS);
  const stopListening = listen(bulkProgressed, ({ done, total }) => {
    message = `${doing} ${formatCount(done)} of ${countOf(total, 'item')}…`;
    if (endNote) show();
  });
  return () => {
    clearTimeout(timer);
    stopListening();
    endNote?.();
  };
}

/** Resolves to whether the action succeeded. A failure is the caller's to show, unless it was closed meanwhile. */
export function useAnnounceOutcome(): (action: Promise<BulkResult>, doing?: string) => Promise<boolean> {
  const announceDone = useAnnounceDone();
  const onScreen = useOnScreen();
  return (action, doing) =>
    action.finally(followProgress(doing)).then(
      (result) => {
        announceDone(result);
        return true;
      },
      (error: unknown) => {
        if (!onScreen.current) announceError(error);
        return false;
      },
    );
}

export interface Bulk {
  apply(action: BulkAction): void;
  busy: boolean;
  error: Error | null;
  /** Sends the refused action again, without the items that listings hold. */
  retryWithoutListed(): void;
  dismissError(): void;
}

export function useBulk(onDone: () => void): Bulk {
  const request = useApiMutation(bulkRoutes.apply, undefined, sendQueuedEditsFirst);
  const announceOutcome = useAnnounceOutcome();
  const send = (body: NonNullable<typeof request.variables>['body']): void =>
    void announceOutcome(
      request.mutateAsync({ body }),
      body.action === 'erase' ? 'Deleting' : undefined,
    ).then((done) => done && onDone());
  return {
    apply: send,
    busy: request.isPending,
    error: request.error,
    retryWithoutListed: () => request.variables && send({ ...request.variables.body, skipListed: true }),
    dismissError: request.reset,
  };
}

/** Always read afresh, since a move asks about widening by it. */
export function useSelectionSummary(body: ItemSelection): UseQueryResult<SelectionSummary> {
  return useQuery({
    queryKey: [bulkRoutes.summarise.path, body],
    queryFn: ({ signal }) => call(bulkRoutes.summarise, { body }, { signal }),
    gcTime: 0,
    staleTime: 0,
    persister: undefined,
  });
}
