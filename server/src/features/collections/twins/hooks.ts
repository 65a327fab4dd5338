import type { Listener } from '#platform/context.ts';
import type { Tables } from '#platform/database/tables.ts';
import { defineHook, on } from '#platform/hooks.ts';
import { carryRows, returnRows } from './carrying_repository.ts';

/** `ids` are rows of `item_joins`. What refers to such an item moves to its twin. */
export const itemsJoined = defineHook<{ ownerId: string; ids: string[] }>('itemsJoined');
/** The Undo of it, while those rows are still there. */
export const itemsParted = defineHook<{ ownerId: string; ids: string[] }>('itemsParted');

/** For a table with an `itemId`, where `key` tells one item's rows apart. */
export function followJoins<Table extends keyof Tables>(
  table: Table,
  ...key: (keyof Tables[Table] & string)[]
): Listener[] {
  return [
    on(itemsJoined, ({ db }, { ids }) => carryRows(db, table, key, ids)),
    on(itemsParted, ({ db }, { ids }) => returnRows(db, table, key, ids)),
  ];
}
