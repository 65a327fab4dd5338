import { IMPORT_LIMITS } from '@vitrine/domain/collections/imports';
import { Grid, type Sheet } from '../sheet.ts';
import type { Zip } from '../zip.ts';
import { fillMerged, put, type Merge } from './cells.ts';
import { plainly } from './numbers.ts';
import { detached, visitXml, type Attributes } from './xml.ts';

export const OPEN_DOCUMENT_CELLS = 'content.xml';

const CELL_TAGS = new Set(['table-cell', 'covered-table-cell']);
const WHITE_SPACE = new Map(Object.entries({ s: ' ', tab: '\t', 'line-break': '\n' }));

const times = (attributes: Attributes, name: string): number =>
  Math.max(1, Math.trunc(Number(attributes[`table:number-${name}`])) || 1);

/** Keeps what a cell shows of its meaning (leading zeros, a currency), but none of its rounding. */
function cellText(cell: Attributes, shown: string): string {
  if (cell['calcext:value-type'] === 'error') return '';
  const value = (): string => plainly(Number(cell['office:value']));
  switch (cell['office:value-type']) {
    case 'date':
      return cell['office:date-value']?.slice(0, 10) ?? shown;
    case 'boolean':
      return cell['office:boolean-value'] ?? shown;
    case 'currency':
      return `${value()} ${cell['office:currency'] ?? /\p{Sc}/u.exec(shown)?.[0] ?? ''}`;
    case 'float':
      return /^#?0\d+$/.test(shown) ? shown : `${/\p{Sc}/u.exec(shown)?.[0] ?? ''}${value()}`;
    default:
      return shown;
  }
}

/** An ODS file, as LibreOffice and Google Sheets save it. */
export async function readOpenDocument(zip: Zip, maxRows?: number): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  let [grid, merges] = [new Grid(maxRows), [] as Merge[]];
  let [row, rowRepeats, column] = [1, 1, 0];
  let cells: string[] = [];
  let cell: Attributes = {};
  let shown = '';
  let [inParagraph, inComment] = [false, false];

  function endCell(): void {
    const text = detached(cellText(cell, shown.trim()));
    const end = column + times(cell, 'columns-repeated');
    const rows = times(cell, 'rows-spanned');
    if (rows > 1) merges.push({ column, top: row, bottom: row + rows - 1 });
    // One past the limit is enough to be refused.
    const within = (at: number): number => Math.min(at, IMPORT_LIMITS.columns);
    if (text) for (let at = within(column); at <= within(end - 1); at++) put(cells, at, text);
    column = end;
  }

  await visitXml(zip, OPEN_DOCUMENT_CELLS, {
    open(tag, attributes) {
      if (tag === 'annotation') inComment = true;
      if (inComment) return;
      if (tag === 'table') {
        [grid, merges, row] = [new Grid(maxRows), [], 1];
        sheets.push({ name: detached(attributes['table:name'] ?? ''), lines: grid.lines, decimalMark: '.' });
      } else if (tag === 'table-row')
        [cells, column, rowRepeats] = [[], 0, times(attributes, 'rows-repeated')];
      else if (CELL_TAGS.has(tag)) [cell, shown] = [attributes, ''];
      else if (tag === 'p') inParagraph = true;
      else shown += WHITE_SPACE.get(tag) ?? '';
    },
    text(more) {
      if (inParagraph) shown += more;
    },
    close(tag) {
      if (inComment) inComment = tag !== 'annotation';
      else if (tag === 'p') [inParagraph, shown] = [false, `${shown}\n`];
      else if (CELL_TAGS.has(tag)) endCell();
      else if (tag === 'table') fillMerged(grid.lines, merges);
      else if (tag === 'table-row') {
        if (cells.length > 0) for (let copy = 0; copy < rowRepeats; copy++) grid.add(row + copy, cells);
        row += rowRepeats;
      }
    },
  });
  return sheets;
}
