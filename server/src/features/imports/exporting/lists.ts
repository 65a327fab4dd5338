import type { ShowQuery } from '@vitrine/domain/checklists/routes';
import { CONDITION_LABELS } from '@vitrine/domain/collections/conditions';
import { groupOf, numberOf } from '@vitrine/domain/collections/item_fields';
import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { amountText } from '@vitrine/domain/core/money';
import { getChecklist, listAllEntries } from '#features/checklists/public.ts';
import { listAllWants } from '#features/wants/public.ts';
import type { Context } from '#platform/context.ts';
import { BOM } from '../own_format.ts';
import { csvLines } from './csv.ts';

export async function checklistCsv(
  ctx: Context,
  viewerId: string,
  id: string,
  query: ShowQuery,
): Promise<string> {
  const list = await getChecklist(ctx, viewerId, id);
  const rows = (await listAllEntries(ctx, viewerId, id, query)).map(
    ({ number, name, variant, language, year }) => [
      ...[list.name, list.code, list.game, CATEGORY_LABELS[list.category]],
      ...[number, name, variant, language, year ?? list.year],
    ],
  );
  return (
    BOM +
    csvLines([['Set', 'Code', 'Game', 'Kind', 'Number', 'Name', 'Variant', 'Language', 'Year'], ...rows])
  );
}

export async function wantsCsv(ctx: Context, userId: string): Promise<string> {
  const rows = (await listAllWants(ctx, userId)).map(
    ({ title, category, year, details, maxCents, leastCondition, note }) => [
      ...[
        title,
        CATEGORY_LABELS[category],
        year,
        details.game,
        groupOf(details),
        numberOf(details),
        details.variant,
      ],
      ...[details.language, amountText(maxCents), leastCondition && CONDITION_LABELS[leastCondition], note],
    ],
  );
  const piece = ['Title', 'Kind', 'Year', 'Game', 'Set', 'Number', 'Variant', 'Language'];
  return BOM + csvLines([[...piece, 'Top price', 'Least condition', 'Note'], ...rows]);
}
