import type { Item } from '@vitrine/domain/collections/items';
import type { Column } from '@vitrine/domain/collections/table/columns';
import { useId, useRef, useState, type CSSProperties, type MouseEvent, type ReactNode } from 'react';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import type { Selection } from '@/hooks/collections/browsing/use_selection';
import type { RangeActions } from '@/hooks/collections/desk/range_actions';
import { cellText, dropRefused, type TypedRow } from '@/hooks/collections/desk/unsaved_cells';
import type { CellSaving } from '@/hooks/collections/desk/use_cell_saving';
import type { Columns } from '@/hooks/collections/desk/use_columns';
import type { Grid } from '@/hooks/collections/desk/use_grid';
import { useGridKeys } from '@/hooks/collections/desk/use_grid_keys';
import { useGridMouse } from '@/hooks/collections/desk/use_grid_mouse';
import { useOpenRow } from '@/hooks/collections/desk/use_open_row';
import type { Rows } from '@/hooks/collections/desk/use_rows';
import { useVisibleRows } from '@/hooks/collections/desk/use_visible_rows';
import { usePageWidth } from '@/hooks/use_page_width';
import { CellEditor, type Step } from './cell_editor';
import { GridHead } from './grid_head';
import { GridRow } from './grid_row';
import { PICTURE_WIDTH, ROW_HEIGHT } from './grid_styles';

interface Props {
  browse: Browse;
  rows: Rows;
  selection: Selection;
  columns: Columns;
  grid: Grid;
  saving: CellSaving;
  actions: RangeActions | undefined;
  /** Of all that match, loaded or not. */
  total: number | undefined;
}

/** It names its item, so that a list which is reordered meanwhile cannot give the text to another. */
interface Editing {
  id: string;
  /** Undefined if typing began before the row was read. */
  item: Item | undefined;
  column: Column;
  start: string;
}

export function ItemGrid({
  browse,
  rows,
  selection,
  columns: { shown: columns, headers, leastWidth },
  grid,
  saving,
  actions,
  total,
}: Props): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const cursorId = useId();
  const [editing, setEditing] = useState<Editing>();
  const { cursor, range, select } = grid;
  const { drawn, first } = useVisibleRows(element, rows, grid, ROW_HEIGHT);
  const open = useOpenRow(rows, grid);
  const mouse = useGridMouse(grid);

  function pick(row: number): void {
    const id = rows.ids[row];
    if (id) selection.toggle(id);
  }
  const press = selection.ids ? pick : open;

  function edit(text?: string): void {
    if (!cursor || editing) return;
    const [id, item, column] = [rows.ids[cursor.row], rows.at(cursor.row), columns[cursor.column]];
    const start = text ?? (item && column && cellText(item, column));
    if (id && column && start !== undefined) setEditing({ id, item, column, start });
  }

  function editorOf({ id, item, column, start }: Editing): ReactNode {
    const rowWith = (text: string): TypedRow => ({ id, cells: [{ column, text }] });
    const isNew = (text: string): boolean =>
      !item || text !== column.text(item) || text !== cellText(item, column);
    function finish(text: string | undefined, step?: Step): void {
      setEditing(undefined);
      if (text === undefined) dropRefused([rowWith('')]);
      else if (isNew(text)) saving.save([rowWith(text)]);
      if (!step || !cursor) return;
      element.current?.focus();
      select({ row: cursor.row + step[0], column: cursor.column + step[1] });
    }
    return (
      <CellEditor
        column={column}
        label={item ? `${column.label} of ${item.title}` : column.label}
        start={start}
        problemWith={(text) => (item && isNew(text) ? saving.problemWith(item, { column, text }) : undefined)}
        onDone={finish}
      />
    );
  }

  function pressPicture({ target }: MouseEvent): void {
    const picture = (target as Element).closest('button');
    if (!picture) return;
    const row = Number(picture.value);
    element.current?.focus();
    select({ row, column: cursor?.column ?? 0 });
    press(row);
  }

  const pressKey = useGridKeys({
    element,
    grid,
    actions,
    firstInView: first,
    onEdit: edit,
    onOpen: press,
    onPick: pick,
    onUndo: saving.undo,
  });
  const overflowing = PICTURE_WIDTH + leastWidth > usePageWidth();
  const widths = {
    '--columns': `${PICTURE_WIDTH}px ${columns.map(({ width }, at) => `minmax(${width}px, ${at === 0 ? 2 * width : width}fr)`).join(' ')}`,
    '--width': `${PICTURE_WIDTH + leastWidth}px`,
  };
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
      <GridHead headers={headers} />
      <div
        role="rowgroup"
        style={{ height: (rows.ids.length + 1) * ROW_HEIGHT }}
        {...mouse}
        onClick={pressPicture}
        onDoubleClick={({ target }) => (target as Element).closest('[role=gridcell]') && edit()}
      >
        {drawn.map((row) => {
          const id = rows.ids[row];
          const within = range && row >= range.top && row <= range.bottom ? range : undefined;
          const here = row === cursor?.row;
          return (
            id && (
              <GridRow
                key={row}
                {...{ id, row, columns, cursorId }}
                item={rows.at(row)}
                search={browse.filters.q}
                from={within?.left}
                to={within?.right}
                cursor={here ? cursor.column : undefined}
                editor={here && editing && editorOf(editing)}
                picked={selection.ids?.has(id)}
              />
            )
          );
        })}
      </div>
    </div>
  );
}
