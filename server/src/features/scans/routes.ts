import { namingRoutes } from '@vitrine/domain/collections/naming';
import { scanRoutes } from '@vitrine/domain/collections/scans';
import { found } from '#platform/http/errors.ts';
import { handle } from '#platform/http/handler.ts';
import { addPieces, takeBackPieces } from './adding_service.ts';
import { hasItemsWithoutPhoto } from './item_repository.ts';
import { findMatches } from './match_service.ts';
import { identify } from './naming/service.ts';
import { namedPhoto, readBarcode, scanPage, sentPhoto } from './scan_service.ts';

export const routes = [
  handle(scanRoutes.scan, async ({ ctx, viewer, query, body, file }) => {
    const page = body
      ? namedPhoto(ctx, viewer.id, body.url, 'large')
      : sentPhoto(ctx, viewer.id, found(file, 'file'));
    return scanPage(ctx, viewer.id, await page, query.outlines);
  }),
  handle(scanRoutes.match, async ({ ctx, viewer, query, body = {}, file }) => {
    const photo = body.url
      ? namedPhoto(ctx, viewer.id, body.url, 'medium')
      : file && sentPhoto(ctx, viewer.id, file);
    const asked = await photo;
    // Only its print can find an item that has no photo.
    const isRead = asked && (query.named || (await hasItemsWithoutPhoto(ctx.db, viewer.id)));
    const naming = isRead ? identify(ctx, viewer.id, { url: body.url, photo: asked }) : undefined;
    return findMatches(ctx, viewer.id, body, asked, naming);
  }),
  handle(scanRoutes.readBarcode, async ({ ctx, viewer, file }) => ({
    code: await readBarcode(ctx, viewer.id, await sentPhoto(ctx, viewer.id, file)),
  })),
  handle(namingRoutes.identify, async ({ ctx, viewer, body, file }) =>
    identify(ctx, viewer.id, { ...body, photo: file && (await sentPhoto(ctx, viewer.id, file)) }),
  ),
  handle(namingRoutes.add, ({ ctx, viewer, body }) => addPieces(ctx, viewer.id, body)),
  handle(namingRoutes.undo, async ({ ctx, viewer, body }) => ({
    kept: await takeBackPieces(ctx, viewer.id, body),
  })),
];
