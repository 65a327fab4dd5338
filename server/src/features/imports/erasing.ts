import { fileStore } from '#adapters/file_store.ts';
import type { Context } from '#platform/context.ts';
import { dropQuotes, listWaitingUpdates } from './erasing_repository.ts';
import { csvLines } from './exporting/csv.ts';
import { skippedKey } from './file_keys.ts';
import { BOM } from './own_format.ts';
import { SKIPPED_HEADERS } from './planning/tally.ts';
import { removeImports } from './service.ts';

/** Any cell that an import has kept may be an erased item's. Counts, row numbers and reasons stay. */
export async function forgetCells(ctx: Context, ownerId: string): Promise<void> {
  for (const id of await listWaitingUpdates(ctx.db, ownerId)) await removeImports(ctx, { id });
  for (const { id, preview } of await dropQuotes(ctx.db, ownerId)) {
    const lines = [SKIPPED_HEADERS, ...preview.skipped.map(({ row, reason }) => [row, reason])];
    await fileStore(ctx).put(skippedKey(id), Buffer.from(BOM + csvLines(lines)));
  }
}
