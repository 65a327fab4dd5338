import type { BulkResult, CombinePreview } from '@vitrine/domain/collections/bulk';
import { groupOf, numberLabel } from '@vitrine/domain/collections/item_fields';
import { conditionText } from '@vitrine/domain/collections/items';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { requireOwnCollection } from '../access.ts';
import { waitForTurn } from '../bulk/selection_repository.ts';
import { record } from '../undo/journal.ts';
import { lockLookalikes } from './joining.ts';
import { pairTwins, type Twins } from './pairing.ts';
import { lookalikesIn } from './repository.ts';

const SHOWN_GROUPS = 50;

const itemsIn = (groups: Twins[]): number => groups.reduce((sum, { joins }) => sum + joins.length + 1, 0);

export async function previewCombining(
  ctx: Context,
  ownerId: string,
  collectionId: string,
): Promise<CombinePreview> {
  await requireOwnCollection(ctx, ownerId, collectionId);
  const groups = await pairTwins(await lookalikesIn(ctx.db, collectionId));
  return {
    items: itemsIn(groups),
    into: groups.length,
    groups: groups.slice(0, SHOWN_GROUPS).map(({ survivor, joins }) => ({
      id: survivor.id,
      title: survivor.title,
      facts: [groupOf(survivor.details), numberLabel(survivor.details), conditionText(survivor)]
        .filter(Boolean)
        .join(' · '),
      items: joins.length + 1,
      pieces: survivor.quantity,
    })),
  };
}

export function combineItems(ctx: Context, ownerId: string, collectionId: string): Promise<BulkResult> {
  return transaction(ctx, async (ctx) => {
    await waitForTurn(ctx.db, ownerId);
    const { name } = await requireOwnCollection(ctx, ownerId, collectionId);
    const groups = await pairTwins(
      await lockLookalikes(ctx, ownerId, () => lookalikesIn(ctx.db, collectionId)),
    );
    return record(ctx, ownerId, {
      description: `Combined ${countOf(itemsIn(groups), 'item')} into ${formatCount(groups.length)} in ${name}`,
      changes: [],
      joins: groups.flatMap(({ joins }) => joins),
    });
  });
}
