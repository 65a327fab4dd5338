import { readingProgressed } from '@vitrine/domain/collections/import_progress';
import { countOf } from '@vitrine/domain/core/wording';
import { announceWork } from '@/hooks/feedback';
import { listen } from '@/services/api/socket';

/** Says how far the server has read a file, on whichever screen is open, until `request` ends. */
export function withReadingNote<Result>(request: Promise<Result>): Promise<Result> {
  let endNote: (() => void) | undefined;
  const stop = listen(readingProgressed, ({ rows, checked }) => {
    endNote = announceWork(
      checked > 0 ? `Checking the rows: ${Math.floor(checked * 100)}%` : `Read ${countOf(rows, 'row')}…`,
    );
  });
  return request.finally(() => {
    stop();
    endNote?.();
  });
}
