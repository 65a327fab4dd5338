import { stringify } from 'csv-stringify/sync';
import { BOM, guardFormula } from '../own_format.ts';
import type { Cell } from './rows.ts';

/** Cells with a semicolon or a tab are quoted too, for spreadsheets that would split there and find a formula. */
export function csvLines(rows: Cell[][]): string {
  return stringify(rows, {
    cast: { string: guardFormula },
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t;]/,
  });
}

export async function* csvChunks(pages: AsyncIterable<Cell[][]>): AsyncGenerator<string> {
  yield BOM;
  for await (const rows of pages) yield csvLines(rows);
}
