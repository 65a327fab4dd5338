import { CONDITIONS } from '@vitrine/domain/collections/conditions';
import { sql, type RawBuilder } from 'kysely';

type Row = 'items' | 'twin';

// The rule's functions cost ten times as much as reading a row. So each follows a cheap test that it implies, and
// `is true` keeps the planner from changing their order.

function translated(row: Row): RawBuilder<boolean> {
  const item = sql.table(row);
  return sql`(${item}.details ? 'language' and may_be_translated(piece_language(${item}.details), piece_game(${item}.details), ${item}.piece_set))`;
}

function titledBySet(row: Row): RawBuilder<boolean> {
  const item = sql.table(row);
  const hasItsLetters = sql`btrim(split_part(${item}.piece_set, '@', 1), ${item}.title_key) = ''`;
  return sql`(${hasItsLetters} and title_repeats_set(${item}.title, ${item}.piece_set))`;
}

const nearInYear = sql`(abs(twin.year - items.year) > 1 and strpos(items.piece_set, '@') = 0) is not true`;

/** Whether the owner has another item, `twin`, that is the same piece as the row of `items`. */
export function hasTwin(
  ownerId: RawBuilder<unknown> | string,
  also: RawBuilder<unknown> = sql`true`,
): RawBuilder<boolean> {
  const found = (
    byIndex: RawBuilder<unknown>,
    agrees: RawBuilder<unknown>,
  ): RawBuilder<boolean> => sql`exists (
    select from public.items twin
    where ${byIndex} and twin.owner_id = ${ownerId} and twin.trashed_at is null and twin.quantity > 0
      and twin.id <> items.id and twin.piece_number = items.piece_number and twin.category = items.category
      and ((${agrees}) and same_printing(
        items.category, (twin.piece_set, twin.title, twin.year, twin.details), (items.piece_set, items.title, items.year, items.details))) is true
      and (select trashed_at is null from collections home where home.id = twin.collection_id) and ${also} offset 0)`;
  const byNumber = found(
    sql`twin.piece_set = items.piece_set and twin.piece_set <> '' and items.piece_number <> '' and ${nearInYear}`,
    sql`names_agree(twin.piece_name, items.piece_name) or ${titledBySet('twin')} or ${titledBySet('items')}
      or (${translated('twin')} and ${translated('items')})`,
  );
  const byName = found(
    sql`twin.piece_name = items.piece_name`,
    sql`twin.piece_set = items.piece_set or same_set(twin.owner_id, twin.piece_set, items.piece_set)`,
  );
  return sql`(${byNumber} or ${byName})`;
}

export const isDuplicate = sql<boolean>`(items.quantity > 1 or ${hasTwin(sql`items.owner_id`)})`;

const merit = (row: Row): RawBuilder<unknown> => sql`(
  ${sql.ref(`${row}.grade`)} is null,
  coalesce(array_position(${[...CONDITIONS]}::text[], ${sql.ref(`${row}.condition`)}), 9),
  ${sql.ref(`${row}.id`)})`;

/**
 * Whether all of an item is spare, because its collection has a better copy, or an older one as good.
 * Never a graded piece, one known by its title alone, or one with no number that differs in any detail.
 */
export const isWhollySpare = sql<boolean>`(items.grade is null and items.piece_set <> '' and ${hasTwin(
  sql`items.owner_id`,
  sql`twin.collection_id = items.collection_id and ${merit('twin')} < ${merit('items')}
    and (items.piece_number <> '' or twin.details = items.details)`,
)})`;
