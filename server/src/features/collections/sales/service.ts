import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { SaleFacts, type NewSale, type Sale } from '@vitrine/domain/collections/sales';
import { countOf } from '@vitrine/domain/core/wording';
import { z } from 'zod';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found, invalidField } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { owned } from '../access.ts';
import { requireHeldToStay } from '../holds.ts';
import { findItem, updateItem, type ItemRow } from '../items/repository.ts';
import { lockOwnItem } from '../items/service.ts';
import { deleteSale, findOwnSale, insertSales, listSales, type SaleKey } from './repository.ts';

const dayOf = (time: number): string => new Date(time).toISOString().slice(0, 10);

function requirePieces(item: ItemRow, quantity: number): void {
  if (quantity <= item.quantity) return;
  const message =
    item.quantity === 0 ? 'This item is sold out.' : `You have only ${countOf(item.quantity, 'piece')}.`;
  throw conflict('not_enough_pieces', message, { fields: { quantity: message } });
}

export function recordSale(ctx: Context, ownerId: string, itemId: string, input: NewSale): Promise<Sale> {
  return transaction(ctx, async (ctx) => {
    const item = await lockOwnItem(ctx, ownerId, itemId);
    const now = ctx.clock.now();
    const {
      kind = 'sold',
      quantity = 1,
      soldOn = dayOf(now.getTime()),
      priceCents = null,
      note = '',
    } = input;
    // East of Greenwich, today may be the server's tomorrow.
    if (soldOn > dayOf(now.getTime() + DAY)) throw invalidField('soldOn', 'That date is still to come.');
    requirePieces(item, quantity);
    await requireHeldToStay(ctx.db, item, item.quantity - quantity);
    const currency =
      priceCents === null ? null : (input.currency ?? item.private.currency ?? ctx.config.CURRENCY);
    const sale = { id: newId(), itemId, kind, quantity, soldOn, priceCents, currency, note };
    await insertSales(ctx.db, [{ ...sale, createdAt: now }]);
    await updateItem(ctx.db, itemId, { quantity: item.quantity - quantity, updatedAt: now });
    return { ...sale, inMarketplace: false };
  });
}

export function undoSale(ctx: Context, ownerId: string, id: string): Promise<void> {
  return transaction(ctx, async (ctx) => {
    const { itemId } = found(await findOwnSale(ctx.db, ownerId, id), 'sale');
    const item = await lockOwnItem(ctx, ownerId, itemId);
    const quantity = item.quantity + found(await deleteSale(ctx.db, id), 'sale').quantity;
    if (quantity > ITEM_LIMITS.quantity)
      throw conflict('too_many_pieces', `An item holds at most ${countOf(ITEM_LIMITS.quantity, 'piece')}.`);
    await updateItem(ctx.db, itemId, { quantity, updatedAt: ctx.clock.now() });
  });
}

export async function getSales(
  ctx: Context,
  ownerId: string,
  itemId: string,
  query: PageQuery,
): Promise<Page<Sale>> {
  const item = owned(await findItem(ctx.db, { viewerId: ownerId }, itemId), ownerId, 'item');
  return pageByKey(query, {
    key: z.tuple([SaleFacts.shape.soldOn, Id]),
    fetch: (slice) => listSales(ctx.db, item, slice),
    keyOf: (sale): SaleKey => [sale.soldOn, sale.id],
    view: (sale) => sale,
  });
}
