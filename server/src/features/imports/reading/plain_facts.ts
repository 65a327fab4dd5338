import { FACT_HEADERS, FACTS, ITEM_FACTS, type ItemFacts } from '@vitrine/domain/collections/item_facts';
import type { RowCells } from './row_cells.ts';

const WITH_ONE_COLUMN = ITEM_FACTS.filter(
  (name): name is keyof ItemFacts & keyof typeof FACT_HEADERS => name in FACT_HEADERS,
);

/** Adds the facts that have no reader of their own, each as its schema takes the cell. */
export function readPlainFacts(cells: RowCells, facts: Partial<ItemFacts>): void {
  for (const name of WITH_ONE_COLUMN) {
    if (name in facts) continue;
    const { given, sql } = FACTS[name];
    const value = cells.take(name, (cell) => given.safeParse(sql === 'text' ? cell : Number(cell)).data);
    Object.assign(facts, { [name]: value });
  }
}
