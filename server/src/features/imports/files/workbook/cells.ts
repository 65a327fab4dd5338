import { readAmount } from '../../reading/cells.ts';
import type { Line } from '../sheet.ts';

/** A cell that is merged down several rows. */
export interface Merge {
  column: number;
  top: number;
  bottom: number;
}

export function put(cells: string[], column: number, text: string): void {
  if (!text) return;
  while (cells.length < column) cells.push('');
  cells[column] = text;
}

/** A merged name belongs to each of its rows. A number would be counted again. */
export function fillMerged(lines: Line[], merges: Merge[]): void {
  const rows = new Map(merges.length > 0 ? lines.map(({ number, cells }) => [number, cells]) : []);
  for (const { column, top, bottom } of merges) {
    const text = rows.get(top)?.[column] ?? '';
    if (!/\p{L}{2}/u.test(text) || readAmount(text, '.') !== undefined) continue;
    for (let row = top + 1; row <= bottom; row++) {
      const cells = rows.get(row);
      if (!cells || cells[column]) break;
      put(cells, column, text);
    }
  }
}
