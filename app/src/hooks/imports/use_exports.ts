import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  EXPORT_TYPES,
  exportFileName,
  importRoutes,
  type ExportFormat,
} from '@vitrine/domain/collections/imports';
import { fillPath } from '@vitrine/domain/core/route';
import { announceError } from '@/hooks/feedback';
import { saveDownload } from '@/services/device/downloads';
import { printPage } from '@/services/device/printing';
import { call } from '@/services/api/http';

export type ExportKind = ExportFormat | 'inventory';

/** Without `id`, every collection. */
export function useExport(id: string | undefined, name: string): UseMutationResult<void, Error, ExportKind> {
  return useMutation({
    async mutationFn(kind: ExportKind) {
      if (kind === 'inventory') {
        const page = id
          ? call(importRoutes.collectionInventory, { params: { id } })
          : call(importRoutes.wholeInventory, {});
        return printPage(String(await page));
      }
      const path = id ? fillPath(importRoutes.exportCollection.path, { id }) : importRoutes.exportAll.path;
      return saveDownload(`${path}?format=${kind}`, exportFileName(name, kind), EXPORT_TYPES[kind]);
    },
  });
}

export function useSkippedRowsDownload(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      saveDownload(fillPath(importRoutes.skippedRows.path, { id }), 'skipped-rows.csv', EXPORT_TYPES.csv),
    onError: (error: Error) => announceError(error),
  });
}
