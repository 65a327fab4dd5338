import type { Tables } from './tables.ts';

/**
 * What becomes of a table's rows when something that they name is deleted. `cascade`: foreign keys take them, or let
 * go. `unrelated`: they name no such thing. Both are checked against the schema. Otherwise, say what removes them,
 * or why they stay.
 */
type OnDeletion = 'cascade' | 'unrelated' | { removedBy: string } | { kept: string };

/** `hidden`: every read goes through `personVisible`. `removed`: by a listener. `unrelated`: no other user reads them. */
type OnBlock = 'hidden' | 'removed' | 'unrelated' | { kept: string };

export interface ExportedRows<Column> {
  omit?: Column[];
  /** A column that only one party gets, with the column that names that party. */
  onlyFor?: [secret: Column, party: Column];
  /** A row is left out while the person whom this column names is hidden from the user. */
  from?: Column;
}

/** The rows whose `by` columns name the user are theirs to take away. `archive`: they are in the collections' archive.
 * `under`: the rows whose `on` column names such a row of that table. */
type InExport<Column> =
  | (ExportedRows<Column> & ({ by: Column[] } | { under: keyof Tables; on: Column }))
  | 'archive'
  | { leftOut: string };

export interface TablePolicy<Column extends string = string> {
  onItemDeletion: OnDeletion;
  onAccountDeletion: OnDeletion;
  onBlock: OnBlock;
  inExport: InExport<Column>;
  /** What each id column refers to, where neither a foreign key nor `track_media` says so. Never media: count that. */
  looseIds?: Partial<Record<Column, (Exclude<keyof Tables, 'media'> | 'varies')[]>>;
  /** Its rows are about a file and go with it, so they are not counted as holding it. */
  describesMedia?: true;
}

/** Every table has one, in its area's `policies.ts`. */
export type Policies = { [Table in keyof Tables]?: TablePolicy<keyof Tables[Table] & string> };

export const NO_USER_DATA: TablePolicy<never> = {
  onItemDeletion: 'unrelated',
  onAccountDeletion: 'unrelated',
  onBlock: 'unrelated',
  inExport: { leftOut: 'It holds nothing of a user’s.' },
};
