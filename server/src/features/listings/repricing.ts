import { itemsRepriced } from '#features/collections/public.ts';
import { on } from '#platform/hooks.ts';
import { setPrices } from './price_repository.ts';
import { announceChanges } from './rooms.ts';

export const followItemPrices = on(itemsRepriced, async (ctx, { prices }) => {
  await setPrices(ctx.db, prices);
  await announceChanges(
    ctx,
    prices.map(({ listingId }) => listingId),
  );
});
