import { pick } from '@vitrine/domain/core/records';
import { placeHolds } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { newId } from '#platform/ids.ts';
import { takeFromBasket } from './basket_repository.ts';
import { listingsToKeep, passOnMarks, reactivateListings } from './ending_repository.ts';
import { endListings, holdOf } from './lifecycle.ts';
import type { NewListingRow } from './repository.ts';
import { announceChanges } from './rooms.ts';
import { storeListings } from './selling.ts';

const SAME_TERMS = [
  'itemId',
  'sellerId',
  'type',
  'priceCents',
  'shippingCents',
  'currency',
  'keepListed',
] as const;
const idOf = ({ id }: { id: string }): string => id;

/** Where the seller keeps an item listed, its next piece takes the sold listing's place and its savers. */
export async function sellListings(ctx: Context, ids: string[], buyerId: string): Promise<void> {
  await endListings(ctx, ids, 'sold');
  await takeFromBasket(ctx.db, buyerId, ids);
  const kept = await listingsToKeep(ctx.db, ids);
  if (kept.length === 0) return;
  const next = kept.map((sold): NewListingRow => ({
    ...pick(sold, SAME_TERMS),
    id: newId(),
    status: 'active',
    createdAt: ctx.clock.now(),
  }));
  await storeListings(ctx, next);
  await passOnMarks(ctx.db, kept.map(idOf), next.map(idOf), buyerId);
}

/** Brings back the listings that an accepted offer took over, once its deal has lapsed. */
export async function reopenListings(ctx: Context, ids: string[]): Promise<void> {
  await placeHolds(ctx.db, (await reactivateListings(ctx.db, ids)).map(holdOf));
  await announceChanges(ctx, ids);
}
