import type { Import, ImportSummary } from '@vitrine/domain/collections/imports';
import type { ImportRow, SummaryRow } from './repository.ts';

export function summaryView({
  id,
  fileName,
  status,
  imported,
  pieces,
  undone,
  createdAt,
}: SummaryRow): ImportSummary {
  return { id, fileName, status, imported, pieces, undone, createdAt: createdAt.toISOString() };
}

export function importView(row: ImportRow): Import {
  const { preview, choices, plan, photosLost } = row;
  return {
    ...preview,
    remarks: preview.remarks ?? [],
    ...summaryView(row),
    choices,
    photosLost,
    progress: row.status === 'done' ? 1 : row.batchesDone / (plan?.batchEnds.length || 1),
    collectionIds: plan?.collectionIds ?? [],
  };
}
