import { IMPORT_LIMITS } from '@vitrine/domain/collections/imports';
import { Grid, type Line, type Sheet } from '../sheet.ts';
import type { Zip } from '../zip.ts';
import { fillMerged, put, type Merge } from './cells.ts';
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

/** From a range such as "A2:A9". */
function mergeOf(range = ''): Merge[] {
  const [, letters, top, bottom] = /^([A-Z]+)(\d+):\1(\d+)$/.exec(range) ?? [];
  return letters ? [{ column: columnOf(letters), top: Number(top), bottom: Number(bottom) }] : [];
}

async function readLines(zip: Zip, path: string, parts: Parts, maxRows?: number): Promise<Line[]> {
  const grid = new Grid(maxRows);
  const runs = new Runs();
  let [row, column] = [0, -1];
  let cells: string[] = [];
  let cell: Attributes = {};
  const merged: Merge[] = [];
  await visitXml(zip, path, {
    open(tag, attributes) {
      if (tag === 'row') [row, column, cells] = [Number(attributes.r) || row + 1, -1, []];
      if (tag === 'mergeCell') merged.push(...mergeOf(attributes.ref));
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
export async function readWorkbook(zip: Zip, maxRows?: number): Promise<Sheet[]> {
  const parts = await readParts(zip);
  const sheets: Sheet[] = [];
  for (const [path, name] of parts.sheetNames)
    sheets.push({ name, lines: await readLines(zip, path, parts, maxRows), decimalMark: '.' });
  return sheets;
}
