import { IMPORT_LIMITS } from '@vitrine/domain/collections/imports';
import { ApiError, invalid } from '#platform/http/errors.ts';
import { readAmount } from '../../reading/cells.ts';
import { Grid, type Line, type Sheet } from '../sheet.ts';
import type { Zip } from '../zip.ts';
import { plainly } from './numbers.ts';
import { readParts, type Parts } from './parts.ts';
import { Runs, storedText, visitXml, type Attributes } from './xml.ts';

/** "C7" is in column 2. */
function columnOf(address: string): number {
  let column = 0;
  for (const letter of address.replace(/\d+$/, '')) column = column * 26 + parseInt(letter, 36) - 9;
  // One past the limit is enough to be refused.
  return Math.min(column - 1, IMPORT_LIMITS.columns);
}

function cellText({ t: type, s: style }: Attributes, value: string, parts: Parts): string {
  if (value === '' || type === 'e') return '';
  if (type === 'b') return String(value === '1' || value === 'true');
  if (type === 'd') return value.slice(0, 10);
  if (type === 's') {
    const text = parts.strings[Number(value)];
    if (text === undefined) throw new RangeError(`The workbook has no string ${value}.`);
    return text;
  }
  // Some programs store a long barcode as a number, with more digits than a number can hold.
  if (type === 'str' || /^\d{16,}$/.test(value) || !Number.isFinite(Number(value))) return storedText(value);
  return (parts.spellings[Number(style ?? 0)] ?? plainly)(Number(value));
}

function put(cells: string[], column: number, text: string): void {
  if (!text) return;
  while (cells.length < column) cells.push('');
  cells[column] = text;
}

/** A name that is merged down several rows, as in "A2:A9", belongs to each. A number would be counted again. */
function fillMerged(lines: Line[], ranges: string[]): void {
  const rows = new Map(ranges.length > 0 ? lines.map(({ number, cells }) => [number, cells]) : []);
  for (const range of ranges) {
    const [, letters = '', top, bottom] = /^([A-Z]+)(\d+):\1(\d+)$/.exec(range) ?? [];
    const column = columnOf(letters);
    const text = rows.get(Number(top))?.[column] ?? '';
    if (!/\p{L}{2}/u.test(text) || readAmount(text, '.') !== undefined) continue;
    for (let row = Number(top) + 1; row <= Number(bottom); row++) {
      const cells = rows.get(row);
      if (!cells || cells[column]) break;
      put(cells, column, text);
    }
  }
}

async function readLines(zip: Zip, path: string, parts: Parts): Promise<Line[]> {
  const grid = new Grid();
  const runs = new Runs();
  let [row, column] = [0, -1];
  let cells: string[] = [];
  let cell: Attributes = {};
  const merged: string[] = [];
  await visitXml(zip, path, {
    open(tag, attributes) {
      if (tag === 'row') [row, column, cells] = [Number(attributes.r) || row + 1, -1, []];
      if (tag === 'mergeCell') merged.push(attributes.ref ?? '');
      if (tag !== 'c') return;
      cell = attributes;
      column = cell.r ? columnOf(cell.r) : column + 1;
    },
    close(tag, text) {
      if (tag === 'v') put(cells, column, cellText(cell, text, parts));
      else if (tag === 'is') put(cells, column, runs.take());
      else if (tag === 'row') grid.add(row, cells);
      else runs.close(tag, text);
    },
  });
  fillMerged(grid.lines, merged);
  return grid.lines;
}

/** Streams, because the XML of 100,000 rows is several times the size of their text. */
export async function readWorkbook(zip: Zip): Promise<Sheet[]> {
  try {
    const parts = await readParts(zip);
    const sheets: Sheet[] = [];
    for (const [path, name] of parts.sheetNames)
      sheets.push({ name, lines: await readLines(zip, path, parts), decimalMark: '.' });
    return sheets;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw invalid('damaged_sheet', 'This workbook is damaged. Open it, and save it again as XLSX or CSV.');
  }
}
