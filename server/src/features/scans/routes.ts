import { scanRoutes } from '@vitrine/domain/collections/scans';
import { found } from '#platform/http/errors.ts';
import { handle } from '#platform/http/handler.ts';
import { findMatches } from './match_service.ts';
import { namedPhoto, readBarcode, scanPage, sentPhoto } from './scan_service.ts';

export const routes = [
  handle(scanRoutes.scan, async ({ ctx, viewer, query, body, file }) => {
    const page = body
      ? namedPhoto(ctx, viewer.id, body.url, 'large')
      : sentPhoto(ctx, viewer.id, found(file, 'file'));
    return scanPage(ctx, viewer.id, await page, query.outlines);
  }),
  handle(scanRoutes.match, async ({ ctx, viewer, body = {}, file }) => {
    const photo = body.url
      ? namedPhoto(ctx, viewer.id, body.url, 'medium')
      : file && sentPhoto(ctx, viewer.id, file);
    return findMatches(ctx, viewer.id, body, await photo);
  }),
  handle(scanRoutes.readBarcode, async ({ ctx, viewer, file }) => ({
    code: await readBarcode(ctx, viewer.id, await sentPhoto(ctx, viewer.id, file)),
  })),
];
