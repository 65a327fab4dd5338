import { put } from '../files/workbook/cells.ts';
import { GROUP_NAMES } from '../vocabulary/headers.ts';
import { keys } from '../vocabulary/words.ts';
import type { Interview } from './interview.ts';
import type { Row } from './row.ts';
import { columnFor, itemRows, numberColumn, type Column, type Table } from './table.ts';

/** An export repeats a name on every row, so there a blank is a hole and no ditto. */
function isNamedOnce(rows: Row[], { index }: Column): boolean {
  return (
    rows.some(({ cells }) => !cells[index]) &&
    !rows.some(({ cells }, at) => cells[index] && cells[index] === rows[at - 1]?.cells[index])
  );
}

/** Gives the first column's name to the rows below it that have something under `by`. The other columns go with it. */
function carryDown(rows: Row[], [named, ...companions]: [Column, ...Column[]], by: Column): void {
  let head: Row | undefined;
  for (const row of rows) {
    if (row.cells[named.index]) head = row;
    if (!head || head === row || !row.cells[by.index]) continue;
    for (const { index } of [named, ...companions])
      if (!row.cells[index]) put(row.cells, index, head.cells[index] ?? '');
    if (!head.cells[by.index] && head.cells.filter(Boolean).length <= 1 + companions.length)
      head.notAnItem = 'A section heading';
  }
}

/** A series or a set that is written only on the first of its rows. */
export function fillNamedOnce(table: Table, interview: Interview): void {
  const rows = itemRows(table);
  const title = columnFor(table, 'title');
  const namedBySeries = title && keys(GROUP_NAMES).includes(title.key);
  const issue = namedBySeries ? numberColumn(table) : columnFor(table, 'issue');
  const series = namedBySeries ? title : (columnFor(table, 'series') ?? columnFor(table, 'set') ?? title);
  if (series && issue) {
    const publishers = table.columns.filter(({ target }) => target === 'publisher');
    if (isNamedOnce(rows, series)) carryDown(rows, [series, ...publishers], issue);
    return;
  }
  // A card has a name without its set, so here a blank may also mean that the set is not known.
  const group = columnFor(table, 'set') ?? columnFor(table, 'line') ?? columnFor(table, 'series');
  const piece = title ?? columnFor(table, 'number');
  if (!group || !piece || !rows[0]?.cells[group.index]) return;
  const names = rows.map(({ cells }) => cells[group.index]).filter(Boolean);
  if (names.length * 2 > rows.length || new Set(names).size < names.length) return;
  const answer = interview.ask(
    'namedOnce',
    `“${group.name}” is blank in most rows. Does each name hold for the rows below it?`,
    { below: 'Yes, until the next one', alone: 'No, only for its own row' },
    table.name,
  );
  if (answer === 'below') carryDown(rows, [group], piece);
}
