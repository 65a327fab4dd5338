import { groupOf } from '@vitrine/domain/collections/item_fields';
import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import {
  MAX_COUNTED_SETS,
  suggestionReason,
  type SuggestedCollection,
  type SuggestedUser,
} from '@vitrine/domain/social/suggestions';
import { z } from 'zod';
import { collectionView, visibleCollections } from '#features/collections/public.ts';
import { personView } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { inOrder } from './discoverable_sql.ts';
import { listSetMatches, type SetMatch } from './set_repository.ts';
import { listSuggestions, type SuggestionKey } from './suggestion_repository.ts';

const SUGGESTED_COLLECTIONS = 12;

function setNames(matches: SetMatch[]): string[] {
  return [...new Set(matches.flatMap(({ name, details }) => name ?? groupOf(details ?? {}) ?? []))];
}

export async function suggestCollections(
  ctx: Context,
  viewerId: string,
): Promise<{ collections: SuggestedCollection[] }> {
  const matches = Map.groupBy(await listSetMatches(ctx.db, viewerId), (match) => match.collectionId);
  const mostInCommon = [...matches]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, SUGGESTED_COLLECTIONS);
  const ids = mostInCommon.map(([id]) => id);
  const rows = await inOrder(visibleCollections(ctx.db, { viewerId, listed: true }), 'collections.id', ids);
  const collections = rows.map((row) => {
    const shared = matches.get(row.id) ?? [];
    const reason = `Has ${setNames(shared)[0] ?? 'a set'}, which you ${shared[0]?.name ? 'track' : 'collect'}`;
    return { ...collectionView(ctx, row), reason };
  });
  return { collections };
}

export async function suggestCollectors(
  ctx: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<SuggestedUser>> {
  const matches = Map.groupBy(await listSetMatches(ctx.db, viewerId), (match) => match.ownerId);
  const sets = Object.fromEntries(
    [...matches].map(([id, theirs]) => [id, setNames(theirs).slice(0, MAX_COUNTED_SETS)]),
  );
  return pageByKey(query, {
    key: z.tuple([z.int32(), Id]),
    fetch: (slice) => listSuggestions(ctx.db, viewerId, sets, slice),
    keyOf: (row): SuggestionKey => [row.score, row.id],
    view: (row) => ({ ...personView(ctx, row), reason: suggestionReason(row) }),
  });
}
