import { Id, type Page } from '@vitrine/domain/core/common';
import type { UserSummary } from '@vitrine/domain/core/accounts';
import {
  WANT_LIMITS,
  type Matched,
  type MatchQuery,
  type SellerMatch,
  type WanterMatch,
} from '@vitrine/domain/market/wants';
import { z } from 'zod';
import { userSummaryView } from '#features/accounts/public.ts';
import { openSheet } from '#features/checklists/public.ts';
import { itemView } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { pageByKey } from '#platform/http/paging.ts';
import {
  countMatches,
  findMatchedItems,
  listMatches,
  missingFrom,
  soldByOthers,
  wantedByOthers,
  type MatchKey,
  type MatchRow,
  type Pairs,
} from './match_repository.ts';

async function pageOfMatches(
  ctx: Context,
  viewerId: string,
  query: MatchQuery,
  [pairs, otherWay]: [Pairs, Pairs],
): Promise<Page<Matched & { person: UserSummary }>> {
  const { items: rows, nextCursor } = await pageByKey(query, {
    key: z.tuple([z.int32(), z.int(), Id]),
    fetch: (slice) => listMatches(ctx.db, pairs, query.userId, slice),
    keyOf: ({ count, totalCents, person }): MatchKey => [count, totalCents, person.id],
    view: (row) => row,
  });
  if (rows.length === 0) return { items: [], nextCursor };

  const shownIds = ({ picks }: MatchRow): string[] =>
    picks.slice(0, query.userId ? undefined : WANT_LIMITS.shownItems).map(({ itemId }) => itemId);
  const [shown, inReturn] = await Promise.all([
    findMatchedItems(ctx.db, viewerId, rows.flatMap(shownIds)),
    countMatches(
      ctx.db,
      otherWay,
      rows.map(({ person }) => person.id),
    ),
  ]);
  const byId = new Map(shown.map((row) => [row.id, itemView(ctx, null, row)]));
  const items = rows.map((row) => ({
    ...row,
    person: userSummaryView(ctx, row.person),
    items: shownIds(row).flatMap((id) => byId.get(id) ?? []),
    inReturn: inReturn.get(row.person.id) ?? 0,
  }));
  return { items, nextCursor };
}

export async function listSellers(
  ctx: Context,
  viewerId: string,
  query: MatchQuery,
): Promise<Page<SellerMatch>> {
  const { checklistId, variants } = query;
  const sought = checklistId
    ? missingFrom(await openSheet(ctx, viewerId, checklistId, { variants }))
    : soldByOthers(viewerId);
  const page = await pageOfMatches(ctx, viewerId, query, [sought, wantedByOthers(viewerId)]);
  return { ...page, items: page.items.map(({ person, ...match }) => ({ ...match, seller: person })) };
}

export async function listWanters(
  ctx: Context,
  viewerId: string,
  query: MatchQuery,
): Promise<Page<WanterMatch>> {
  const page = await pageOfMatches(ctx, viewerId, query, [wantedByOthers(viewerId), soldByOthers(viewerId)]);
  return { ...page, items: page.items.map(({ person, ...match }) => ({ ...match, collector: person })) };
}
