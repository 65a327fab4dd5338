import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { CONDITION_LABELS } from '@vitrine/domain/collections/conditions';
import { TARGET_LABELS } from '@vitrine/domain/collections/imports';
import type { OwnedItem } from '@vitrine/domain/collections/item_facts';
import { listOwnFieldNames, pagesOfItems, type StoredCollection } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { EXPORTED, OWN_FIELD_PREFIX, stampText } from '../own_format.ts';

export type Cell = string | number | null | undefined;

export const photoPath = (id: string): string => `photos/${id}.webp`;

const units = (cents?: number | null): Cell => (cents == null ? null : cents / 100);

function cellsOf(item: OwnedItem & { updatedAt: Date }, collection: StoredCollection): Cell[] {
  const cells: Partial<Record<(typeof EXPORTED)[number], Cell>> = {
    ...item,
    ...item.details,
    ...item.private,
    collection: collection.name,
    exported: stampText(item.quantity, item.updatedAt),
    category: CATEGORY_LABELS[item.category],
    condition: item.condition && CONDITION_LABELS[item.condition],
    grader: item.grade?.grader,
    grade: item.grade?.grade,
    tags: item.tags.join(' '),
    askingPrice: units(item.askingPriceCents),
    paid: units(item.private.pricePaidCents),
    value: units(item.private.valueCents),
  };
  return EXPORTED.map((target) => cells[target]);
}

/** The header, then the items, a page at a time. With `photoIds`, rows name their photos, which are collected there. */
export async function* pagesOfRows(
  ctx: Context,
  collections: StoredCollection[],
  photoIds?: Set<string>,
): AsyncGenerator<Cell[][]> {
  const ownNames = await listOwnFieldNames(
    ctx.db,
    collections.map(({ id }) => id),
  );
  yield [
    [
      ...EXPORTED.map((target) => TARGET_LABELS[target]),
      ...(photoIds ? [TARGET_LABELS.photos] : []),
      ...ownNames.map((name) => OWN_FIELD_PREFIX + name),
    ],
  ];
  for (const collection of collections) {
    for await (const items of pagesOfItems(ctx.db, collection.id)) {
      yield items.map((item) => {
        for (const id of item.photoIds) photoIds?.add(id);
        const own = new Map(Object.entries(item.private.fields ?? {}));
        return [
          ...cellsOf(item, collection),
          ...(photoIds ? [item.photoIds.map(photoPath).join(' ')] : []),
          ...ownNames.map((name) => own.get(name)),
        ];
      });
    }
  }
}
