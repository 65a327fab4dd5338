import { UNDO_HOURS, type UndoResult } from '@vitrine/domain/collections/bulk';
import { widens, type Audience } from '@vitrine/domain/collections/collections';
import { NO_CURRENCY } from '@vitrine/domain/core/money';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { ApiError, conflict } from '#platform/http/errors.ts';
import type { StoredCollection } from '../repository.ts';
import { oldestInTrash, restoreCollection } from '../trash/service.ts';
import type { Change, Fact, Facts } from '../bulk/facts.ts';
import { oldestUndoable } from './journal.ts';
import { lockAction, takeChanges } from './journal_repository.ts';
import { dropCarriedFollows } from '../merge/repository.ts';
import { revertPrices } from '../pricing/service.ts';
import { reverted } from './reverting.ts';
import { findRejoins, joinItems, partItems } from '../twins/joining.ts';
import { joinsOfAction } from '../twins/repository.ts';
import { factsOf, planRewrite, writeChanges } from '../bulk/rewriting.ts';
import { lockCollections, lockItems, selected, waitForTurn } from '../bulk/selection_repository.ts';
import { revertPockets } from '../pockets/placing.ts';
import { forgetLastValues } from '../values/recording_repository.ts';
import { noteUndoneRecounts, recountOf } from '../values/recounting.ts';

/** Items go back only to a collection that is still there, and that shows them to nobody new. */
function requireWayBack(then: Audience, now: StoredCollection | undefined): void {
  if (!now || now.trashedAt)
    throw conflict('collection_trashed', 'The collection that these items came from has been deleted.');
  if (widens(then.visibility, now.visibility))
    throw conflict(
      'audience_widened',
      `More people can see “${now.name}” now. Move the items back yourself.`,
    );
}

/** What goes back to the trash has a day left at least, so that an Undo never deletes for good. */
function withTimeLeft(ctx: Context, facts: Partial<Facts>): Partial<Facts> {
  if (!facts.trashedAt) return facts;
  const earliest = oldestInTrash(ctx).getTime() + DAY;
  return Date.parse(facts.trashedAt) < earliest ? { trashedAt: new Date(earliest).toISOString() } : facts;
}

function changesValue({ before: { private: was }, after: { private: is } }: Change): boolean {
  const worth = (facts: typeof was): unknown =>
    facts?.valueCents !== undefined && `${facts.valueCents} ${facts.currency}`;
  const onlyNamed = was?.valueCents === is?.valueCents && is?.currency === NO_CURRENCY;
  return worth(was) !== worth(is) && !onlyNamed;
}

async function revertChanges(
  ctx: Context,
  changes: Change[],
  destinations: StoredCollection[],
): Promise<Change[]> {
  const byId = new Map(changes.map((change) => [change.id, change]));
  const back = await planRewrite(ctx, [...byId.keys()], {
    reads: Object.keys(changes[0]?.after ?? {}) as Fact[],
    doing: 'undo this',
    destinations,
    next(item) {
      const { before = {}, after = {} } = byId.get(item.id) ?? {};
      return reverted([withTimeLeft(ctx, before), after, factsOf(item, after)]);
    },
  });
  await forgetLastValues(
    ctx.db,
    back.filter(changesValue).map(({ id }) => id),
  );
  await writeChanges(ctx, back);
  await noteUndoneRecounts(ctx, back.map(recountOf));
  return back;
}

export function undoAction(ctx: Context, ownerId: string, id: string): Promise<UndoResult> {
  return transaction(ctx, async (ctx) => {
    await waitForTurn(ctx.db, ownerId);
    const action = await lockAction(ctx.db, ownerId, id, oldestUndoable(ctx));
    if (!action)
      throw new ApiError(
        404,
        'not_found',
        `Only your changes of the last ${UNDO_HOURS} hours can be undone.`,
      );
    if (action.undone) throw conflict('already_undone', 'This has been undone already.');
    const changes = await takeChanges(ctx.db, id);
    if (action.pockets) return revertPockets(ctx, ownerId, action.pockets);
    const joins = await joinsOfAction(ctx.db, id);
    const itemIds = [...changes.map((change) => change.id), ...joins.map(({ itemId }) => itemId)];
    const { collectionIds } = await lockItems(ctx.db, selected(ctx.db, ownerId, { ids: itemIds }));
    if (changes.some(({ listing }) => listing)) return revertPrices(ctx, changes);
    const involved = [...collectionIds, ...action.sources.map((source) => source.id)];
    let collections = await lockCollections(ctx.db, ownerId, involved);
    if (action.merge) {
      await restoreCollection(ctx, ownerId, action.merge.sourceId);
      await dropCarriedFollows(ctx.db, action.merge);
      collections = await lockCollections(ctx.db, ownerId, involved);
    }
    const byId = new Map(collections.map((collection) => [collection.id, collection]));
    for (const source of action.sources) requireWayBack(source, byId.get(source.id));
    const parted = await partItems(ctx, ownerId, id);
    const back = await revertChanges(ctx, changes, collections);
    if (action.sources.length > 0) await joinItems(ctx, ownerId, await findRejoins(ctx, ownerId, back), null);
    const [undone, all] = changes.length > 0 ? [back, changes] : [parted, joins];
    return { count: undone.length, kept: all.length - undone.length };
  });
}
