import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import { suggestionReason, type SuggestedUser } from '@vitrine/domain/social/suggestions';
import { z } from 'zod';
import { personView } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { pageByKey } from '#platform/http/paging.ts';
import { listSuggestions, type SuggestionKey } from './suggestion_repository.ts';

export function suggestCollectors(
  ctx: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<SuggestedUser>> {
  return pageByKey(query, {
    key: z.tuple([z.int32(), Id]),
    fetch: (slice) => listSuggestions(ctx.db, viewerId, slice),
    keyOf: (row): SuggestionKey => [row.score, row.id],
    view: (row) => ({ ...personView(ctx, row), reason: suggestionReason(row) }),
  });
}
