import { Readable } from 'node:stream';
import { listFileRoutes } from '@vitrine/domain/checklists/files';
import { listExportRoutes } from '@vitrine/domain/checklists/routes';
import {
  EXPORT_TYPES,
  exportFileName,
  importRoutes,
  type ExportFormat,
} from '@vitrine/domain/collections/imports';
import type { FastifyReply } from 'fastify';
import { listNeedingPhoto, pairPhotos } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { handle } from '#platform/http/handler.ts';
import { INVENTORY_POLICY, inventoryPage } from './exporting/inventory.ts';
import { checklistCsv, wantsCsv } from './exporting/lists.ts';
import { chooseExported, exportStream, type Exported } from './exporting/service.ts';
import { addChecklistFile, addWantsFile } from './lists/service.ts';
import * as imports from './service.ts';
import { startImport } from './start_service.ts';
import { previewUndo, undoImport } from './undo_service.ts';

function asDownload(reply: FastifyReply, name: string, format: ExportFormat): void {
  const fileName = exportFileName(name, format);
  reply
    .type(format === 'csv' ? `${EXPORT_TYPES.csv}; charset=utf-8` : EXPORT_TYPES[format])
    .header('cache-control', 'no-store')
    .header(
      'content-disposition',
      `attachment; filename="${fileName.replace(/[^\w.-]/g, '_')}"; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    );
}

function sendExport(
  ctx: Context,
  reply: FastifyReply,
  exported: Exported,
  format: ExportFormat,
): Promise<Readable> {
  asDownload(reply, exported.name, format);
  return exportStream(ctx, exported, format);
}

function sendInventory(ctx: Context, reply: FastifyReply, exported: Exported, handle: string): Readable {
  reply.header('cache-control', 'no-store').header('content-security-policy', INVENTORY_POLICY);
  return Readable.from(inventoryPage(ctx, exported, handle), { objectMode: false });
}

export const routes = [
  handle(listExportRoutes.checklist, async ({ ctx, viewer, params, query, reply }) => {
    const csv = await checklistCsv(ctx, viewer.id, params.id, query);
    asDownload(reply, 'checklist', 'csv');
    return csv;
  }),
  handle(listExportRoutes.wants, ({ ctx, viewer, reply }) => {
    asDownload(reply, 'wants', 'csv');
    return wantsCsv(ctx, viewer.id);
  }),
  handle(importRoutes.upload, ({ ctx, viewer, file }) => imports.uploadImport(ctx, viewer.id, file)),
  handle(listFileRoutes.checklists, ({ ctx, viewer, file }) => addChecklistFile(ctx, viewer.id, file)),
  handle(listFileRoutes.wants, ({ ctx, viewer, file }) => addWantsFile(ctx, viewer.id, file)),
  handle(importRoutes.list, ({ ctx, viewer, query }) => imports.listImports(ctx, viewer.id, query)),
  handle(importRoutes.get, ({ ctx, viewer, params }) => imports.getImport(ctx, viewer.id, params.id)),
  handle(importRoutes.preview, ({ ctx, viewer, params, body }) =>
    imports.previewImport(ctx, viewer.id, params.id, body),
  ),
  handle(importRoutes.run, ({ ctx, viewer, params, body }) => startImport(ctx, viewer.id, params.id, body)),
  handle(importRoutes.discard, ({ ctx, viewer, params }) => imports.discardImport(ctx, viewer.id, params.id)),
  handle(importRoutes.skippedRows, ({ ctx, viewer, params, reply }) => {
    asDownload(reply, 'skipped rows', 'csv');
    return imports.readSkippedRows(ctx, viewer.id, params.id);
  }),
  handle(importRoutes.undoPreview, ({ ctx, viewer, params }) => previewUndo(ctx, viewer.id, params.id)),
  handle(importRoutes.undo, ({ ctx, viewer, params }) => undoImport(ctx, viewer.id, params.id)),
  handle(importRoutes.needsPhoto, ({ ctx, viewer, params, query }) =>
    listNeedingPhoto(ctx, viewer.id, params.id, query),
  ),
  handle(importRoutes.pairPhotos, ({ ctx, viewer, params, body }) =>
    pairPhotos(ctx, viewer.id, params.id, body.pairs),
  ),
  handle(importRoutes.exportCollection, async ({ ctx, viewer, params, query, reply }) =>
    sendExport(ctx, reply, await chooseExported(ctx, viewer.id, params.id), query.format),
  ),
  handle(importRoutes.exportAll, async ({ ctx, viewer, query, reply }) =>
    sendExport(ctx, reply, await chooseExported(ctx, viewer.id), query.format),
  ),
  handle(importRoutes.collectionInventory, async ({ ctx, viewer, params, reply }) =>
    sendInventory(ctx, reply, await chooseExported(ctx, viewer.id, params.id), viewer.handle),
  ),
  handle(importRoutes.wholeInventory, async ({ ctx, viewer, reply }) =>
    sendInventory(ctx, reply, await chooseExported(ctx, viewer.id), viewer.handle),
  ),
];
