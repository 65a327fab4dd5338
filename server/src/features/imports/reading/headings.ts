import type { Row } from './row.ts';
import { columnFor, itemRows, share, type Table } from './table.ts';

/**
 * A name with nothing beside it, among full rows, heads a section if it alone is in capitals, or if the
 * table starts with one and each is followed by a full row.
 */
export function markHeadings(table: Table): void {
  const title = columnFor(table, 'title');
  if (!title) return;
  const isShouted = (cell = ''): boolean =>
    /^\P{Ll}*$/u.test(cell) && /\p{Lu}{3}/u.test(cell) && !/\d/.test(cell);
  const isLone = ({ cells }: Row): boolean => cells.every((cell, index) => !cell || index === title.index);
  const rows = itemRows(table);
  const lone = rows.filter(isLone);
  const isFull = (row?: Row): boolean => (row?.cells.filter(Boolean).length ?? 0) >= 3;
  const inSections =
    lone.length > 1 &&
    lone.length * 3 <= rows.length &&
    lone[0] === rows[0] &&
    rows.every((row, index) => isFull(row) || (isLone(row) && isFull(rows[index + 1])));
  const shoutingStandsOut = share(title, isShouted) <= 0.2 && lone.length <= table.rows.length / 5;
  for (const row of lone)
    if (inSections || (shoutingStandsOut && isShouted(row.cells[title.index])))
      row.notAnItem = 'A section heading';
}
