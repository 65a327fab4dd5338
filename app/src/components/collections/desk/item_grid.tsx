import type { Item } from '@vitrine/domain/collections/items';
import type { Column } from '@vitrine/domain/collections/table/columns';
import {
  use,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type CSSProperties,
  type MouseEvent,
  type ReactNode,
} from 'react';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import type { Selection } from '@/hooks/collections/browsing/use_selection';
import { Beside } from '@/hooks/collections/desk/beside';
import type { RangeActions } from '@/hooks/collections/desk/range_actions';
import { cellText, dropRefused, type TypedRow } from '@/hooks/collections/desk/unsaved_cells';
import type { CellSaving } from '@/hooks/collections/desk/use_cell_saving';
import type { Grid } from '@/hooks/collections/desk/use_grid';
import { useGridKeys } from '@/hooks/collections/desk/use_grid_keys';
import { useVisibleRows } from '@/hooks/collections/desk/use_visible_rows';
import { useDebounced } from '@/hooks/use_debounced';
import { usePageWidth } from '@/hooks/use_page_width';
import { CellEditor, type Step } from './cell_editor';
import { GridHead } from './grid_head';
import { GridRow } from './grid_row';
import { PICTURE_WIDTH, ROW_HEIGHT } from './grid_styles';

interface Props {
  browse: Browse;
  selection: Selection;
  columns: readonly Column[];
  grid: Grid;
  saving: CellSaving;
  actions: RangeActions | undefined;
  /** Of all that match, loaded or not. */
  total: number | undefined;
  onOpen(item: Item): void;
}

/** It names its item, so that a list which is reordered meanwhile cannot give the text to another. */
interface Editing {
  item: Item;
  column: Column;
  start: string;
}

export function ItemGrid({
  browse,
  selection,
  columns,
  grid,
  saving,
  actions,
  total,
  onOpen,
}: Props): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const cursorId = useId();
  const [editing, setEditing] = useState<Editing>();
  const { query } = browse;
  const { cursor, range, select } = grid;
  const items = query.data ?? [];
  const atCursor = cursor && items[cursor.row];
  const { drawn, first } = useVisibleRows(element, browse, grid, ROW_HEIGHT);
  const press = (item: Item): void => (selection.ids ? selection.toggle(item.id) : onOpen(item));

  const beside = use(Beside);
  const followCursor = useEffectEvent(() => void (atCursor && beside?.opened && onOpen(atCursor)));
  const restedOn = useDebounced(atCursor?.id, 150);
  useEffect(() => followCursor(), [restedOn]);

  function edit(text?: string): void {
    const column = cursor && columns[cursor.column];
    if (atCursor && column && !editing)
      setEditing({ item: atCursor, column, start: text ?? cellText(atCursor, column) });
  }

  function editorOf({ item, column, start }: Editing): ReactNode {
    const rowWith = (text: string): TypedRow => ({ item, cells: [{ column, text }] });
    const isNew = (text: string): boolean => text !== column.text(item) || text !== cellText(item, column);
    function finish(text: string | undefined, step?: Step): void {
      setEditing(undefined);
      if (text === undefined) dropRefused([rowWith('')]);
      else if (isNew(text)) saving.save([rowWith(text)]);
      if (!step || !cursor) return;
      element.current?.focus();
      select({
        row: Math.max(0, Math.min(cursor.row + step[0], items.length - 1)),
        column: cursor.column + step[1],
      });
    }
    return (
      <CellEditor
        column={column}
        label={`${column.label} of ${item.title}`}
        start={start}
        problemWith={(text) => (isNew(text) ? saving.problemWith(rowWith(text)) : undefined)}
        onDone={finish}
      />
    );
  }

  function pressPicture({ target }: MouseEvent): void {
    const row = Number((target as Element).closest('button')?.value ?? NaN);
    const item = items[row];
    if (!item) return;
    element.current?.focus();
    select({ row, column: cursor?.column ?? 0 });
    press(item);
  }

  const pressKey = useGridKeys({
    element,
    grid,
    query,
    actions,
    firstInView: first,
    onEdit: edit,
    onOpen: press,
    onPick: (item) => selection.toggle(item.id),
    onUndo: saving.undo,
  });
  const leastWidth = columns.reduce((sum, { width }) => sum + width, PICTURE_WIDTH);
  const overflowing = leastWidth > usePageWidth();
  const widths = {
    '--columns': `${PICTURE_WIDTH}px ${columns.map(({ width }, at) => `minmax(${width}px, ${at === 0 ? 2 * width : width}fr)`).join(' ')}`,
    '--width': `${leastWidth}px`,
  };
  const { rows } = grid.table.getRowModel();
  return (
    <div
      ref={element}
      role="grid"
      aria-label="Items"
      aria-multiselectable
      aria-rowcount={total === undefined ? -1 : total + 1}
      aria-activedescendant={cursor && cursorId}
      tabIndex={0}
      className={overflowing ? 'grid overflowing' : 'grid'}
      style={widths as CSSProperties}
      onKeyDown={pressKey}
      onFocus={({ target }) =>
        !cursor && target.matches('.grid:focus-visible') && select({ row: first, column: 0 })
      }
    >
      <GridHead columns={columns} browse={browse} />
      <div
        role="rowgroup"
        style={{ height: (items.length + 1) * ROW_HEIGHT }}
        onClick={pressPicture}
        onDoubleClick={({ target }) => (target as Element).closest('[role=gridcell]') && edit()}
      >
        {drawn.map((index) => {
          const [item, row] = [items[index], rows[index]];
          const within =
            range && index >= range.minRowIndex && index <= range.maxRowIndex ? range : undefined;
          const here = index === cursor?.row;
          return (
            item &&
            row && (
              <GridRow
                key={index}
                {...{ item, row, columns, cursorId }}
                search={browse.filters.q}
                from={within?.minColumnIndex}
                to={within?.maxColumnIndex}
                cursor={here ? cursor.column : undefined}
                editor={here && editing && editorOf(editing)}
                picked={selection.ids?.has(item.id)}
              />
            )
          );
        })}
      </div>
    </div>
  );
}
