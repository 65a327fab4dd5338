import type { Import, ImportSummary } from '@vitrine/domain/collections/imports';
import type { ImportRow, SummaryRow } from './repository.ts';

export function summaryView({
  id,
  fileName,
  status,
  imported,
  itemsWritten,
  pieces,
  undone,
  createdAt,
}: SummaryRow): ImportSummary {
  return { id, fileName, status, imported, itemsWritten, pieces, undone, createdAt: createdAt.toISOString() };
}

export function importView(row: ImportRow): Import {
  const { preview, choices, plan, photosLost } = row;
  return {
    ...preview,
    // A preview that release 0.1 stored lacks these.
    remarks: preview.remarks ?? [],
    recounted: preview.recounted ?? 0,
    recounts: preview.recounts ?? [],
    undoable: false,
    staying: { count: 0, items: [] },
    ...summaryView(row),
    choices,
    photosLost,
    progress: row.status === 'done' ? 1 : row.batchesDone / (plan?.batchEnds.length || 1),
    checklistIds: plan?.checklistIds ?? [],
    collectionIds: plan?.collectionIds ?? [],
  };
}
