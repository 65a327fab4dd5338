import type { BulkResult, UndoResult } from '@vitrine/domain/collections/bulk';
import { newPrice, ruleText, shownPrice, type NewPrice } from '@vitrine/domain/collections/price_rules';
import {
  PREVIEWED_PRICES,
  PriceException,
  type PricePreview,
  type Pricing,
} from '@vitrine/domain/collections/pricing';
import { countOf } from '@vitrine/domain/core/wording';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { runHook } from '#platform/hooks.ts';
import { requireOwnCollection } from '../access.ts';
import type { Change } from '../bulk/facts.ts';
import { writeChanges } from '../bulk/rewriting.ts';
import { lockLiveItems } from '../bulk/selection.ts';
import { selected } from '../bulk/selection_repository.ts';
import { record } from '../undo/journal.ts';
import { itemsRepriced } from './hooks.ts';
import { lockListingsOf, readPrices, type PricedItem } from './repository.ts';

type Planned = NewPrice & { item: PricedItem };

const plan = (ctx: Context, items: PricedItem[], pricing: Pricing): Planned[] =>
  items.map((item) => ({ item, ...newPrice(item, pricing, ctx.config.CURRENCY) }));

/** Nothing, where the prices are these already. */
function changeOf(
  { id, askingCents, listing }: PricedItem,
  asking: number | null,
  buyNow?: number,
): Change[] {
  const change: Change = {
    id,
    before: { askingPriceCents: askingCents },
    after: { askingPriceCents: asking },
  };
  if (buyNow && listing?.priceCents && listing.priceCents !== buyNow)
    change.listing = { id: listing.id, beforeCents: listing.priceCents, afterCents: buyNow };
  return change.listing || asking !== askingCents ? [change] : [];
}

const plannedChange = ({ item, cents, listingFollows }: Planned): Change[] =>
  cents === undefined ? [] : changeOf(item, cents, listingFollows ? cents : undefined);

const countListings = (changes: readonly Change[]): number => changes.filter(({ listing }) => listing).length;

async function lockPrices(ctx: Context, lockedIds: string[]): Promise<PricedItem[]> {
  await lockListingsOf(ctx.db, lockedIds);
  return readPrices(ctx.db, lockedIds);
}

async function writePrices(ctx: Context, changes: readonly Change[]): Promise<void> {
  await writeChanges(ctx, changes);
  const prices = changes.flatMap(({ listing }) =>
    listing ? { listingId: listing.id, priceCents: listing.afterCents } : [],
  );
  if (prices.length > 0) await runHook(ctx, itemsRepriced, { prices });
}

export async function previewPrices(ctx: Context, ownerId: string, pricing: Pricing): Promise<PricePreview> {
  if (pricing.matching?.collectionId) await requireOwnCollection(ctx, ownerId, pricing.matching.collectionId);
  const planned = plan(ctx, await readPrices(ctx.db, selected(ctx.db, ownerId, pricing)), pricing);
  const changing = planned
    .filter((one) => plannedChange(one).length > 0)
    .map(({ item, cents = 0, listingFollows }) => ({
      ...item,
      beforeCents: listingFollows ? shownPrice(item) : item.askingCents,
      afterCents: cents,
    }));
  const total = (price: 'beforeCents' | 'afterCents'): number =>
    changing.reduce((sum, item) => sum + (item[price] ?? 0), 0);
  return {
    count: changing.length,
    listings: countListings(planned.flatMap(plannedChange)),
    beforeCents: total('beforeCents'),
    afterCents: total('afterCents'),
    items: changing.slice(0, PREVIEWED_PRICES),
    exceptions: PriceException.options.flatMap((reason) => {
      const titles = planned.filter(({ exception }) => exception === reason).map(({ item }) => item.title);
      return titles.length > 0 ? { reason, count: titles.length, titles: titles.slice(0, 3) } : [];
    }),
  };
}

export function applyPrices(ctx: Context, ownerId: string, pricing: Pricing): Promise<BulkResult> {
  return transaction(ctx, async (ctx) => {
    const { ids } = await lockLiveItems(ctx, ownerId, pricing);
    const items = await lockPrices(ctx, ids);
    const changes = plan(ctx, items, pricing).flatMap(plannedChange);
    await writePrices(ctx, changes);
    const listings = countListings(changes);
    const only = changes.length === 1 && items.find(({ id }) => id === changes[0]?.id);
    const priced = [
      only ? `“${only.title}”` : countOf(changes.length, 'item'),
      listings > 0 && countOf(listings, 'listing'),
    ];
    const description = `Priced ${priced.filter(Boolean).join(' and ')} ${ruleText(pricing, ctx.config.CURRENCY)}`;
    return record(ctx, ownerId, { changes, description });
  });
}

/** For locked items. A price that was changed again stays, and so does that of a listing which is being purchased. */
export async function revertPrices(ctx: Context, done: readonly Change[]): Promise<UndoResult> {
  const items = new Map(
    (
      await lockPrices(
        ctx,
        done.map(({ id }) => id),
      )
    ).map((item) => [item.id, item]),
  );
  let count = 0;
  const changes = done.flatMap(({ id, before, after, listing }) => {
    const item = items.get(id);
    if (!item) return [];
    const askingGoesBack = item.askingCents === after.askingPriceCents;
    // It may be a new listing by now, that took a sold one's place and its price.
    const listingGoesBack =
      listing && item.listing?.priceCents === listing.afterCents && !item.listing.beingPurchased;
    if (askingGoesBack && (listingGoesBack || !listing || !item.listing)) count++;
    const asking = askingGoesBack ? (before.askingPriceCents ?? null) : item.askingCents;
    return changeOf(item, asking, listingGoesBack ? listing.beforeCents : undefined);
  });
  await writePrices(ctx, changes);
  return { count, kept: done.length - count };
}
