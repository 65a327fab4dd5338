import type { Page, PageQuery } from '@vitrine/domain/core/common';
import { BASKET_FULL, type Basket, type BasketSummary } from '@vitrine/domain/market/baskets';
import { MAX_PARCEL_LINES } from '@vitrine/domain/market/market_rules';
import { parcelPostage, sumOf } from '@vitrine/domain/market/postage';
import { userSummaryView } from '#features/accounts/public.ts';
import { getPerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, forbidden, notFound } from '#platform/http/errors.ts';
import { pageById } from '#platform/http/paging.ts';
import {
  basketListings,
  listBasketRows,
  putInBasket,
  sellersListings,
  takeFromBasket,
} from './basket_repository.ts';
import { requireGoodStanding } from './lifecycle.ts';
import { findShop } from './shop_repository.ts';
import { listingView } from './views.ts';

export function listBaskets(ctx: Context, userId: string, query: PageQuery): Promise<Page<BasketSummary>> {
  return pageById(
    query,
    (slice) => listBasketRows(ctx.db, userId, slice),
    (row) => ({ ...row, seller: userSummaryView(ctx, row.seller), currency: ctx.config.CURRENCY }),
  );
}

export async function getBasket(ctx: Context, userId: string, sellerId: string): Promise<Basket> {
  const seller = await getPerson(ctx, userId, sellerId);
  const picked = (await basketListings(ctx.db, userId, sellerId)).map((row) => listingView(ctx, userId, row));
  const { listings = [], gone = [] } = Object.groupBy(picked, ({ status, type, beingPurchased, orderId }) =>
    status === 'active' && type === 'buy_now' && (!beingPurchased || orderId) ? 'listings' : 'gone',
  );
  const itemCents = sumOf(listings, (listing) => listing.priceCents ?? 0);
  const shippingCents = parcelPostage(listings, (await findShop(ctx.db, sellerId)).furtherPieceCents);
  return {
    id: sellerId,
    seller,
    listings,
    gone,
    count: listings.length,
    itemCents,
    shippingCents,
    totalCents: itemCents + shippingCents,
    currency: ctx.config.CURRENCY,
  };
}

/** A basket holds nothing back from others: only checkout does. */
export function changeBasket(
  ctx: Context,
  userId: string,
  sellerId: string,
  { add = [], remove = [] }: { add?: string[]; remove?: string[] },
): Promise<Basket> {
  if (userId === sellerId) throw forbidden('own_listing', 'You cannot buy your own listing.');
  return transaction(ctx, async (ctx) => {
    await requireGoodStanding(ctx, userId);
    const added = await sellersListings(ctx.db, userId, sellerId, add);
    if (added.length < add.length) throw notFound('listing');
    if (added.some((listing) => listing.type === 'auction'))
      throw conflict('not_buy_now', 'An auction cannot go in a basket.');
    await putInBasket(ctx.db, userId, add);
    await takeFromBasket(ctx.db, userId, remove);
    const basket = await getBasket(ctx, userId, sellerId);
    if (add.length > 0 && basket.count + basket.gone.length > MAX_PARCEL_LINES)
      throw conflict('basket_full', BASKET_FULL);
    return basket;
  });
}
