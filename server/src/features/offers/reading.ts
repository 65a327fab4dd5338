import type { Page, PageQuery } from '@vitrine/domain/core/common';
import type { Offer } from '@vitrine/domain/market/offers';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { pageById } from '#platform/http/paging.ts';
import { reviewOffersOf } from './ending.ts';
import { findOfferRows, listOfferRows } from './repository.ts';
import { offerView } from './views.ts';

/** Leaves out those to which the viewer is no party. */
export async function readOffers(ctx: Context, viewerId: string, ids: string[]): Promise<Offer[]> {
  return (await findOfferRows(ctx.db, viewerId, ids)).map((row) => offerView(ctx, row));
}

export async function readOffer(ctx: Context, viewerId: string, id: string): Promise<Offer> {
  return found((await readOffers(ctx, viewerId, [id]))[0], 'offer');
}

export async function getOffer(ctx: Context, viewerId: string, id: string): Promise<Offer> {
  await reviewOffersOf(ctx, viewerId);
  return readOffer(ctx, viewerId, id);
}

export async function listOffers(ctx: Context, viewerId: string, query: PageQuery): Promise<Page<Offer>> {
  await reviewOffersOf(ctx, viewerId);
  return pageById(
    query,
    (slice) => listOfferRows(ctx.db, viewerId, slice),
    (row) => offerView(ctx, row),
  );
}
