import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import { countOf } from '@vitrine/domain/core/wording';
import {
  WANT_LIMITS,
  type NewWant,
  type PublicWant,
  type Want,
  type WantTerms,
} from '@vitrine/domain/market/wants';
import { z } from 'zod';
import { getAccount } from '#features/accounts/public.ts';
import { entriesOf, listUnwantedEntries, openSheet } from '#features/checklists/public.ts';
import { getItem } from '#features/collections/public.ts';
import { requireVisiblePerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { conflict, found, notFound } from '#platform/http/errors.ts';
import { pageByKey } from '#platform/http/paging.ts';
import * as wants from './repository.ts';
import { rowOfEntry, rowsOfTyped } from './rows.ts';
import type { NewWantRow } from './tables.ts';

function wantView({ sortKey, ...row }: wants.WantRow): Want {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

function saveWants(ctx: Context, userId: string, rows: readonly NewWantRow[]): Promise<string[]> {
  return transaction(ctx, async (ctx) => {
    const ids = await wants.insertWants(ctx.db, userId, rows, ctx.clock.now());
    await refuseTooMany(ctx, userId);
    return ids;
  });
}

async function refuseTooMany(ctx: Context, userId: string): Promise<void> {
  if ((await wants.countOpenWants(ctx.db, userId)) > WANT_LIMITS.open)
    throw conflict('too_many', `You can have ${countOf(WANT_LIMITS.open, 'want')}. Remove some first.`);
}

async function saveWant(ctx: Context, userId: string, row: NewWantRow, terms: WantTerms): Promise<Want> {
  await saveWants(ctx, userId, [row]);
  return wantView(found(await wants.updateTerms(ctx.db, { userId, identity: row.identity }, terms), 'want'));
}

/** Passes over what is already wanted. Resolves to the ids of the rest. */
export async function addWants(ctx: Context, userId: string, typed: readonly NewWant[]): Promise<string[]> {
  return saveWants(ctx, userId, await rowsOfTyped(ctx, userId, typed));
}

export async function addWant(ctx: Context, userId: string, typed: NewWant): Promise<Want> {
  const [row] = await rowsOfTyped(ctx, userId, [typed]);
  return saveWant(ctx, userId, found(row, 'want'), typed);
}

export async function wantEntry(
  ctx: Context,
  userId: string,
  checklistId: string,
  { entryId, variants, ...terms }: WantTerms & { entryId: string; variants?: boolean },
): Promise<Want> {
  const { list } = await openSheet(ctx, userId, checklistId, {});
  const [entry] = await entriesOf(ctx.db, userId, [checklistId], entryId);
  return saveWant(ctx, userId, rowOfEntry(list, found(entry, 'entry'), variants, terms), terms);
}

export async function wantMissing(
  ctx: Context,
  userId: string,
  checklistId: string,
  variants?: boolean,
): Promise<string[]> {
  const sheet = await openSheet(ctx, userId, checklistId, { show: 'missing', variants });
  const missing = await listUnwantedEntries(ctx.db, sheet);
  return saveWants(
    ctx,
    userId,
    missing.map((entry) => rowOfEntry(sheet.list, entry, variants)),
  );
}

export async function editWant(ctx: Context, userId: string, id: string, terms: WantTerms): Promise<Want> {
  return wantView(found(await wants.updateTerms(ctx.db, { userId, id }, terms), 'want'));
}

export async function removeWant(ctx: Context, userId: string, id: string): Promise<void> {
  if ((await wants.deleteWants(ctx.db, userId, [id])) === 0) throw notFound('want');
}

export async function removeWants(ctx: Context, userId: string, ids: readonly string[]): Promise<void> {
  await wants.deleteWants(ctx.db, userId, ids);
}

export async function reopenWants(ctx: Context, userId: string, ids: readonly string[]): Promise<void> {
  await wants.reopenWants(ctx.db, userId, ids);
  await refuseTooMany(ctx, userId);
}

export function listWants(
  ctx: Context,
  userId: string,
  state: 'open' | 'closed',
  query: PageQuery,
): Promise<Page<Want>> {
  return pageByKey(query, {
    key: z.tuple([z.string(), Id]),
    fetch: (slice) => wants.listWants(ctx.db, userId, state, slice),
    keyOf: ({ sortKey, id }): wants.WantKey => [sortKey, id],
    view: wantView,
  });
}

export async function listAllWants(ctx: Context, userId: string): Promise<Want[]> {
  return (await listWants(ctx, userId, 'open', { limit: WANT_LIMITS.open })).items;
}

/** Undefined unless their owner shows them. */
export async function publicWantsOf(
  ctx: Context,
  viewerId: string | null,
  userId: string,
  query: PageQuery,
): Promise<Page<PublicWant> | undefined> {
  await requireVisiblePerson(ctx, viewerId, userId);
  if (!(await getAccount(ctx, userId)).wantsPublic) return undefined;
  const page = await listWants(ctx, userId, 'open', query);
  return { ...page, items: page.items.map(({ maxCents, note, ...shown }) => shown) };
}

export async function wantsOfItem(
  ctx: Context,
  viewerId: string,
  itemId: string,
  key?: string,
): Promise<{ mine: Want | null; others: number }> {
  await getItem(ctx, { viewerId, key }, itemId);
  const mine = await wants.findWantMetBy(ctx.db, viewerId, itemId);
  return {
    mine: mine ? wantView(mine) : null,
    others: await wants.countPublicWanters(ctx.db, viewerId, itemId),
  };
}
