import type { Target } from '@vitrine/domain/collections/imports';
import { OWN_FIELD_PREFIX } from '../own_format.ts';
import { plainIdentifier, shorten } from './cells.ts';
import { isOwnPrice } from './column_values.ts';
import type { OwnField } from './own_fields.ts';
import type { Row } from './row.ts';
import { silentCells } from './silence.ts';
import { isSpoiled } from './spoiled_cells.ts';
import { IDENTIFIERS, type Column, type Table } from './table.ts';

/** What is worked out once for all of a table's rows. */
export interface Layout {
  table: Table;
  /** Of several columns, the first that says something counts. */
  byTarget: Map<Target, Column[]>;
  silent: Map<Column, Set<string>>;
}

export function layoutOf(table: Table): Layout {
  const ownPricesFirst = table.columns.toSorted((a, b) => Number(isOwnPrice(b)) - Number(isOwnPrice(a)));
  return { table, byTarget: Map.groupBy(ownPricesFirst, ({ target }) => target), silent: silentCells(table) };
}

/** One row's cells by target. Whatever is not taken whole is left over, and becomes an own field. */
export class RowCells {
  readonly row: Row;
  readonly #layout: Layout;
  readonly #taken: (Column | undefined)[] = [];

  constructor(layout: Layout, row: Row) {
    this.#layout = layout;
    this.row = row;
  }

  header(target: Target): string {
    return this.#column(target)?.header ?? '';
  }

  key(target: Target): string {
    return this.#column(target)?.key ?? '';
  }

  /** The cell of the column next to the target's, if that column's key passes. */
  beside(target: Target, passes: (key: string) => boolean): string | undefined {
    const index = this.#column(target)?.index ?? Number.NaN;
    const neighbour = this.#layout.table.columns.findLast(
      (column) => Math.abs(column.index - index) === 1 && passes(column.key),
    );
    return (neighbour && this.under(neighbour)) || undefined;
  }

  under(column: Column): string {
    return this.row.cells[column.index] ?? '';
  }

  /** Reads every filled column of a target that has several. */
  takeEach(target: Target, read: (cell: string, column: Column) => unknown): void {
    for (const column of this.#layout.byTarget.get(target) ?? [])
      if (this.under(column) && read(this.under(column), column) !== undefined) this.#taken.push(column);
  }

  /** Reads a cell and leaves it over. */
  peek(target: Target): string | undefined {
    const column = this.#column(target);
    const cell = column && this.under(column);
    if (!cell || !(IDENTIFIERS.has(target) || target === 'year')) return cell;
    if (target !== 'year' && isSpoiled(cell)) return undefined;
    return this.#layout.table.own ? cell : plainIdentifier(cell);
  }

  /** A cell that `read` cannot understand is left over. */
  take<Value>(target: Target, read: (cell: string) => Value | undefined): Value | undefined {
    const cell = this.peek(target);
    const value = cell === undefined ? undefined : read(cell);
    if (value !== undefined) this.#taken.push(this.#column(target));
    return value;
  }

  /** A cell that has to be shortened is also left over, whole. */
  text(target: Target, max: number): string | undefined {
    const cell = this.peek(target);
    if (cell === undefined || cell.length > max) return cell && shorten(cell, max);
    this.#taken.push(this.#column(target));
    return cell;
  }

  /** The own field that holds a target's cell, where that was not understood. */
  fieldFor(target: Target): string | undefined {
    const column = this.#column(target);
    return column && !this.#taken.includes(column) ? column.name : undefined;
  }

  leftOver(): OwnField[] {
    const { own, columns } = this.#layout.table;
    return columns
      .filter((column) => this.#speaks(column) && !this.#taken.includes(column))
      .map((column) => {
        const prefixed = own && column.name.startsWith(OWN_FIELD_PREFIX);
        return [
          prefixed ? column.name.slice(OWN_FIELD_PREFIX.length).trim() : column.name,
          this.under(column),
        ];
      });
  }

  filledNames(): string[] {
    return this.#layout.table.columns.filter((column) => this.under(column)).map(({ name }) => name);
  }

  #speaks(column: Column): boolean {
    const cell = this.under(column);
    return cell !== '' && !this.#layout.silent.get(column)?.has(cell);
  }

  #column(target: Target): Column | undefined {
    const columns = this.#layout.byTarget.get(target);
    if (!columns) return undefined;
    const telling = columns.length > 1 ? columns.find((column) => this.#speaks(column)) : undefined;
    return telling ?? columns.find((column) => this.under(column));
  }
}
