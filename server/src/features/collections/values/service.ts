import type { ItemValue, PeriodQuery, Returns, WorthPoint } from '@vitrine/domain/collections/values';
import { dayAt, dayNumber, runningTotals, thinned } from '@vitrine/domain/collections/worth';
import type { Page, PageQuery } from '@vitrine/domain/core/common';
import { z } from 'zod';
import { DAY, MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { owned, requireOwnCollection } from '../access.ts';
import { findItem } from '../items/repository.ts';
import {
  listItemValues,
  listMovers,
  listWorthChanges,
  sumSalesResults,
  type Period,
  type ValueKey,
} from './repository.ts';

const Cursor = z.tuple([z.iso.date().refine((day) => day >= '0001'), z.int()]);

export async function getItemValues(
  ctx: Context,
  ownerId: string,
  id: string,
  query: PageQuery & { utcOffset: number },
): Promise<Page<ItemValue>> {
  owned(await findItem(ctx.db, { viewerId: ownerId }, id), ownerId, 'item');
  return pageByKey(query, {
    key: Cursor,
    fetch: (slice) => listItemValues(ctx.db, id, query.utcOffset, slice),
    keyOf: ({ on, position }): ValueKey => [on, position],
    view: (value) => value,
  });
}

async function periodOf(
  ctx: Context,
  ownerId: string,
  { collectionId, days, utcOffset }: PeriodQuery,
): Promise<Period & { today: string }> {
  if (collectionId) await requireOwnCollection(ctx, ownerId, collectionId);
  const today = dayAt(ctx.clock.after(utcOffset * MINUTE).getTime() / DAY);
  const since = days === undefined ? undefined : dayAt(dayNumber(today) - days);
  return { place: { ownerId, collectionId, asOwner: true }, utcOffset, today, since };
}

export async function getWorthHistory(
  ctx: Context,
  ownerId: string,
  query: PeriodQuery,
): Promise<Page<WorthPoint>> {
  const period = await periodOf(ctx, ownerId, query);
  const points = runningTotals(await listWorthChanges(ctx.db, period), period.today, period.since);
  return { items: thinned(points), nextCursor: null };
}

export async function getReturns(ctx: Context, ownerId: string, query: PeriodQuery): Promise<Returns> {
  const period = await periodOf(ctx, ownerId, query);
  const [movers, sales] = await Promise.all([listMovers(ctx.db, period), sumSalesResults(ctx.db, period)]);
  return { movers, sales };
}
