import type { z } from 'zod';
import { keysOf } from '../core/records.ts';

/**
 * - `public`: whoever sees the item sees it.
 * - `frozen`: a buyer relies on it, so it cannot change while a piece is held, and deals keep a copy.
 * - `exported`: it has columns in files, both ways.
 * - `searched`: the search box finds an item by it.
 * - `bulkEditable`: it can be set on many items at once.
 */
type Trait = 'public' | 'frozen' | 'exported' | 'searched' | 'bulkEditable';

export interface Fact {
  label: string;
  /** Its schema in a reply. */
  shown: z.ZodType;
  /** Its schema in a request for a new item. */
  given: z.ZodType;
  is: readonly Trait[];
  /** The headers of its columns in a file, by import target, unless it has one column under its label. */
  columns?: Record<string, string>;
}

/** A fact with a column of its own in the database. */
export interface StoredFact extends Fact {
  sql: 'text' | 'text[]' | 'integer' | 'bigint' | 'jsonb';
  /** What an item has when nothing is said. */
  blank: unknown;
}

type Facts = Record<string, Fact>;

type NamesThatAre<Table extends Facts, Wanted extends Trait> = {
  [Name in keyof Table & string]: Wanted extends Table[Name]['is'][number] ? Name : never;
}[keyof Table & string];

export function factsThatAre<Table extends Facts, Wanted extends Trait>(
  trait: Wanted,
  table: Table,
): NamesThatAre<Table, Wanted>[] {
  return keysOf(table).filter((name) => table[name]?.is.includes(trait)) as NamesThatAre<Table, Wanted>[];
}

type ColumnOf<Table extends Facts> = {
  [Name in keyof Table & string]: Table[Name] extends { columns: infer Columns }
    ? keyof Columns & string
    : Name;
}[NamesThatAre<Table, 'exported'>];

/** The headers of the exported facts, by import target and in the table's order. */
export function fileColumns<Table extends Facts>(table: Table): Record<ColumnOf<Table>, string> {
  const columns = Object.entries(table)
    .filter(([, fact]) => fact.is.includes('exported'))
    .flatMap(([name, fact]) => Object.entries(fact.columns ?? { [name]: fact.label }));
  return Object.fromEntries(columns) as Record<ColumnOf<Table>, string>;
}
