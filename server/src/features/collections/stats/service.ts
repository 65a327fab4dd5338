import { BREAKDOWNS, type Stats } from '@vitrine/domain/collections/stats';
import type { Context } from '#platform/context.ts';
import { requireOwnCollection } from '../access.ts';
import { countLaterTwins, listGroups, sumSales } from './repository.ts';

const NOTHING = {
  items: 0,
  pieces: 0,
  paidCents: {},
  valueCents: {},
  gainCents: {},
  comparedPaidCents: {},
  itemsWith: { paid: 0, value: 0, both: 0 },
};

/** Of one collection or, without `collectionId`, of all that the owner has. */
export async function getStats(ctx: Context, ownerId: string, collectionId?: string): Promise<Stats> {
  if (collectionId) await requireOwnCollection(ctx, ownerId, collectionId);
  const place = { ownerId, collectionId, asOwner: true };
  const [groups, soldElsewhere, twins] = await Promise.all([
    listGroups(ctx.db, place),
    sumSales(ctx.db, place),
    countLaterTwins(ctx.db, place),
  ]);
  const by = BREAKDOWNS.map((name) => [name, groups.filter(({ breakdown }) => breakdown === name)]);
  const whole = groups.find(({ breakdown }) => breakdown === null) ?? NOTHING;
  return {
    ...whole,
    spares: whole.pieces - whole.items + twins,
    by: Object.fromEntries(by) as Stats['by'],
    soldElsewhere,
  };
}
