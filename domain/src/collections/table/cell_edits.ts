import { z } from 'zod';
import { Id } from '../../core/common.ts';
import { defineRoutes } from '../../core/route.ts';
import { BulkChanges, BulkResult, MAX_BULK_IDS } from '../bulk.ts';
import { ItemChanges } from '../items.ts';

export const CellChanges = BulkChanges.safeExtend({ title: ItemChanges.shape.title });
export type CellChanges = z.output<typeof CellChanges>;

const idsIn = (edits: readonly { ids: string[] }[]): string[] => edits.flatMap(({ ids }) => ids);

export const CellEdits = z
  .array(z.object({ ids: z.array(Id).min(1).max(MAX_BULK_IDS), changes: CellChanges }))
  .min(1)
  .max(MAX_BULK_IDS)
  .refine((edits) => idsIn(edits).length <= MAX_BULK_IDS, `Change at most ${MAX_BULK_IDS} rows at a time.`)
  .refine((edits) => new Set(idsIn(edits)).size === idsIn(edits).length, 'Name each item once.');
export type CellEdits = z.output<typeof CellEdits>;

export const tableRoutes = defineRoutes('collections', {
  editCells: {
    method: 'POST',
    path: '/items/bulk/edits',
    summary: 'Give many items each their own changes, all or nothing',
    access: 'member',
    lengthy: true,
    body: z.object({ edits: CellEdits }),
    response: BulkResult,
  },
});
