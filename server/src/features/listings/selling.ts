import {
  ListingTerms,
  type Listing,
  type ListingChanges,
  type ManyListed,
  type ManyListings,
  type NewListing,
} from '@vitrine/domain/market/listings';
import { amountText } from '@vitrine/domain/core/money';
import { lowestPrice } from '@vitrine/domain/market/processor_rules';
import { placeHolds, lockItemsForSale, owned, type ItemRow } from '#features/collections/public.ts';
import { requireChargeable, requirePayouts } from '#features/payouts/public.ts';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, forbidden, found, invalidInput, notFound, type ApiError } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { forgetEndingAlerts } from './auction_repository.ts';
import { endListings, holdOf, requireGoodStanding } from './lifecycle.ts';
import {
  deleteListing,
  insertListings,
  lockVisibleListing,
  updateListing,
  type NewListingRow,
  type StoredListing,
} from './repository.ts';
import { announceChange } from './rooms.ts';
import { getListing } from './service.ts';

/** Such as "a photo and a condition". Empty when it lacks nothing. */
export function lacksToSell({ photoIds, condition }: Pick<ItemRow, 'photoIds' | 'condition'>): string {
  return [photoIds.length === 0 && 'a photo', !condition && 'a condition'].filter(Boolean).join(' and ');
}

/** Why the item cannot go on sale, if it cannot. */
function obstacle(item: ItemRow): ApiError | undefined {
  if (item.mode !== 'for_sale')
    return conflict('not_for_sale', 'Only items in a For Sale collection can be listed.');
  if (item.listing) return conflict('already_listed', 'This item is already listed.');
  if (item.quantity === 0) return conflict('sold_out', 'This item is sold out.');
  if (item.quantity === item.heldPieces)
    return conflict('promised', 'This item is promised in an accepted offer.');
  const lacks = lacksToSell(item);
  return lacks ? conflict('incomplete_item', `This item needs ${lacks}.`) : undefined;
}

async function requireSeller(ctx: Context, sellerId: string): Promise<void> {
  await requireGoodStanding(ctx, sellerId);
  await requirePayouts(ctx, sellerId);
}

async function requireListable(
  ctx: Context,
  sellerId: string,
  itemId: string,
  asDraft: boolean,
): Promise<void> {
  const [item] = await lockItemsForSale(ctx.db, sellerId, [itemId]);
  const refusal = obstacle(owned(item, sellerId, 'item'));
  if (refusal && (!asDraft || refusal.body.code === 'not_for_sale')) throw refusal;
}

function requirePayable(ctx: Context, terms: ListingTerms): void {
  if (terms.type === 'buy_now') requireChargeable(ctx, 'priceCents', terms.priceCents);
  else requireChargeable(ctx, 'startBidCents', terms.startBidCents);
}

function askingProblem(
  priceCents: number | null,
  shippingCents: number,
  currency: string,
): string | undefined {
  if (priceCents === null) return 'This item needs an asking price.';
  const lowest = lowestPrice(currency);
  if (priceCents < lowest) return `The lowest price is ${amountText(lowest)}.`;
  return ListingTerms.safeParse({ type: 'buy_now', priceCents, shippingCents }).error?.issues[0]?.message;
}

type TermColumns = Pick<
  StoredListing,
  | 'type'
  | 'priceCents'
  | 'startBidCents'
  | 'reserveCents'
  | 'durationDays'
  | 'shippingCents'
  | 'endsAt'
  | 'status'
  | 'createdAt'
>;

function termColumns(terms: ListingTerms, draft: boolean, createdAt: Date): TermColumns {
  const auction = terms.type === 'auction' ? terms : undefined;
  return {
    type: terms.type,
    priceCents: terms.type === 'buy_now' ? terms.priceCents : null,
    startBidCents: auction?.startBidCents ?? null,
    reserveCents: auction?.reserveCents ?? null,
    durationDays: auction?.durationDays ?? null,
    shippingCents: terms.shippingCents,
    endsAt: auction && !draft ? new Date(createdAt.getTime() + auction.durationDays * DAY) : null,
    status: draft ? 'draft' : 'active',
    createdAt,
  };
}

function newRow(
  ctx: Context,
  sellerId: string,
  { itemId, draft = false, keepListed = false, ...terms }: NewListing,
): NewListingRow {
  return {
    id: newId(),
    itemId,
    sellerId,
    keepListed,
    currency: ctx.config.CURRENCY,
    ...termColumns(terms, draft, ctx.clock.now()),
  };
}

