import { MAX_BULK_IDS } from '@vitrine/domain/collections/bulk';
import type { Item } from '@vitrine/domain/collections/items';
import type { Column } from '@vitrine/domain/collections/table/columns';
import { countOf } from '@vitrine/domain/core/wording';
import type { PagedQuery } from '@/hooks/use_api';
import { readCells, writeCells } from '@/utils/clipboard_cells';
import { cellText, dropRefused, type TypedRow } from './unsaved_cells';
import type { CellSaving } from './use_cell_saving';
import type { Grid } from './use_grid';

/** Reads on until the list has this many rows, or all of them. */
export async function loadRows(
  query: PagedQuery<Item>,
  count: number,
  stillWanted = (): boolean => true,
): Promise<Item[]> {
  let list = query;
  while ((list.data?.length ?? 0) < count && list.hasNextPage && stillWanted())
    list = await query.fetchNextPage({ cancelRefetch: false, throwOnError: true });
  return list.data ?? [];
}

export interface RangeActions {
  clear(): void;
  fillDown(): void;
  /** Gives up the text that was refused there. */
  revert(): void;
  copy(): string;
  paste(text: string): Promise<void>;
}

type Range = NonNullable<Grid['range']>;

/** What can be done to the selected cells. */
export function rangeActions(
  { range, select }: Grid,
  query: PagedQuery<Item>,
  columns: readonly Column[],
  { save }: CellSaving,
): RangeActions | undefined {
  if (!range) return undefined;
  const { minRowIndex: top, maxRowIndex: bottom, minColumnIndex: left } = range;

  function typed(
    where: Range,
    textAt: (row: number, at: number, item: Item, column: Column) => string,
    items = query.data ?? [],
  ): TypedRow[] {
    const within = columns.slice(where.minColumnIndex, where.maxColumnIndex + 1);
    return items.slice(where.minRowIndex, where.maxRowIndex + 1).map((item, row) => ({
      item,
      cells: within.map((column, at) => ({ column, text: textAt(row, at, item, column) })),
    }));
  }
  const textsIn = (where: Range): string[][] =>
    typed(where, (_row, _at, item, column) => cellText(item, column)).map(({ cells }) =>
      cells.map(({ text }) => text),
    );

  return {
    clear: () => save(typed(range, () => '')),
    revert: () => dropRefused(typed(range, () => '')),
    fillDown() {
      // As in a spreadsheet, a single row is filled from the one above.
      const from = top === bottom ? top - 1 : top;
      const [source] = from < 0 ? [] : textsIn({ ...range, minRowIndex: from, maxRowIndex: from });
      if (source) save(typed({ ...range, minRowIndex: from + 1 }, (_row, at) => source[at] ?? ''));
    },
    copy: () => writeCells(textsIn(range)),
    async paste(text) {
      const data = readCells(text);
      const width = data.reduce((most, row) => Math.max(most, row.length), 1);
      const textAt = (row: number, at: number): string => data[row]?.[at] ?? '';
      if (data.length <= 1 && width === 1) return save(typed(range, () => textAt(0, 0)));
      if (data.length > MAX_BULK_IDS)
        throw new Error(`Paste at most ${countOf(MAX_BULK_IDS, 'row')} at a time.`);
      if (left + width > columns.length)
        throw new Error(
          `That is ${countOf(width, 'column')}, and there is room for ${columns.length - left}. Nothing was pasted.`,
        );
      const items = await loadRows(query, top + data.length);
      if (top + data.length > items.length)
        throw new Error(
          `That is ${countOf(data.length, 'row')}, and there is room for ${items.length - top}. Nothing was pasted.`,
        );
      const corner = { row: top + data.length - 1, column: left + width - 1 };
      save(typed({ ...range, maxRowIndex: corner.row, maxColumnIndex: corner.column }, textAt, items));
      select({ row: top, column: left }, corner);
    },
  };
}
