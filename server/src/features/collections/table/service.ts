import type { BulkResult } from '@vitrine/domain/collections/bulk';
import { changedFieldLabels } from '@vitrine/domain/collections/bulk_fields';
import { FACTS } from '@vitrine/domain/collections/item_facts';
import type { CellChanges, CellEdits } from '@vitrine/domain/collections/table/cell_edits';
import { keysOf, pick } from '@vitrine/domain/core/records';
import { countOf } from '@vitrine/domain/core/wording';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { edited } from '../bulk/edits.ts';
import { rewriteItems } from '../bulk/rewriting.ts';
import { lockLiveItems } from '../bulk/selection.ts';
import { record } from '../undo/journal.ts';

const labelsOf = ({ title, ...changes }: CellChanges): string[] => [
  ...(title ? [FACTS.title.label] : []),
  ...changedFieldLabels(changes),
];

export function editCells(ctx: Context, ownerId: string, edits: CellEdits): Promise<BulkResult> {
  const byId = new Map(edits.flatMap(({ ids, changes }) => ids.map((id) => [id, changes])));
  const reads = [...new Set(edits.flatMap(({ changes }) => keysOf(changes)))];
  const labels = new Set(edits.flatMap(({ changes }) => labelsOf(changes)));
  return transaction(ctx, async (ctx) => {
    const { ids } = await lockLiveItems(ctx, ownerId, { ids: [...byId.keys()] });
    let lastTitle = '';
    const changes = await rewriteItems(ctx, ids, {
      reads,
      doing: 'change what buyers see',
      next(item) {
        const { title, ...rest } = byId.get(item.id) ?? {};
        lastTitle = item.title;
        return { ...pick(item, reads), ...edited(item, rest, ctx.config.CURRENCY), ...(title && { title }) };
      },
    });
    const fields = labels.size > 3 ? countOf(labels.size, 'field') : [...labels].join(', ');
    const items = ids.length === 1 ? `“${lastTitle}”` : countOf(changes.length, 'item');
    return record(ctx, ownerId, { changes, description: `Changed ${fields} on ${items}` });
  });
}
