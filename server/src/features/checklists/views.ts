import type { Checklist, Entry } from '@vitrine/domain/checklists/checklists';
import { userSummaryView } from '#features/accounts/public.ts';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { EntryRow } from './entry_repository.ts';
import type { Owned } from './progress_repository.ts';
import type { ChecklistRow } from './repository.ts';

export function checklistView(ctx: Context, row: ChecklistRow, owned?: Owned): Checklist {
  const { id, name, category, game, code, year, aliases, shared, trackerCount, tracked, spellings } = row;
  return {
    ...{ id, name, category, game, code, year, aliases, shared, trackerCount, tracked, spellings },
    total: row.numberCount,
    owned: owned?.numbers ?? 0,
    withVariants: { total: row.entryCount, owned: owned?.entries ?? 0 },
    maker: row.maker && userSummaryView(ctx, row.maker),
    updateWaiting: row.latest > row.revision,
  };
}

export function entryView(ctx: Context, { item, ...entry }: EntryRow): Entry {
  return { ...entry, item: item && { ...item, photoUrl: item.photo && mediaUrl(ctx, item.photo) } };
}
