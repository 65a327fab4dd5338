import type { Target } from '@vitrine/domain/collections/imports';
import { OWN_FIELD_PREFIX } from '../own_format.ts';
import { shorten } from './cells.ts';
import type { OwnField } from './own_fields.ts';
import type { Row } from './row.ts';
import type { Column, Table } from './table.ts';

const IDENTIFIERS = new Set<Target>(['number', 'issue', 'boxNumber', 'certificate', 'barcode', 'year']);

/** One row's cells by target. Whatever is not taken whole is left over, and becomes an own field. */
export class RowCells {
  readonly #table: Table;
  readonly #row: Row;
  readonly #columns = new Map<Target, Column>();
  readonly #taken = new Set<Column | undefined>();

  constructor(table: Table, row: Row) {
    this.#table = table;
    this.#row = row;
    for (const column of table.columns)
      if (row.cells[column.index] && !this.#columns.has(column.target))
        this.#columns.set(column.target, column);
  }

  header(target: Target): string {
    return this.#columns.get(target)?.header ?? '';
  }

  /** The cell of the column next to the target's, if that column's key passes. */
  beside(target: Target, passes: (key: string) => boolean): string | undefined {
    const index = this.#columns.get(target)?.index ?? Number.NaN;
    const neighbour = [index + 1, index - 1].flatMap(
      (at) => this.#table.columns.find((column) => column.index === at && passes(column.key)) ?? [],
    )[0];
    return (neighbour && this.#row.cells[neighbour.index]) || undefined;
  }

  under(column: Column): string {
    return this.#row.cells[column.index] ?? '';
  }

  /** Reads every filled column of a target that has several. */
  takeEach<Value>(target: Target, read: (cell: string, column: Column) => Value | undefined): Value[] {
    if (!this.#columns.has(target)) return [];
    return this.#table.columns.flatMap((column) => {
      const value =
        column.target === target && this.under(column) ? read(this.under(column), column) : undefined;
      if (value === undefined) return [];
      this.#taken.add(column);
      return [value];
    });
  }

  key(target: Target): string {
    return this.#columns.get(target)?.key ?? '';
  }

  /** Reads a cell and leaves it over. */
  peek(target: Target): string | undefined {
    const column = this.#columns.get(target);
    const cell = column && this.#row.cells[column.index];
    // Scripts write whole numbers as "12.0".
    return !this.#table.own && IDENTIFIERS.has(target) ? cell?.replace(/^(\d+)\.0$/, '$1') : cell;
  }

  /** A cell that `read` cannot understand is left over. */
  take<Value>(target: Target, read: (cell: string) => Value | undefined): Value | undefined {
    const cell = this.peek(target);
    const value = cell === undefined ? undefined : read(cell);
    if (value !== undefined) this.#taken.add(this.#columns.get(target));
    return value;
  }

  /** A cell that has to be shortened is also left over, whole. */
  text(target: Target, max: number): string | undefined {
    const cell = this.peek(target);
    if (cell !== undefined && cell.length > max) return shorten(cell, max);
    return this.take(target, String);
  }

  leftOver(): OwnField[] {
    return this.#table.columns.flatMap((column): OwnField[] => {
      const cell = this.#row.cells[column.index];
      if (!cell || this.#taken.has(column)) return [];
      const prefixed = this.#table.own && column.name.startsWith(OWN_FIELD_PREFIX);
      return [[prefixed ? column.name.slice(OWN_FIELD_PREFIX.length).trim() : column.name, cell]];
    });
  }
}
