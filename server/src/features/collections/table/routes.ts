import { tableRoutes } from '@vitrine/domain/collections/table/cell_edits';
import { handle } from '#platform/http/handler.ts';
import { editCells } from './service.ts';

export const routes = [
  handle(tableRoutes.editCells, ({ ctx, viewer, body }) => editCells(ctx, viewer.id, body.edits)),
];
