import { guardFormula, unguardFormula } from '@vitrine/domain/core/formulas';
import Papa from 'papaparse';

// On the clipboard, a spreadsheet quotes only the cells that hold a tab or several lines. Other quotes are text.
const NEEDS_QUOTES = /[\t\r\n]/;

export function writeCells(rows: readonly string[][]): string {
  const written = (cell: string): string =>
    NEEDS_QUOTES.test(cell) ? Papa.unparse([[cell]], { quotes: true }) : cell;
  return rows.map((row) => `${row.map(guardFormula).map(written).join('\t')}\n`).join('');
}

export function readCells(text: string): string[][] {
  const parse = (quoteChar: string): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(text.replace(/\r?\n$/, ''), { delimiter: '\t', quoteChar });
  const { data, errors } = parse('"');
  const quoted = errors.length === 0 && data.some((row) => row.some((cell) => NEEDS_QUOTES.test(cell)));
  return (quoted ? data : parse('\0').data).map((row) => row.map(unguardFormula));
}
