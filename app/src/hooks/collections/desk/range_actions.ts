import type { Item } from '@vitrine/domain/collections/items';
import type { Column } from '@vitrine/domain/collections/table/columns';
import { countOf } from '@vitrine/domain/core/wording';
import { announceError } from '@/hooks/feedback';
import { readCells, writeCells } from '@/utils/clipboard_cells';
import { inStretches } from '@/utils/next_task';
import { cellText, dropRefused, type TypedRow } from './unsaved_cells';
import type { CellSaving } from './use_cell_saving';
import type { Grid } from './use_grid';
import type { Rows } from './use_rows';

export interface RangeActions {
  clear(): void;
  fillDown(): void;
  /** Gives up the text that was refused there. */
  revert(): void;
  /** A promise, if some of the rows have to be read first. */
  copy(): string | Promise<string>;
  paste(text: string): void;
}

const lackRoom = (needed: string, room: number): void =>
  announceError(new Error(`That is ${needed}, and there is room for ${room}. Nothing was pasted.`));

/** What can be done to the selected cells. */
export function rangeActions(
  { range, select }: Grid,
  rows: Rows,
  columns: readonly Column[],
  { save }: CellSaving,
): RangeActions | undefined {
  if (!range) return undefined;
  const { top, bottom, left, right } = range;
  const within = columns.slice(left, right + 1);
  const textsOf = (item: Item): string[] => within.map((column) => cellText(item, column));

  /** The same texts in every selected row, from this one down. */
  function filled(textIn: (column: Column) => string, from = top): TypedRow[] {
    const cells = within.map((column) => ({ column, text: textIn(column) }));
    return rows.ids.slice(from, bottom + 1).map((id) => ({ id, cells }));
  }

  return {
    clear: () => save(filled(() => '')),
    revert: () => dropRefused(filled(() => '')),
    fillDown() {
      // As in a spreadsheet, a single row is filled from the one above.
      const from = top === bottom ? top - 1 : top;
      if (from < 0) return;
      rows
        .read(rows.ids.slice(from, from + 1))
        .then(
          ([source]) => source && save(filled((column) => cellText(source, column), from + 1)),
          announceError,
        );
    },
    copy() {
      const ids = rows.ids.slice(top, bottom + 1);
      const atHand = ids.flatMap((_id, at) => rows.at(top + at) ?? []);
      if (atHand.length === ids.length) return writeCells(atHand.map(textsOf));
      return rows
        .read(ids)
        .then(async (items) => (await inStretches(items, (item) => writeCells([textsOf(item)]))).join(''));
    },
    paste(text) {
      const data = readCells(text);
      const width = data.reduce((most, row) => Math.max(most, row.length), 1);
      if (data.length <= 1 && width === 1) return save(filled(() => data[0]?.[0] ?? ''));
      const [ids, covered] = [rows.ids.slice(top, top + data.length), columns.slice(left, left + width)];
      if (covered.length < width) return lackRoom(countOf(width, 'column'), covered.length);
      if (ids.length < data.length && !rows.complete)
        return announceError(new Error('The rows are still being read. Nothing was pasted.'));
      if (ids.length < data.length) return lackRoom(countOf(data.length, 'row'), ids.length);
      save(
        ids.map((id, row) => ({
          id,
          cells: covered.map((column, at) => ({ column, text: data[row]?.[at] ?? '' })),
        })),
      );
      select({ row: top, column: left }, { row: top + data.length - 1, column: left + width - 1 });
    },
  };
}