export async function storeListings(ctx: Context, rows: NewListingRow[]): Promise<void> {
  await insertListings(ctx.db, rows);
  const active = rows.filter((row) => row.status === 'active');
  await placeHolds(ctx.db, active.map(holdOf));
}

export function createListing(ctx: Context, sellerId: string, input: NewListing): Promise<Listing> {
  return transaction(ctx, async (ctx) => {
    await requireSeller(ctx, sellerId);
    await requireListable(ctx, sellerId, input.itemId, input.draft ?? false);
    requirePayable(ctx, input);
    const row = newRow(ctx, sellerId, input);
    await storeListings(ctx, [row]);
    return getListing(ctx, sellerId, row.id);
  });
}

export function listAtAskingPrices(
  ctx: Context,
  sellerId: string,
  { itemIds, shippingCents, keepListed, preview }: ManyListings,
): Promise<ManyListed> {
  return transaction(ctx, async (ctx) => {
    await requireSeller(ctx, sellerId);
    const items = await lockItemsForSale(ctx.db, sellerId, itemIds);
    if (items.length < new Set(itemIds).size) throw notFound('item');
    const result: ManyListed = { listed: [], skipped: [] };
    for (const item of items) {
      const { id: itemId, title, askingPriceCents: priceCents } = owned(item, sellerId, 'item');
      const reason = obstacle(item)?.message ?? askingProblem(priceCents, shippingCents, ctx.config.CURRENCY);
      if (reason) result.skipped.push({ itemId, title, reason });
      else if (priceCents !== null) result.listed.push({ itemId, title, priceCents });
    }
    const rows = result.listed.map(({ itemId, priceCents }) =>
      newRow(ctx, sellerId, { itemId, type: 'buy_now', priceCents, shippingCents, keepListed }),
    );
    if (!preview && rows.length > 0) await storeListings(ctx, rows);
    return result;
  });
}

async function lockChangeable(ctx: Context, sellerId: string, id: string): Promise<StoredListing> {
  const listing = found(await lockVisibleListing(ctx.db, sellerId, id), 'listing');
  if (listing.sellerId !== sellerId) throw forbidden('not_owner', 'Only its seller can change this listing.');
  const isOpen = listing.status === 'draft' || listing.status === 'active';
  if (!isOpen || (listing.endsAt && listing.endsAt <= ctx.clock.now()))
    throw conflict('listing_ended', 'This listing has ended.');
  if (listing.bidCount > 0) throw conflict('has_bids', 'A listing with bids cannot be changed or cancelled.');
  if (listing.beingPurchased) throw conflict('being_purchased', 'Someone is buying this item right now.');
  return listing;
}

export function editListing(
  ctx: Context,
  sellerId: string,
  id: string,
  changes: ListingChanges,
): Promise<Listing> {
  return transaction(ctx, async (ctx) => {
    const current = await lockChangeable(ctx, sellerId, id);
    const wasDraft = current.status === 'draft';
    const draft = changes.draft ?? wasDraft;
    if (draft && !wasDraft)
      throw conflict('already_listed', 'An active listing cannot become a draft. Cancel it instead.');
    const terms = ListingTerms.safeParse({ ...current, ...changes });
    if (!terms.success) throw invalidInput(terms.error);
    requirePayable(ctx, terms.data);
    if (wasDraft && !draft) {
      await requireSeller(ctx, sellerId);
      await requireListable(ctx, sellerId, current.itemId, false);
      await placeHolds(ctx.db, [holdOf(current)]);
    }
    // A new type or duration starts the listing afresh; new prices leave its end where it is.
    const restarts =
      wasDraft ||
      terms.data.type !== current.type ||
      (terms.data.type === 'auction' && terms.data.durationDays !== current.durationDays);
    await updateListing(ctx.db, id, {
      ...termColumns(terms.data, draft, restarts ? ctx.clock.now() : current.createdAt),
      keepListed: changes.keepListed,
    });
    if (restarts) await forgetEndingAlerts(ctx.db, id);
    await announceChange(ctx, id);
    return getListing(ctx, sellerId, id);
  });
}

export function cancelListing(ctx: Context, sellerId: string, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    const listing = await lockChangeable(ctx, sellerId, id);
    await (listing.status === 'draft' ? deleteListing(ctx.db, id) : endListings(ctx, [id], 'cancelled'));
  });
}
